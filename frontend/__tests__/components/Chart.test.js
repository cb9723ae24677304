import { fireEvent, render, screen } from '@testing-library/react-native';
import { Chart } from '../../components';

const WEEKS = ['W01', 'W02', 'W03'];

test('Given no data, when a chart is shown, then it is a hint', () => {
  render(<Chart labels={[]} series={[{ label: 'Cut', values: [] }]} />);

  expect(screen.getByText('Nothing was recorded in this period.')).toBeOnTheScreen();
});

describe.each([{ kind: 'line' }, { kind: 'bar' }, { kind: 'bar', stacked: true }])('%o', (look) => {
  test.each([
    ['three weeks of zeros', [0, 0, 0]],
    ['a single week', [500]],
    ['a single zero', [0]],
    ['a gap', [150_000, null, 20]],
    ['a loss', [-300, -300, -300]],
  ])('Given %s, when it is drawn, then it has its weeks and no NaN', (_name, values) => {
    render(<Chart {...look} labels={WEEKS.slice(0, values.length)} series={[{ label: 'Cut', values }]} />);
    fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 600 } } });

    const drawn = JSON.stringify(screen.toJSON(), (_key, value) => (typeof value === 'number' ? String(value) : value));
    expect(drawn).toContain('W01');
    expect(drawn).not.toMatch(/NaN|Infinity/);
  });
});
