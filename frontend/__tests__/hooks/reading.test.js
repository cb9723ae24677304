import { act, renderHook, waitFor } from '@testing-library/react-native';
import { notFound } from '../../../valueobjects/index.js';
import { engine } from '../../hooks/engine';
import { useHistory } from '../../hooks/useHistory';
import { useRecordState } from '../../hooks/useRecord';
import { useRecords } from '../../hooks/useRecords';
import { useReport } from '../../hooks/useReport';
import { useWrites } from '../../hooks/useWrites';
import { createApi } from '../../proxies/api.proxy.js';
import { unreachable } from '../../proxies/http.js';
import { createStandIn } from '../offline/support/stand-in.js';

jest.mock('../../proxies/api.proxy.js', () => ({ createApi: jest.fn() }));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const RANGE = { from: '2027-01-01', to: '2027-01-31' };
const oldHarvest = (day) => ({
  id: engine.newId(),
  planting_id: engine.newId(),
  date: `2026-01-0${day}`,
  stems: day,
  updated_at: '2026-01-09T00:00:00.000Z',
});
const sync = () => act(() => engine.user.sync.now());

let server;
beforeEach(async () => {
  server = { ...createStandIn(), get: jest.fn(), list: jest.fn() };
  createApi.mockReturnValue(server);
  engine.setForeground(false);
  await engine.setServerUrl('farm.test');
  await act(() => engine.signIn({ email: 'admin@example.com' }));
});
afterEach(() => jest.useRealTimers());

test('Given a list on screen, when another resource changes, then it does not render again', async () => {
  const render = jest.fn(() => useRecords('varieties'));
  renderHook(render);
  await server.create('suppliers', { name: 'Packing Ltd' });
  await sync();
  expect(render).toHaveBeenCalledTimes(1);
});

test('Given two pages of history, when both are loaded and an old row is edited, then the list shows the edit', async () => {
  const [newer, older] = [oldHarvest(2), oldHarvest(1)];
  server.list
    .mockResolvedValueOnce({ data: [newer], next: 'page 2' })
    .mockResolvedValueOnce({ data: [older], next: null });
  const { result } = renderHook(() => ({ ...useHistory('harvests'), writes: useWrites() }));
  await waitFor(() => expect(result.current).toMatchObject({ records: [newer], more: true, loading: false }));

  act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.more).toBe(false));
  await act(() => result.current.writes.update('harvests', older.id, { stems: 50 }, { wait: false }));
  expect(result.current.records).toMatchObject([{ stems: 2 }, { stems: 50, pending: true }]);
  expect(server.list).toHaveBeenLastCalledWith(
    'harvests',
    expect.objectContaining({ order: 'newest', after: 'page 2' }),
  );
});

test.each([
  ['offline', unreachable],
  ['missing', notFound],
])('Given a record that is not on the tablet, when it cannot be fetched, then it is %s', async (state, failure) => {
  server.get.mockRejectedValue(failure());
  const { result } = renderHook(() => useRecordState('harvests', 'elsewhere'));
  expect(result.current.loading).toBe(true);
  await waitFor(() => expect(result.current).toMatchObject({ loading: false, [state]: true }));
});

test('Given a report that was seen, when it is opened with no connection, then its last answer shows with its time', async () => {
  server.get.mockResolvedValueOnce({ rows: [], totals: { graded: 900 } }).mockRejectedValue(unreachable());
  const first = renderHook(() => useReport('grading', RANGE));
  await waitFor(() => expect(first.result.current.totals).toEqual({ graded: 900 }));
  const { at } = first.result.current;
  first.unmount();

  const { result } = renderHook(() => useReport('grading', RANGE));
  await waitFor(() => expect(result.current).toMatchObject({ offline: true, totals: { graded: 900 }, at }));
});

test('Given a report on screen, when polls pass, then it is asked for again only after its own data changed', async () => {
  jest.useFakeTimers();
  const aWhile = () => act(() => jest.advanceTimersByTimeAsync(60_000));
  server.get.mockResolvedValue({ rows: [], totals: {} });
  renderHook(() => useReport('grading', RANGE));
  await aWhile();
  await server.create('suppliers', { name: 'Packing Ltd' });
  await sync();
  await aWhile();
  expect(server.get).toHaveBeenCalledTimes(1);

  await server.create('varieties', { name: 'Athena' });
  await sync();
  await aWhile();
  expect(server.get).toHaveBeenCalledTimes(2);
});

test('Given a report of 2,000 rows, when its data changes, then it waits minutes rather than seconds to ask again', async () => {
  jest.useFakeTimers();
  const pass = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));
  server.get.mockResolvedValue({ rows: Array(2000).fill({}), totals: {} });
  renderHook(() => useReport('grading', RANGE));
  await pass(1);
  await server.create('varieties', { name: 'Athena' });
  await sync();
  await pass(2);
  expect(server.get).toHaveBeenCalledTimes(1);
  await pass(1);
  expect(server.get).toHaveBeenCalledTimes(2);
});

test('Given three long reports, when they outgrow their room on the tablet, then the newest two are kept', async () => {
  const { reports, store } = engine.user;
  const names = ['production', 'grading', 'rejects'];
  server.get.mockResolvedValue({ rows: ['x'.repeat(500_000)], totals: {} });
  for (const name of names) await reports.fetch(name, RANGE);
  await store.change(() => {});
  const kept = await Promise.all(names.map((name) => reports.last(name, RANGE)));
  expect(kept.map(Boolean)).toEqual([false, true, true]);
});
