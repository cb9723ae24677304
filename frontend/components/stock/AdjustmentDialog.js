import { useTranslation } from 'react-i18next';
import { AlertStrip, Button, Details, FormDialog, Row, space, Text } from '..';
import { stemsText } from '../../utils/stock';

/** A discard or a correction. `adjustment` is from `useStockAdjustment`; `name` is its cell's, when that is fixed. */
export function AdjustmentDialog({ kind, name, adjustment, onClose, children }) {
  const { form, way, before, after, online, saveAnyway } = adjustment;
  const { t } = useTranslation();
  const discard = kind === 'discard';
  const action = discard ? t('Discard') : t('Correct stock');
  const stemsLabels = { counted: t('Stems counted'), add: t('Stems to add'), remove: t('Stems to take out') };
  const reasons = discard ? [t('Too old'), t('Damaged'), t('Disease')] : [t('Stock count'), t('Entry mistake')];
  const ui = {
    variety_id: { hidden: Boolean(name), empty: t('There are no varieties yet. Your admin adds them under Set-up.') },
    grade_id: { hidden: Boolean(name) },
    way: {
      hidden: discard,
      full: true,
      label: t('How to correct it'),
      options: [
        { value: 'counted', label: t('I counted') },
        { value: 'add', label: t('Add stems') },
        { value: 'remove', label: t('Take out stems') },
      ],
    },
    stems: {
      label: discard ? t('Stems to discard') : stemsLabels[way],
      hint:
        way === 'counted' && !online
          ? t('If this stock changes elsewhere before the count is sent, you will be asked which figure stands.')
          : undefined,
    },
    reason: { full: true },
  };
  const possible = after?.on_hand >= 0;
  const remedy = saveAnyway && (
    <>
      <Text tone="red">{t('Without a connection, the stock on this tablet may be out of date.')}</Text>
      <Button kind="danger" title={t('The number is right: save it')} onPress={saveAnyway} />
    </>
  );
  return (
    <FormDialog
      form={form}
      ui={ui}
      width={680}
      title={name ? `${action}: ${name}` : action}
      submitTitle={action}
      submitKind={discard ? 'red' : 'green'}
      above={children}
      remedy={remedy}
      onClose={onClose}
    >
      <Row gap={space.sm}>
        {reasons.map((reason) => (
          <Button key={reason} kind="secondary" title={reason} onPress={() => form.set('reason', reason)} />
        ))}
      </Row>
      <Details
        rows={[
          [t('On hand now'), before?.on_hand],
          [t('On hand after this'), possible ? after.on_hand : undefined],
        ]}
      />
      {possible && after.short > 0 && (
        <AlertStrip
          tone="amber"
          text={t('Confirmed orders will then be short by {{stems}}.', { stems: stemsText(after.short) })}
        />
      )}
    </FormDialog>
  );
}
