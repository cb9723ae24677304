import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput, InstantInput } from '../../components';
import { Providers } from '../../components/shell/Providers';

/** Taps a field, answers the system's dialog with a date on the tablet's clock, and gives what the dialog was told. */
async function choose(name, date) {
  await userEvent.press(screen.getByRole('button', { name }));
  const [settings] = DateTimePickerAndroid.open.mock.lastCall;
  act(() => settings.onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
  return settings;
}

test('Given half past midnight on 1 March, when that day is picked, then it stays 1 March and could be picked', async () => {
  const onChange = jest.fn();
  const picked = new Date(2027, 2, 1, 0, 30);
  render(<DateInput label="Date" value="2027-02-28" max="2027-03-01" onChange={onChange} />);
  const { value, maximumDate } = await choose('Date', picked);

  expect(screen.getByText('28/02/2027')).toBeOnTheScreen();
  expect(value.getDate()).toBe(28);
  expect(maximumDate >= picked).toBe(true);
  expect(onChange).toHaveBeenCalledWith('2027-03-01');
});

test("Given a tablet in any zone, when 00:30 is picked, then it is 00:30 on the farm's clock", async () => {
  const onChange = jest.fn();
  render(<InstantInput label="Applied at" value="" today="2027-03-01" timeZone="Africa/Nairobi" onChange={onChange} />);
  const { mode, is24Hour } = await choose('Time', new Date(2000, 0, 1, 0, 30));

  expect({ mode, is24Hour }).toEqual({ mode: 'time', is24Hour: true });
  expect(onChange).toHaveBeenCalledWith('2027-02-28T21:30:00.000Z');
});

test('Given an iPad, when a day is turned to, then it is taken only on Done', async () => {
  const ios = jest.replaceProperty(Platform, 'OS', 'ios');
  const onChange = jest.fn();
  render(<DateInput label="Date" value="2027-02-28" onChange={onChange} />, { wrapper: Providers });
  await userEvent.press(screen.getByRole('button', { name: 'Date' }));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 2, 1, 0, 30));
  expect(onChange).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  ios.restore();
  expect(onChange).toHaveBeenCalledWith('2027-03-01');
});
