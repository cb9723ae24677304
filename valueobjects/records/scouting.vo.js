import { dayIn, latestOf } from '../core/calendar.js';
import { compareText, nameKey } from '../core/collections.js';
import * as f from '../core/fields.js';
import { wrongStatus } from '../core/refusal.js';
import { defineResource, FOR_EVER, forThreeDays } from '../core/resource.js';

export const ALERT_SEVERITY = 3;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const pestKey = ({ block_id, pest }) => `${block_id}/${nameKey(pest)}`;

export const newestObservationFirst = (a, b) => compareText(b.observed_at, a.observed_at) || compareText(b.id, a.id);

/** The ids of the open alerts: severe, not resolved, and that pest not seen milder on that bed since. */
export function openAlerts(observations) {
  const lastMild = new Map();
  for (const seen of observations) {
    if (seen.severity < ALERT_SEVERITY)
      lastMild.set(pestKey(seen), latestOf(lastMild.get(pestKey(seen)), seen.observed_at));
  }
  const isOpen = (seen) =>
    seen.severity >= ALERT_SEVERITY && !seen.resolved_at && !(lastMild.get(pestKey(seen)) > seen.observed_at);
  return new Set(observations.filter(isOpen).map(({ id }) => id));
}

/** The server keeps `alert_open` and `latest` (its bed's newest), which depend on the bed's other observations. */
export const scoutObservations = defineResource('scout-observations', {
  writers: ['scout'],
  date: 'date',
  fields: {
    block_id: f.ref('blocks'),
    pest: f.text(),
    severity: f.whole(0, 4),
    count: f.optional(f.whole(0, f.MAX_STEMS)),
    note: f.optional(f.text(2000)),
    observed_at: f.factInstant(),
  },
  start: ({ severity }, { user }) => ({
    user_id: user.id,
    photo_path: null,
    resolved_at: null,
    alert_open: severity >= ALERT_SEVERITY,
    latest: true,
  }),
  settle: ({ observed_at }, _before, { company }) => ({ date: dayIn(company.time_zone, observed_at) }),
  actions: {
    resolve: {
      apply({ severity, resolved_at }, _input, { at }) {
        if (severity < ALERT_SEVERITY) throw wrongStatus('This observation raised no alert.');
        return { resolved_at: resolved_at ?? at, alert_open: false };
      },
    },
  },
  keptUntil: ({ alert_open, latest, date }) => (alert_open || latest ? FOR_EVER : forThreeDays(date)),
});
