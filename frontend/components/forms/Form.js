import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listErrors } from '../../utils/formValues';
import { confirmDiscard, useLeaveGuard } from '../../utils/navigation';
import { labelFor } from '../../utils/words';
import { AlertStrip } from '../AlertStrip';
import { Button } from '../Button';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { Grid, Column } from '../Layout';
import { NoRecordScreen } from '../NoRecordScreen';
import { RefusalStrip } from '../RefusalStrip';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { FormFields, lookKey, shownKeys } from './FormFields';

/** What stopped the last save. An error on a field that is not on screen is spelt out here, so that none is silent. */
export function FormProblem({ form, ui = {}, children }) {
  const { t } = useTranslation();
  const errors = listErrors(useFormState({ control: form.control }).errors);
  if (errors.length === 0) {
    return (
      <RefusalStrip refusal={form.refusal} nameOf={form.nameOf}>
        {children}
      </RefusalStrip>
    );
  }
  const shown = shownKeys(form.fields, ui);
  return (
    <AlertStrip text={t('Some fields need correcting.')}>
      {errors
        .filter(([path]) => !shown.includes(lookKey(path)))
        .map(([path, message]) => (
          <Text key={path} tone="red">
            {t(labelFor(lookKey(path).split('.').at(-1)))}: {t(message)}
          </Text>
        ))}
    </AlertStrip>
  );
}

export function SubmitButton({ form, title, ...props }) {
  const { t } = useTranslation();
  return <Button title={title ?? t('Save')} loading={form.saving} onPress={form.submit} {...props} />;
}

function RemovalButtons({ form: { record, toggleArchived, remove } }) {
  const { t } = useTranslation();
  if (!toggleArchived && !remove) return null;
  return (
    <Grid>
      {toggleArchived && (
        <Button
          kind="secondary"
          icon="archive-outline"
          title={record.archived ? t('Restore') : t('Archive')}
          onPress={toggleArchived}
        />
      )}
      {remove && <Button kind="danger" icon="trash-outline" title={t('Delete')} onPress={remove} />}
    </Grid>
  );
}

/**
 * A form as a page, with Save and any refusal always in sight. `above` and `children` stand before and after the
 * fields; `summary` stays in sight above Save; `remedy` goes inside a refusal; `removable={false}` leaves out Archive
 * and Delete; `many` is for records that are added one after another.
 */
export function FormScreen({ form, title, ui, submitTitle, above, summary, remedy, many, removable = true, children }) {
  const { t } = useTranslation();
  useLeaveGuard(form.dirty, form.isSaved, form.saving);
  if (form.missing) return <NoRecordScreen title={title} loading={form.loading} />;
  const actions = (
    <>
      <FormProblem form={form} ui={ui}>
        {remedy}
        {form.refusal?.code === 'in_use' && form.toggleArchived && !form.record.archived && (
          <Text tone="red">{t('Archive it instead: it is then no longer offered, and its records stay.')}</Text>
        )}
      </FormProblem>
      {form.overtaken && (
        <AlertStrip
          tone="amber"
          text={t(
            'Someone else has just changed this. Go back to see their version, or save to put your changes over it.',
          )}
        />
      )}
      {summary}
      <Grid min={220}>
        {many && form.isNew && (
          <Button kind="secondary" icon="add" title={t('Save and add another')} onPress={form.submitAndAdd} />
        )}
        <SubmitButton form={form} icon="checkmark" title={submitTitle} />
      </Grid>
    </>
  );
  return (
    <Screen title={title} narrow actions={form.readOnly ? null : actions}>
      {form.forbidden && <AlertStrip tone="muted" text={t('Your role can read this, but not change it.')} />}
      {above}
      <Card>
        <FormFields form={form} ui={ui} />
      </Card>
      {children}
      {removable && <RemovalButtons form={form} />}
    </Screen>
  );
}

/** A short form over its page, for as long as it is rendered. Close it from the form's `onSaved`. */
export function FormDialog({
  form,
  title,
  ui,
  submitTitle,
  submitKind = 'green',
  above,
  remedy,
  width,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  useLeaveGuard(form.dirty, form.isSaved, form.saving);

  async function close() {
    if (!form.dirty || (!form.saving && (await confirmDiscard()))) onClose();
  }
  const actions = (
    <Column>
      <FormProblem form={form} ui={ui}>
        {remedy}
      </FormProblem>
      <Grid min={140}>
        <Button kind="secondary" title={t('Cancel')} onPress={() => void close()} />
        {!form.readOnly && <SubmitButton form={form} kind={submitKind} title={submitTitle} />}
      </Grid>
    </Column>
  );
  return (
    <Dialog title={title} width={width} onClose={close} actions={actions}>
      {above}
      <FormFields form={form} ui={ui} />
      {children}
    </Dialog>
  );
}
