import { formatDay } from '../../../valueobjects/index.js';
import { ValueBox } from './ValueBox';

/** What a `DateInput` looks like, on every platform. */
export function DateBox({ mode, value, ...state }) {
  if (mode === 'time') return <ValueBox text={value} placeholder="––:––" icon="time-outline" {...state} />;
  return <ValueBox text={value && formatDay(value)} placeholder="––/––/––––" icon="calendar-outline" {...state} />;
}
