import { v5 as uuidV5 } from 'uuid';
import * as f from '../core/fields.js';
import { Refusal } from '../core/refusal.js';
import { defineResource, FOR_EVER, forThreeDays } from '../core/resource.js';

export const DEFAULT_BUNCH_SIZE = 10;

/** Derived, so that two tablets that open a session offline open the same one. */
export const sessionId = ({ farm_id, date, batch }) => uuidV5(`${date}/${batch}`, farm_id);

export function gradingFigures(graded, rejected) {
  const counted = graded + rejected;
  if (!counted) return { graded, rejected, grade_out_pct: 0, reject_pct: 0 };
  // Tenths of a per cent, rounded half up in whole numbers: a year's report needs 20,000 of these.
  const tenths = Math.floor((2000 * rejected + counted) / (2 * counted));
  return { graded, rejected, grade_out_pct: (1000 - tenths) / 10, reject_pct: tenths / 10 };
}

export const ungraded = ({ harvested, graded, rejected }) => harvested - graded - rejected;

export const sumStems = (rows) => rows.reduce((sum, { stems }) => sum + stems, 0);

/** Adds up counts or order lines per variety and grade. */
export function stemsByCell(rows) {
  const cells = new Map();
  for (const { variety_id, grade_id, stems } of rows) {
    const key = variety_id + grade_id;
    if (cells.has(key)) cells.get(key).stems += stems;
    else cells.set(key, { variety_id, grade_id, stems });
  }
  return [...cells.values()];
}

/** The batch that takes a day's new entries: the first that is not closed, whether or not it exists yet. */
export function firstOpenBatch(sessionsOfDay) {
  const closed = new Set(sessionsOfDay.filter(({ status }) => status === 'closed').map(({ batch }) => batch));
  let batch = 1;
  while (closed.has(batch)) batch += 1;
  return batch;
}

/** Whoever holds the rows sets `closed_stems` on a close (`stemsByCell`) and keeps the figures (`gradingFigures`). */
export const gradingSessions = defineResource('grading-sessions', {
  writers: ['grader'],
  verbs: ['create'],
  statuses: ['open', 'closed'],
  date: 'date',
  notice: true,
  fields: { farm_id: f.ref('farms'), date: f.factDate(), batch: f.optional(f.whole(1, 1000), 1) },
  idOf: sessionId,
  start: () => ({ status: 'open', ...gradingFigures(0, 0), closed_stems: [] }),
  actions: {
    close: { from: ['open'], to: 'closed', newerWins: true, refusal: 'This session is already closed.' },
    reopen: { from: ['closed'], to: 'open', newerWins: true, roles: [], refusal: 'This session is already open.' },
  },
  keptUntil: ({ status, date }) => (status === 'open' ? FOR_EVER : forThreeDays(date)),
});

function openSessionOf({ session_id }, { get }) {
  const session = get('grading-sessions', session_id);
  if (session?.status === 'closed') {
    throw new Refusal('session_closed', 'This session is closed. Use the next batch, or ask your admin to reopen it.');
  }
  return session;
}

const defineSessionRow = (name, fields) =>
  defineResource(name, {
    writers: ['grader'],
    date: 'date',
    fields: { session_id: f.ref('grading-sessions'), variety_id: f.ref('varieties'), ...fields },
    guard: (before, _after, context) => openSessionOf(before, context),
    settle: (row, before, context) => ({ date: openSessionOf(row, context)?.date ?? before?.date ?? context.day }),
    keptWith: { resource: 'grading-sessions', key: 'session_id' },
  });

export const gradeCounts = defineSessionRow('grade-counts', {
  grade_id: f.ref('grades'),
  stems: f.stems(),
  bunch_size: f.optional(f.whole(1, 1000)),
  colour_ok: f.optional(f.flag(), true),
});

export const rejectCounts = defineSessionRow('reject-counts', { reason_id: f.ref('reject-reasons'), stems: f.stems() });
