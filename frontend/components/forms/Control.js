import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isNumber, listErrors } from '../../utils/formValues';
import { labelFor, wordFor } from '../../utils/words';
import { IconButton } from '../Button';
import { Field, Input } from '../Input';
import { Chips } from '../Tabs';
import { colors } from '../theme';
import { Check } from './Check';
import { DateInput } from './DateInput';
import { InstantInput, MonthInput } from './MomentInputs';
import { Picker } from './Picker';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const LONG_TEXT = 200;
const FEW_CHOICES = 3;

function keyboardFor(field) {
  if (field.kind === 'email') return { ...VERBATIM, inputMode: 'email', autoComplete: 'email' };
  if (!isNumber(field)) return { multiline: field.max > LONG_TEXT };
  // The number pads of iOS, and of many Android keyboards, have no minus sign.
  if (field.min < 0) return { ...VERBATIM, keyboardType: 'numbers-and-punctuation' };
  return { inputMode: field.kind === 'whole' ? 'numeric' : 'decimal', selectTextOnFocus: true };
}

function Typed({ field, form, look, onChange, inputRef, ...props }) {
  return (
    <Input
      ref={inputRef}
      onChangeText={onChange}
      onSubmitEditing={form.submitOnEnter ? form.submit : undefined}
      suffix={look.suffix}
      {...keyboardFor(field)}
      {...props}
      {...look.input}
    />
  );
}

function Password(props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const eye = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={shown ? t('Hide') : t('Show')}
      color={colors.muted}
      onPress={() => setShown(!shown)}
    />
  );
  return <Typed {...props} {...VERBATIM} secureTextEntry={!shown} right={eye} />;
}

/** Left empty, it shows the currency that will apply, which can depend on the other fields. */
function Currency(props) {
  const { form, field } = props;
  const typed = useWatch({ control: form.control });
  return (
    <Typed {...props} autoCapitalize="characters" autoCorrect={false} placeholder={form.fallbackOf?.(field, typed)} />
  );
}

function Choice({ field, name, form, look, ...props }) {
  const { t } = useTranslation();
  const clearable = field.optional && field.fallback === null;
  const options =
    look.options ??
    field.options?.map((value) => ({ value, label: t(wordFor(value, name)) })) ??
    form.optionsOf(field.resource, [props.value].flat(), look.filter);
  if (look.chips ?? (field.options?.length <= FEW_CHOICES && !clearable))
    return <Chips wrap options={options} {...props} />;
  const none = clearable && !look.required ? t('None') : undefined;
  return <Picker options={options} multiple={field.kind === 'refs'} none={none} empty={look.empty} {...props} />;
}

function Day({ field, form, inputRef, look, name, ...props }) {
  const { t } = useTranslation();
  const max = field.fact ? form.today : undefined;
  const removable =
    field.optional && props.value && !props.disabled && (field.kind === 'instant' || field.fallback === null);
  return (
    <View style={styles.beside}>
      <View style={styles.fill}>
        {field.kind === 'date' ? (
          <DateInput max={max} {...props} />
        ) : (
          <InstantInput max={max} today={form.today} timeZone={form.timeZone} {...props} />
        )}
      </View>
      {removable ? (
        <IconButton icon="close" label={t('Clear')} color={colors.muted} onPress={() => props.onChange('')} />
      ) : null}
    </View>
  );
}

const CONTROLS = {
  password: Password,
  currency: Currency,
  choice: Choice,
  ref: Choice,
  refs: Choice,
  date: Day,
  instant: Day,
  month: MonthInput,
  flag: Check,
};

/** One field of a form: its label, the control for its kind, and its error. `look` is its entry in the form's `ui`. */
export function Control({ form, field, path, look, style }) {
  const { t } = useTranslation();
  const { field: bound, fieldState } = useController({ control: form.control, name: path });
  const name = path.split('.').at(-1);
  const label = look.label ?? t(labelFor(name));
  const message = listErrors(fieldState.error)[0]?.[1];
  const optional = field.optional && field.fallback === null && !look.required && !form.readOnly;
  const hint =
    look.hint ??
    (field.kind === 'instant' && field.optional && !bound.value
      ? t('Left empty, it is the time of saving.')
      : undefined);
  const Kind = look.control ?? (look.options ? Choice : (CONTROLS[field.kind] ?? Typed));
  return (
    <Field
      label={Kind === Check ? undefined : optional ? t('{{label}} (optional)', { label }) : label}
      hint={hint}
      error={message && t(message)}
      style={style}
    >
      <Kind
        {...{ form, field, name, look, label }}
        inputRef={bound.ref}
        value={bound.value}
        error={Boolean(message)}
        disabled={form.readOnly || look.disabled}
        onChange={(value) => {
          bound.onChange(value);
          look.onChange?.(value, path);
        }}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row', alignItems: 'center' }, fill: { flex: 1 } });
