import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, Input, ListRow, space } from '..';

function StemsInput({ form, index, label }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: `lines.${index}.stems` });
  const message = fieldState.error?.message;
  return (
    <Field error={message && t(message)} style={styles.input}>
      <Input
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        error={Boolean(message)}
        disabled={form.readOnly}
        inputMode="numeric"
        align="right"
        selectTextOnFocus
      />
    </Field>
  );
}

/** A form's `lines` as one column of stems to type down. `rows` are their `ListRow` props, in the same order. */
export function StemsSheet({ form, rows }) {
  return (
    <View>
      {rows.map((row, index) => (
        <ListRow key={index} {...row} right={<StemsInput form={form} index={index} label={row.title} />} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ input: { width: 124, marginVertical: space.xs } });
