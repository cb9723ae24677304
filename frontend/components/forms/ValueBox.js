import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { boxStyle } from '../Input';
import { Text } from '../Text';
import { colors } from '../theme';

/** Looks like a text field, and shows a value that is picked instead of typed. */
export function ValueBox({ text, placeholder, icon, ...state }) {
  return (
    <View style={boxStyle(state)}>
      <Text numberOfLines={2} tone={text ? undefined : 'muted'} style={styles.text}>
        {text || placeholder}
      </Text>
      {!state.disabled && <Icon name={icon} color={colors.muted} />}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, fontSize: 17 } });
