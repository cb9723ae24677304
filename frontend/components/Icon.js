import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { colors } from './theme';

/** An Ionicon. It is decoration: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = colors.primary, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
});
