import * as f from '../core/fields.js';
import { invalid, Refusal } from '../core/refusal.js';
import { defineResource, forThreeDays } from '../core/resource.js';

function settle({ planting_id, date }, before, { get, at }) {
  const planting = get('plantings', planting_id);
  if (!planting) return;
  if (planting.stage === 'uprooted') {
    // One that was entered before the uprooting, and waited in a queue, is still a real harvest.
    const enteredAfter = before?.planting_id !== planting_id && at >= planting.uprooted_at;
    if (enteredAfter || date > planting.stage_changed_on) {
      throw new Refusal('planting_uprooted', 'This planting is uprooted, so it takes no more harvests.');
    }
  }
  if (date < planting.planted_on) throw invalid({ date: 'This cannot be before the planting date.' });
}

export const harvests = defineResource('harvests', {
  writers: ['production'],
  date: 'date',
  fields: { planting_id: f.ref('plantings'), date: f.factDate(), stems: f.stems() },
  settle,
  keptUntil: ({ date }) => forThreeDays(date),
});
