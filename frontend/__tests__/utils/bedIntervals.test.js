import { intervalsAfter } from '../../../valueobjects/index.js';
import { bedIntervals } from '../../utils/bedIntervals';

const done = (appliedAt, ...lines) => ({
  status: 'done',
  type: 'spray',
  block_ids: ['A1'],
  lines,
  ...intervalsAfter(lines, appliedAt, 'Africa/Nairobi'),
});
const scheduled = (type, planned_on) => ({ status: 'scheduled', type, planned_on, block_ids: ['A1'], lines: [] });
const AT_NOON = { now: '2027-03-01T09:00:00.000Z', today: '2027-03-01' };
const CLEAR = { noEntryUntil: null, noHarvestUntil: null, sprayDue: null };

test('Given two sprays on one block, when it is looked up, then the later end of each interval holds there only', () => {
  const of = bedIntervals(
    [
      done('2027-02-28T21:30:00.000Z', { rei_hours: 12, phi_days: 3 }),
      done('2027-03-01T05:00:00.000Z', { rei_hours: 24, phi_days: 1 }),
    ],
    AT_NOON,
  );

  expect(of('A1')).toEqual({ ...CLEAR, noEntryUntil: '2027-03-02T05:00:00.000Z', noHarvestUntil: '2027-03-04' });
  expect(of('A2')).toEqual(CLEAR);
});

test('Given a 3-day interval, when harvest days are tried, then those from the spray to three days later are barred', () => {
  const of = bedIntervals([done('2027-03-01T05:00:00.000Z', { rei_hours: 4, phi_days: 3 })], AT_NOON);
  const days = ['2027-02-28', '2027-03-01', '2027-03-04', '2027-03-05'];

  expect(days.map((day) => of('A1', day).noHarvestUntil)).toEqual([null, '2027-03-04', '2027-03-04', null]);
  expect(of('A1').noEntryUntil).toBeNull();
});

test('Given scheduled sprays and a fertigation, when the block is looked up, then the first spray is due', () => {
  const plans = [
    scheduled('spray', '2027-03-08'),
    scheduled('spray', '2027-03-02'),
    scheduled('fertigation', '2027-03-01'),
  ];

  expect(bedIntervals(plans, AT_NOON)('A1')).toEqual({ ...CLEAR, sprayDue: '2027-03-02' });
});
