import { render, screen, userEvent } from '@testing-library/react-native';
import { Table } from '../../components';

const COLUMNS = [
  { key: 'name', title: 'Variety' },
  { key: 'stems', title: 'Stems', numeric: true },
];
const rowsOf = (count) => Array.from({ length: count }, (_, index) => ({ name: `V${index}`, stems: index }));

test('Given a long table on its last page, when it shrinks, then it shows what is left, under the totals of all', async () => {
  render(<Table columns={COLUMNS} rows={rowsOf(60)} totals={{ stems: 1770 }} />);
  await userEvent.press(screen.getByRole('button', { name: 'Next page' }));
  expect(screen.getAllByTestId('row')).toHaveLength(10);
  expect(screen.getByTestId('totals')).toHaveTextContent('Total1,770');

  screen.rerender(<Table columns={COLUMNS} rows={rowsOf(1)} />);
  expect(screen.getByTestId('row')).toHaveTextContent('V00');
});
