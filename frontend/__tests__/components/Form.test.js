import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { invalid, Refusal, RESOURCES } from '../../../valueobjects/index.js';
import { FormFields, FormProblem, SubmitButton } from '../../components';
import { Providers } from '../../components/shell/Providers';
import { useTypedForm } from '../../hooks/useTypedForm';
import i18n from '../../utils/i18n';

const id = (number) => `0193a000-0000-7000-8000-${String(number).padStart(12, '0')}`;
const VARIETIES = Array.from({ length: 12 }, (_, index) => ({ value: id(index), label: `Rosé ${index}` }));
const LINE = { variety_id: id(1), grade_id: id(50), stems: 100, price: 0.25 };
const ORDER = { customer_id: id(99), ship_date: '2027-03-01', lines: [LINE] };

function OrderForm({ ui, ...options }) {
  const form = useTypedForm({
    fields: RESOURCES.orders.fields,
    initial: ORDER,
    optionsOf: (resource) => (resource === 'varieties' ? VARIETIES : []),
    nameOf: (resource) => (resource === 'grades' ? '50 cm' : 'Rhodos'),
    ...options,
  });
  return (
    <>
      <FormFields form={form} ui={ui} />
      <FormProblem form={form} ui={ui} />
      <SubmitButton form={form} />
    </>
  );
}

const open = (props) => render(<OrderForm {...props} />, { wrapper: Providers });
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (name) => userEvent.press(screen.getByRole('button', { name }));

afterEach(() => act(() => i18n.changeLanguage('en')));

test.each(['1,200', '1 200', ' 1200 '])('Given stems typed as "%s", when saved, then 1200 is sent', async (typed) => {
  const send = jest.fn();
  open({ send });
  await type('Stems', typed);
  await press('Save');

  expect(send.mock.calls).toEqual([
    [{ ...ORDER, lines: [{ ...LINE, stems: 1200 }], currency: null, awb: null, carrier: null }],
  ]);
});

test('Given a decimal comma, when saved, then nothing is sent, the cause is named and the typing stays', async () => {
  const send = jest.fn();
  open({ send });
  await type('Price per stem', '2,5');
  await press('Save');

  expect(send).not.toHaveBeenCalled();
  expect(screen.getByText(/The comma is unclear/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price per stem')).toHaveDisplayValue('2,5');
});

test('Given a 422 for the second line, when it arrives, then it stands in that line', async () => {
  open({
    initial: { ...ORDER, lines: [LINE, LINE] },
    send: () => Promise.reject(invalid({ 'lines.1.stems': 'Too many.' })),
  });
  await press('Save');

  expect(within(screen.getByTestId('line:1')).getByText('Too many.')).toBeOnTheScreen();
  expect(within(screen.getByTestId('line:0')).queryByText('Too many.')).toBeNull();
});

test('Given an error on a hidden field, when saved, then it is spelt out by the button', async () => {
  open({ initial: { ...ORDER, customer_id: null }, ui: { customer_id: { hidden: true } }, send: jest.fn() });
  await press('Save');

  expect(screen.getByText('Customer: Fill this in.')).toBeOnTheScreen();
});

test('Given a shortfall, when it arrives, then the form names it and can be sent again', async () => {
  const shortfalls = [{ variety_id: id(1), grade_id: id(50), requested: 1600, available: 500, short: 1100 }];
  const send = jest.fn().mockRejectedValueOnce(new Refusal('insufficient_stock', 'Not enough.', { shortfalls }));
  const onSaved = jest.fn();
  open({ send, onSaved });
  await press('Save');
  expect(screen.getByText('Rhodos 50 cm: 1,600 needed, 500 available, short by 1,100')).toBeOnTheScreen();
  expect(onSaved).not.toHaveBeenCalled();

  await press('Save');
  expect(onSaved).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Not enough.')).toBeNull();
});

test('Given a saved form, when Save is tapped again, then it is sent again only after a change', async () => {
  const send = jest.fn();
  open({ send });
  await press('Save');
  await press('Save');
  expect(send).toHaveBeenCalledTimes(1);

  await type('Stems', '200');
  await press('Save');
  expect(send).toHaveBeenCalledTimes(2);
});

test('Given a long list, when it is searched without accents, then the match can be picked', async () => {
  const send = jest.fn();
  open({ send });
  await userEvent.press(screen.getByRole('combobox', { name: 'Variety' }));
  await type('Search', 'rose 11');
  await userEvent.press(screen.getByRole('radio'));
  await press('Save');

  expect(send.mock.calls[0][0].lines[0].variety_id).toBe(id(11));
});

test('Given Kiswahili, when a number is out of range, then the message is translated with its limits', async () => {
  open({ send: jest.fn() });
  await act(() => i18n.changeLanguage('sw'));
  await type('Mashina', '0');
  await press('Hifadhi');

  expect(screen.getByText('Weka namba kuanzia 1 hadi 10,000,000.')).toBeOnTheScreen();
});
