import { useState } from 'react';
import { View } from 'react-native';
import { DateBox } from './DateBox';

const OVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
  boxSizing: 'border-box',
};

/** The browser's picker lies unseen over our own box, since its text would put the month first in many browsers. */
export function DateInput({ label, mode = 'date', value, onChange, max, error, disabled }) {
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <DateBox {...{ mode, value, error, disabled, focused }} />
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        max={mode === 'date' ? (max ?? '2199-12-31') : undefined}
        disabled={disabled}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={OVER}
      />
    </View>
  );
}
