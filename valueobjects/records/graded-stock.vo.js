import { v5 as uuidV5 } from 'uuid';
import { daysBetween } from '../core/calendar.js';
import { compareText } from '../core/collections.js';
import * as f from '../core/fields.js';
import { invalid, Refusal } from '../core/refusal.js';
import { defineResource, forThreeDays } from '../core/resource.js';
import { stemsByCell, sumStems } from './grading.vo.js';
import { holdsStock, hasLeft } from './orders.vo.js';

/** One balance row per variety and grade. Nobody writes it: it follows from sessions, adjustments and orders. */
export const gradedStock = defineResource('graded-stock', {
  verbs: [],
  fields: { variety_id: f.ref('varieties'), grade_id: f.ref('grades') },
});

export const gradedAdjustments = defineResource('graded-adjustments', {
  writers: ['grader', 'sales'],
  verbs: ['create'],
  date: 'date',
  notice: true,
  fields: {
    variety_id: f.ref('varieties'),
    grade_id: f.ref('grades'),
    kind: f.choice(['discard', 'correction']),
    stems: f.nonZero(f.whole(-f.MAX_STEMS, f.MAX_STEMS)),
    date: f.factDate(),
    reason: f.text(200),
    /** What a count found, when `stems` is its difference from the balance. It is checked, and not stored. */
    counted: f.optional(f.whole(0, f.MAX_STEMS)),
  },
  settle({ kind, stems }) {
    if (kind === 'discard' && stems > 0) throw invalid({ stems: 'A discard takes stems out, so it is negative.' });
  },
  keptUntil: ({ date }) => forThreeDays(date),
});

const knownIds = new Map();

export function gradedStockId({ variety_id, grade_id }) {
  const key = variety_id + grade_id;
  if (!knownIds.has(key)) {
    if (knownIds.size > 20_000) knownIds.clear();
    knownIds.set(key, uuidV5(grade_id, variety_id));
  }
  return knownIds.get(key);
}

export const stockFigures = (on_hand, allocated) => ({
  on_hand,
  allocated,
  available: Math.max(0, on_hand - allocated),
  short: Math.max(0, allocated - on_hand),
});

export const emptyStock = ({ variety_id, grade_id }) => ({
  id: gradedStockId({ variety_id, grade_id }),
  variety_id,
  grade_id,
  ...stockFigures(0, 0),
  by_age: [],
});

const posting = ({ variety_id, grade_id }, kind, date, on_hand, allocated = 0) => ({
  variety_id,
  grade_id,
  kind,
  date,
  on_hand,
  allocated,
});

const POSTINGS = {
  'grading-sessions': ({ closed_stems, date }) => closed_stems.map((cell) => posting(cell, 'graded', date, cell.stems)),
  'graded-adjustments': (row) => [posting(row, row.kind, row.date, row.stems)],
  orders(order) {
    const cells = stemsByCell(order.lines);
    if (hasLeft(order)) return cells.map((cell) => posting(cell, 'shipped', order.shipped_on, -cell.stems));
    return holdsStock(order) ? cells.map((cell) => posting(cell, 'allocated', order.ship_date, 0, cell.stems)) : [];
  },
};

export const GRADED_STOCK_SOURCES = Object.keys(POSTINGS);

/** All that one record contributes to graded stock. A balance is the sum of these over every record. */
export const gradedPostings = (resource, record) => (record ? POSTINGS[resource](record) : []);

/**
 * How each balance moves when a record goes from `before` to `after`; either may be missing.
 * @returns {{ id: string, variety_id: string, grade_id: string, kind: string, date: string, on_hand: number,
 *   allocated: number, was?: object, now?: object }[]} `was` and `now` are the record's postings to that balance
 */
export function gradedChanges(resource, before, after) {
  const cells = new Map();
  for (const was of gradedPostings(resource, before)) cells.set(gradedStockId(was), { was });
  for (const now of gradedPostings(resource, after)) {
    const id = gradedStockId(now);
    cells.set(id, { ...cells.get(id), now });
  }
  return [...cells]
    .map(([id, { was, now }]) => {
      const change = (figure) => (now?.[figure] ?? 0) - (was?.[figure] ?? 0);
      return { ...(now ?? was), id, was, now, on_hand: change('on_hand'), allocated: change('allocated') };
    })
    .filter(({ on_hand, allocated }) => on_hand || allocated);
}

/** Whether a change is to stems that came in on its date, rather than stems going out. */
export const isIntake = ({ was, now }) => (now ?? was).on_hand > 0;

/**
 * A promise is checked and a fact is taken: only a larger allocation, or an adjustment beyond what is on hand, is
 * refused.
 * @param {(id: string) => object | undefined} stockOf the balance before the changes
 */
export function requireGradedStock(changes, stockOf) {
  const shortfalls = changes.flatMap(({ id, variety_id, grade_id, kind, on_hand, allocated, was, now }) => {
    const stock = stockOf(id) ?? stockFigures(0, 0);
    const check = (requested, most) => {
      const available = Math.max(0, most);
      return requested > available ? { variety_id, grade_id, requested, available, short: requested - available } : [];
    };
    if (allocated > 0) return check(now.allocated, stock.on_hand - stock.allocated + (was?.allocated ?? 0));
    return kind === 'discard' || kind === 'correction' ? check(-on_hand, stock.on_hand) : [];
  });
  if (shortfalls.length)
    throw new Refusal('insufficient_stock', 'There are not enough stems in stock.', { shortfalls });
}

/** A count's difference is right only for the balance that it was worked out from: two would otherwise both apply. */
export function requireCountedBalance({ counted, stems }, stock) {
  const on_hand = stock?.on_hand ?? 0;
  if (counted === null || counted === undefined || on_hand + stems === counted) return;
  const message = 'This stock changed before your count arrived. Check the count against what is there now.';
  throw new Refusal('stale', message, { on_hand, notice: true });
}

/** Splits what is on hand by date, newest first, taking the newest stems to be the ones that are left. */
export function splitByAge(intakes, onHand) {
  const byDate = new Map();
  for (const { date, stems } of intakes) byDate.set(date, (byDate.get(date) ?? 0) + stems);
  const split = [];
  let left = onHand;
  for (const [date, cameIn] of [...byDate].sort(([a], [b]) => compareText(b, a))) {
    const stems = Math.min(cameIn, left);
    if (stems <= 0) continue;
    split.push({ date, stems });
    left -= stems;
  }
  return split;
}

/**
 * A balance after one of `gradedChanges`. When stems go out, `by_age` is exact. When an intake changes it is the best
 * that the row alone can tell, and the server works it out afresh from the movements.
 */
export function movedStock(stock, change) {
  const figures = stockFigures(stock.on_hand + change.on_hand, stock.allocated + change.allocated);
  if (!change.on_hand) return { ...stock, ...figures };
  const intake = isIntake(change) ? [{ date: change.date, stems: change.on_hand }] : [];
  return { ...stock, ...figures, by_age: splitByAge([...stock.by_age, ...intake], figures.on_hand) };
}

/** Whether stems that were graded on `date` are past the company's limit. */
export const isOld = (date, today, maxAgeDays) => daysBetween(date, today) > maxAgeDays;

const oldPart = (stock, today, maxAgeDays) => stock.by_age.filter(({ date }) => isOld(date, today, maxAgeDays));

/** The stems on hand that are older than the company allows. */
export const oldStems = (stock, today, maxAgeDays) => sumStems(oldPart(stock, today, maxAgeDays));

/** The id for discarding all of those. They can go only once, so two tablets that do it offline make the same record. */
export function oldDiscardId(stock, today, maxAgeDays) {
  const old = oldPart(stock, today, maxAgeDays);
  return uuidV5(`old/${old[0].date}/${sumStems(old)}`, stock.id);
}
