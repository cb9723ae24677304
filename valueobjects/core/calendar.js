// A day is a `YYYY-MM-DD` string and an instant an ISO string in UTC, so both sort and compare as text.
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

const toDay = (date) => formatISO(date, { representation: 'date' });
// date-fns-tz has the same function, but it brings all of date-fns into the app's bundle.
const formatInTimeZone = (instant, timeZone, pattern) => format(toZonedTime(instant, timeZone), pattern);

// These two run for every row of a list. A bare day is read as midnight UTC, where all days are equally long.
const DAY = 86_400_000;
export const plusDays = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

export const weekStart = (day) => toDay(startOfISOWeek(parseISO(day)));
export const weekEnd = (day) => toDay(endOfISOWeek(parseISO(day)));
export const monthStart = (day) => `${day.slice(0, 7)}-01`;
export const monthEnd = (day) => toDay(endOfMonth(parseISO(day)));
export const plusHours = (instant, hours) => new Date(Date.parse(instant) + hours * 3_600_000).toISOString();

/** The later of some days or instants; empty ones are passed over. */
export const latestOf = (...moments) => moments.reduce((a, b) => (!a || b > a ? b : a), null);

/** The ISO week of a day, such as `2026-W53`. */
export const isoWeek = (day) => format(parseISO(day), "RRRR-'W'II");

/** The ISO weeks that a range touches. `from` and `to` are cut to the range; `sunday` is the week's real end. */
export function weeksIn(from, to) {
  const weeks = [];
  for (let day = from; day <= to; day = plusDays(weekEnd(day), 1)) {
    const sunday = weekEnd(day);
    weeks.push({ week: isoWeek(day), from: day, to: sunday < to ? sunday : to, sunday });
  }
  return weeks;
}

// Zone look-ups are slow and every write needs two. Midnight falls on a quarter hour in every zone.
const QUARTER_HOUR = 900_000;
const knownDays = new Map();

/** The date at an instant in a time zone. */
export function dayIn(timeZone, instant) {
  const time = new Date(instant).getTime();
  const key = `${timeZone} ${Math.floor(time / QUARTER_HOUR)}`;
  if (!knownDays.has(key)) {
    if (knownDays.size > 5000) knownDays.clear();
    knownDays.set(key, formatInTimeZone(time, timeZone, 'yyyy-MM-dd'));
  }
  return knownDays.get(key);
}

/** The instant at which a zone's clocks show `day` and `time` (`HH:mm`). */
export const instantIn = (timeZone, day, time) => fromZonedTime(`${day}T${time}`, timeZone).toISOString();

export function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const formatDay = (day) => day.split('-').reverse().join('/');
export const formatTime = (instant, timeZone) => formatInTimeZone(instant, timeZone, 'HH:mm');
export const formatInstant = (instant, timeZone) => formatInTimeZone(instant, timeZone, 'dd/MM/yyyy HH:mm');
