import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fromTyped, isGroup, isNumber, listErrors, toTyped } from '../../utils/formValues';
import { labelFor } from '../../utils/words';
import { Button, IconButton } from '../Button';
import { Field } from '../Input';
import { Pager, usePage } from '../Pager';
import { Text } from '../Text';
import { colors, radius, space } from '../theme';
import { Control } from './Control';

/**
 * @typedef {object} Look How one field is shown. A form's `ui` holds them by path without line numbers: `lines.stems`.
 * @property {string} [label] also `hint`, `suffix`, and `empty` for a picker without options
 * @property {boolean} [hidden] also `disabled`; `full` for the whole width; `required` to drop "(optional)"
 * @property {{ value: string, label: string }[]} [options] with `chips` to show them all at once
 * @property {(record: object) => boolean} [filter] which records a picker offers
 * @property {(value: unknown, path: string) => void} [onChange]
 * @property {number} [width] the least, in dp, for a field of a line whose label is long
 * @property {object} [input] more props for a text box
 * @property {Function} [control] a component to use instead, given `label`, `value`, `onChange`, `error`, `disabled`
 * @property {(line: object, index: number) => import('react').ReactNode} [extra] of `lines`: shown under each line;
 *   `heading` likewise above it, `locked` when none can be added or removed, and `addTitle`
 */

export const lookKey = (path) => path.replace(/\.\d+/g, '');

const hasControl = (field, look) => Boolean(look.control) || (field.kind !== 'id' && field.kind !== 'other');

/** The keys of the fields that are on screen. */
export function shownKeys(fields, ui, prefix = '') {
  return Object.entries(fields).flatMap(([name, field]) => {
    const key = prefix + name;
    const look = ui[key] ?? {};
    if (look.hidden) return [];
    const inner = field.fields ? shownKeys(field.fields, ui, `${key}.`) : [];
    return hasControl(field, look) ? [key, ...inner] : inner;
  });
}

/** The least width of a field in dp. Those of a line are narrower, so that a line fits on one row. */
const ABREAST = 240;

function widthOf(field, look, basis) {
  if (look.full || field.kind === 'refs' || field.kind === 'flag' || (field.max > 200 && !isNumber(field)))
    return '100%';
  if (basis) return basis;
  return look.width ?? (isNumber(field) ? 110 : 170);
}

function Fields({ form, fields, ui, prefix = '', basis }) {
  return Object.entries(fields).map(([name, field]) => {
    const path = prefix + name;
    const look = ui[lookKey(path)] ?? {};
    if (look.hidden) return null;
    if (field.kind === 'lines') return <Lines key={name} {...{ form, field, ui, path, look }} />;
    if (isGroup(field)) return <Fields key={name} {...{ form, ui, basis }} fields={field.fields} prefix={`${path}.`} />;
    if (!hasControl(field, look)) return null;
    const style = [styles.field, { flexBasis: widthOf(field, look, basis) }];
    return <Control key={name} {...{ form, field, path, look, style }} />;
  });
}

function LineSlot({ form, field, path, index, render }) {
  const typed = useWatch({ control: form.control, name: `${path}.${index}` });
  return render(fromTyped(field.fields, typed), index);
}

const LINES_A_PAGE = 10;

/** A save that fails turns to the first line at fault, which may be on any page. */
function useLinePage(path, count, errors, submitCount) {
  const page = usePage(count, LINES_A_PAGE);
  const [submitted, setSubmitted] = useState(submitCount);
  if (submitted !== submitCount) {
    setSubmitted(submitCount);
    const [faulty] = errors.find(([at]) => at.startsWith(`${path}.`)) ?? [];
    if (faulty) page.show(parseInt(faulty.slice(path.length + 1), 10));
  }
  return page;
}

function Lines({ form, field, ui, path, look }) {
  const { t } = useTranslation();
  const { fields: lines, append, remove } = useFieldArray({ control: form.control, name: path, keyName: 'key' });
  const state = useFormState({ control: form.control, name: path });
  const errors = listErrors(state.errors);
  const message = errors.find(([at]) => at === path)?.[1];
  const page = useLinePage(path, lines.length, errors, state.submitCount);
  const shown = lines.map(({ key }, index) => ({ key, index })).slice(page.first, page.end);
  const open = !form.readOnly && !look.locked;

  function add() {
    append(toTyped(field.fields, {}, form.suggest), { shouldFocus: false });
    page.show(lines.length);
  }
  return (
    <Field error={message && t(message)} hint={look.hint} style={styles.lines}>
      <Text variant="heading" tone="main">
        {look.label ?? t(labelFor(path))}
      </Text>
      {shown.map(({ key, index }) => (
        <View key={key} testID={`line:${index}`} style={styles.line}>
          <View style={styles.lineBody}>
            {look.heading && <LineSlot {...{ form, field, path, index }} render={look.heading} />}
            <View style={styles.fields}>
              <Fields {...{ form, ui }} fields={field.fields} prefix={`${path}.${index}.`} />
            </View>
            {look.extra && <LineSlot {...{ form, field, path, index }} render={look.extra} />}
          </View>
          {open && lines.length > 1 && (
            <IconButton
              icon="trash-outline"
              label={t('Remove line')}
              color={colors.red}
              onPress={() => remove(index)}
              style={styles.remove}
            />
          )}
        </View>
      ))}
      <Pager page={page} />
      {open && <Button kind="secondary" icon="add" title={look.addTitle ?? t('Add line')} onPress={add} />}
    </Field>
  );
}

/** Every field of a form from `useTypedForm` or `useRecordForm`, two abreast where there is room, unless `single`. */
export function FormFields({ form, ui = {}, single }) {
  return (
    <View style={styles.fields}>
      <Fields form={form} fields={form.fields} ui={ui} basis={single ? '100%' : ABREAST} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  lines: { width: '100%', gap: space.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: space.md,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.zebra,
  },
  lineBody: { flex: 1, gap: space.sm },
  remove: { marginTop: 26, marginRight: -space.sm, marginLeft: space.xs },
});
