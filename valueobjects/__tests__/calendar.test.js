import fc from 'fast-check';
import { dayIn, daysBetween, formatDay, formatInstant, instantIn, isoWeek, plusDays, weeksIn } from '../index.js';

const SEEDED = { seed: 2027, numRuns: 300 };
const DAY = 86_400_000;
const dayNumbered = (number) => new Date(number * DAY).toISOString().slice(0, 10);

test('Midnight: given 00:30 on 1 March in Nairobi, then it is stored and shown as 1 March', () => {
  const instant = instantIn('Africa/Nairobi', '2027-03-01', '00:30');

  expect(instant).toBe('2027-02-28T21:30:00.000Z');
  expect([dayIn('Africa/Nairobi', instant), dayIn('Africa/Kigali', instant)]).toEqual(['2027-03-01', '2027-02-28']);
  expect([formatDay('2027-03-01'), formatInstant(instant, 'Africa/Nairobi')]).toEqual([
    '01/03/2027',
    '01/03/2027 00:30',
  ]);
});

test.each([
  ['2026-12-28', '2026-W53'],
  ['2027-01-03', '2026-W53'],
  ['2027-01-04', '2027-W01'],
  ['2024-12-30', '2025-W01'],
])('Given %s, then its week is %s', (day, week) => expect(isoWeek(day)).toBe(week));

test("Given any instant and zone, then its date is the one on that zone's clocks", () => {
  const zones = fc.constantFrom(
    'Africa/Nairobi',
    'Africa/Kigali',
    'Asia/Kathmandu',
    'Europe/Amsterdam',
    'America/Santiago',
  );
  const property = fc.property(zones, fc.integer({ min: 1.6e12, max: 2e12 }), (timeZone, time) => {
    expect(dayIn(timeZone, time)).toBe(new Date(time).toLocaleDateString('sv', { timeZone }));
  });
  fc.assert(property, SEEDED);
});

test('Given any range, then days add up as on a calendar and its weeks cover each day once', () => {
  const property = fc.property(fc.nat(80_000), fc.nat(60), (start, length) => {
    const [from, to] = [dayNumbered(start), dayNumbered(start + length)];
    const weeks = weeksIn(from, to);

    expect(plusDays(from, length)).toBe(to);
    expect(weeks.reduce((days, week) => days + daysBetween(week.from, week.to) + 1, 0)).toBe(length + 1);
    expect(weeks.filter(({ sunday }) => new Date(sunday).getUTCDay() !== 0)).toEqual([]);
  });
  fc.assert(property, SEEDED);
});
