import { z } from 'zod';
import { dayIn, latestOf, plusDays, plusHours } from '../core/calendar.js';
import { groupBy } from '../core/collections.js';
import * as f from '../core/fields.js';
import { product, sumOf } from '../core/numbers.js';
import { invalid, wrongStatus } from '../core/refusal.js';
import { defineResource, FOR_EVER, forThreeDays } from '../core/resource.js';
import { canBeApplied } from './stores.vo.js';

const MAX_WIND_MS = 4;

/** For how long a reading stands for the weather. */
export const WEATHER_FRESH_HOURS = 1;

const reading = { wind_ms: f.decimal(3, 0, 150), rain: f.flag() };

export const weatherReadings = defineResource('weather-readings', {
  writers: ['spray'],
  verbs: ['create'],
  synced: false,
  date: 'date',
  fields: { farm_id: f.ref('farms'), ...reading, at: f.factInstant() },
  settle: ({ at }, _before, { company }) => ({ date: dayIn(company.time_zone, at) }),
});

const weather = {
  kind: 'other',
  schema: z.union([z.literal('unavailable'), f.schemaOf({ ...reading, at: f.optional(f.instant()) })], {
    error: 'Give the wind and rain, or "unavailable".',
  }),
};

export const needsWeatherCaution = (seen) => Boolean(seen?.wind_ms > MAX_WIND_MS || seen?.rain);

/** Litres or kilograms, from a dose in ml or g per litre. */
export const quantityUsed = (dosePerLitre, waterLitres) => product(dosePerLitre, waterLitres, 3, 1000);

function dosedLines({ lines, water_l }, { get }) {
  return lines.map(({ item_id, dose_per_l }, index) => {
    const item = get('items', item_id);
    if (item && !canBeApplied(item)) {
      throw invalid({ [`lines.${index}.item_id`]: 'Only items kept in L or kg can be applied.' });
    }
    return { item_id, dose_per_l, qty_used: quantityUsed(dose_per_l, water_l) };
  });
}

/** The day on which some products were applied, and until when the longest of their intervals bar entry and harvest. */
export function intervalsAfter(products, appliedAt, timeZone) {
  const longest = (interval) => Math.max(...products.map((one) => one[interval] ?? 0));
  const date = dayIn(timeZone, appliedAt);
  return {
    date,
    no_entry_until: longest('rei_hours') ? plusHours(appliedAt, longest('rei_hours')) : null,
    no_harvest_until: longest('phi_days') ? plusDays(date, longest('phi_days')) : null,
  };
}

/** Each line keeps the intervals that its product has now, so that editing the product rewrites no history. */
function record(application, { applied_at, operator, water_l, weather }, context) {
  const water = water_l ?? application.water_l;
  const lines = dosedLines({ ...application, water_l: water }, context).map((line) => {
    const { active_ingredient = null, rei_hours = null, phi_days = null } = context.get('items', line.item_id) ?? {};
    return { ...line, active_ingredient, rei_hours, phi_days };
  });
  return {
    applied_at,
    operator,
    water_l: water,
    weather: weather ?? 'unavailable',
    lines,
    ...intervalsAfter(lines, applied_at, context.company.time_zone),
  };
}

const LOCKED = 'This application is already recorded or cancelled.';
const water = f.nonZero(f.decimal(3, 0, 10_000_000));

/** `date` is the day on which it was applied, or else is planned. `no_harvest_until` is the last barred day. */
export const applications = defineResource('applications', {
  writers: ['spray'],
  date: 'date',
  notice: true,
  statuses: ['scheduled', 'done', 'cancelled'],
  fields: {
    type: f.choice(['spray', 'fertigation']),
    block_ids: f.refs('blocks'),
    planned_on: f.optional(f.date(), ({ day }) => day),
    water_l: water,
    lines: f.lines({ item_id: f.ref('items'), dose_per_l: f.nonZero(f.decimal(3, 0, 1000)) }, 50),
  },
  start: () => ({
    status: 'scheduled',
    applied_at: null,
    operator: null,
    weather: null,
    no_entry_until: null,
    no_harvest_until: null,
  }),
  guard({ status }, after) {
    if (status === 'done' || (after && status === 'cancelled')) throw wrongStatus(LOCKED);
  },
  settle: (application, _before, context) => ({
    date: application.planned_on,
    lines: dosedLines(application, context),
  }),
  actions: {
    record: {
      from: ['scheduled'],
      to: 'done',
      refusal: LOCKED,
      fields: {
        applied_at: f.factInstant(),
        operator: f.text(),
        water_l: f.optional(water),
        weather: f.optional(weather),
      },
      apply: record,
    },
    cancel: { from: ['scheduled'], to: 'cancelled', newerWins: true, refusal: LOCKED },
  },
  keptUntil: ({ status, date, no_entry_until, no_harvest_until }) =>
    status === 'scheduled' ? FOR_EVER : forThreeDays(latestOf(date, no_entry_until?.slice(0, 10), no_harvest_until)),
});

/** The lines of a recorded application whose pre-harvest interval covers a harvest from `blockId` on `day`. */
export function linesBarringHarvest({ status, block_ids, date, lines, no_harvest_until }, blockId, day) {
  if (status !== 'done' || !(day >= date && day <= no_harvest_until) || !block_ids.includes(blockId)) return [];
  return lines.filter(({ phi_days }) => phi_days > 0 && day <= plusDays(date, phi_days));
}

export const barsEntry = ({ block_ids, no_entry_until }, blockId, now) =>
  now < no_entry_until && block_ids.includes(blockId);

/**
 * What each block got of each product: shared by area, or evenly when a block has no area on record. Quantities keep
 * nine decimals, to be rounded once they are summed.
 */
export function sharesPerBlock({ block_ids, lines }, blockOf) {
  const areas = block_ids.map((id) => blockOf(id)?.area_m2);
  const weights = areas.every(Boolean) ? areas : areas.map(() => 1);
  const whole = sumOf(weights);
  return lines.flatMap((line) =>
    block_ids.map((block_id, index) => ({ block_id, line, qty: product(line.qty_used, weights[index], 9, whole) })),
  );
}

/** A season is the calendar year. */
export const seasonOf = (day) => ({ from: `${day.slice(0, 4)}-01-01`, to: `${day.slice(0, 4)}-12-31` });

/** @returns {(itemId: string, blockId: string) => number} how much of a product some applications gave a block */
export function seasonUse(recorded, blockOf) {
  const shares = groupBy(
    recorded.flatMap((application) => sharesPerBlock(application, blockOf)),
    ({ line, block_id }) => line.item_id + block_id,
  );
  return (itemId, blockId) => roundedUse(sumOf(shares.get(itemId + blockId) ?? [], ({ qty }) => qty));
}

export const roundedUse = (qty) => product(qty, 1, 3);
