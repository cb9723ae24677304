import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { colors, space } from '../theme';

export function Check({ label, value, onChange, disabled }) {
  return (
    <Tap
      role="checkbox"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.check}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={30} color={disabled ? colors.muted : colors.primary} />
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  check: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flexShrink: 1 },
});
