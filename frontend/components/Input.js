import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radius, space } from './theme';

/** The outline that text fields, pickers and date fields share. */
export const boxStyle = ({ error, focused, disabled }) => [
  styles.box,
  focused && styles.focused,
  error && styles.error,
  disabled && styles.disabled,
];

/** A bare text box. `label` is for screen readers; `Field` shows one above it. */
export function Input({ label, icon, suffix, right, error, disabled, align, style, onFocus, onBlur, ...props }) {
  const [focused, setFocused] = useState(false);
  // react-native-web selects on a timer, by when a quick typist's first digit is in the box and is typed over.
  const selectsItself = props.selectTextOnFocus && Platform.OS === 'web';
  return (
    <View style={[boxStyle({ error, focused, disabled }), style]}>
      {icon && <Icon name={icon} color={colors.muted} />}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        readOnly={disabled}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          if (selectsItself) event.target.select();
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, props.multiline && styles.multiline, { textAlign: align }]}
        {...props}
        selectTextOnFocus={props.selectTextOnFocus && !selectsItself}
      />
      {suffix ? <Text tone="muted">{suffix}</Text> : null}
      {right ? <View style={styles.right}>{right}</View> : null}
    </View>
  );
}

export function SearchBox({ value, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <Input
      icon="search"
      label={t('Search')}
      placeholder={t('Search')}
      autoCorrect={false}
      autoCapitalize="none"
      value={value}
      onChangeText={onChange}
      right={value && <IconButton icon="close" label={t('Clear')} color={colors.muted} onPress={() => onChange('')} />}
      {...props}
    />
  );
}

/** A control under its label, with its error or else its hint. */
export function Field({ label, hint, error, children, style }) {
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="small" tone={error ? 'red' : 'muted'}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1.5px ${colors.primary}` },
  error: { borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}` },
  disabled: { borderColor: colors.line, backgroundColor: colors.page },
  // The box shows the focus, so the browser's own outline is turned off.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
  right: { marginRight: -space.md },
});
