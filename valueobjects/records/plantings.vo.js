import * as f from '../core/fields.js';
import { product } from '../core/numbers.js';
import { invalid, wrongStatus } from '../core/refusal.js';
import { defineResource, FOR_EVER, forThreeDays } from '../core/resource.js';

export const STAGES = ['planted', 'vegetative', 'budding', 'harvesting', 'uprooted'];

export const isYielding = (stage) => stage === 'budding' || stage === 'harvesting';

export const stageOn = (planting, day) => planting.stages.findLast(({ date }) => date <= day)?.stage;

/** Whole stems a week, while budding or harvesting. */
export const weeklyYield = (planting) => product(planting.plants, planting.stems_per_plant_week, 0);

export const forecastForWeek = (planting, sunday) =>
  isYielding(stageOn(planting, sunday)) ? weeklyYield(planting) : 0;

export const stemsPerSquareMetre = (stems, area) => (area ? product(stems, 1, 1, area) : null);

/** A planting's m². Those that stand in a block together, among `others`, share its area by their plants. */
export function plantedArea(planting, block, others, today) {
  const lastDay = planting.stage === 'uprooted' ? planting.stage_changed_on : today;
  const standsBeside = ({ id, block_id, stage, planted_on }) =>
    id !== planting.id && block_id === planting.block_id && stage !== 'uprooted' && planted_on <= lastDay;
  const beside = others.filter(standsBeside).reduce((sum, { plants }) => sum + plants, 0);
  if (!block?.area_m2 || !beside) return block?.area_m2 ?? null;
  return product(block.area_m2, planting.plants, 1, planting.plants + beside);
}

const withStages = (stages) => ({ stages, stage: stages.at(-1).stage, stage_changed_on: stages.at(-1).date });

function start({ stage, planted_on, stage_changed_on }, { at, today }) {
  const date = stage === 'planted' ? planted_on : (stage_changed_on ?? planted_on);
  if (date < planted_on) throw invalid({ stage_changed_on: 'This cannot be before the planting date.' });
  // A planting can be planned ahead, but it cannot have grown yet.
  if (stage !== 'planted' && planted_on > today) throw invalid({ planted_on: 'This cannot be after today.' });
  const earlier = date > planted_on ? [{ stage: 'planted', date: planted_on }] : [];
  return { ...withStages([...earlier, { stage, date }]), uprooted_at: stage === 'uprooted' ? at : null };
}

/** The first stage starts on the planting date, and moves with it. An uprooting keeps its date. */
function settle({ stages, planted_on }, before, { today }) {
  if (!before || before.planted_on === planted_on) return;
  const [first, ...later] = stages[0].stage === 'uprooted' ? [{ stage: 'planted' }, ...stages] : stages;
  if (later.length && planted_on > later[0].date)
    throw invalid({ planted_on: 'This cannot be after a later stage began.' });
  if (first.stage !== 'planted' && planted_on > today) throw invalid({ planted_on: 'This cannot be after today.' });
  return withStages([{ stage: first.stage, date: planted_on }, ...later]);
}

function changeStage(planting, { stage, date }, { user, at }) {
  if (date < planting.planted_on) throw invalid({ date: 'This cannot be before the planting date.' });
  const forward = STAGES.indexOf(stage) > STAGES.indexOf(planting.stage);
  const follows = forward && date >= planting.stage_changed_on;
  if (!follows && user.role !== 'admin') {
    if (forward) throw invalid({ date: 'This cannot be before the current stage began.' });
    throw wrongStatus('A stage only moves forward. Ask your admin to correct it.');
  }
  return {
    ...withStages(follows ? [...planting.stages, { stage, date }] : corrected(planting, stage, date)),
    uprooted_at: stage === 'uprooted' ? (planting.uprooted_at ?? at) : null,
  };
}

/** An admin's correction replaces what was recorded from its date on, or moves the date of the current stage. */
function corrected({ stages, stage: current, planted_on }, stage, date) {
  const kept = (stage === current ? stages.slice(0, -1) : stages).filter((entry) => entry.date < date);
  if (!kept.length && date > planted_on) kept.push({ stage: 'planted', date: planted_on });
  return kept.at(-1)?.stage === stage ? kept : [...kept, { stage, date }];
}

export const plantings = defineResource('plantings', {
  writers: ['production'],
  date: 'planted_on',
  fields: {
    block_id: f.ref('blocks'),
    variety_id: f.ref('varieties'),
    plants: f.whole(0, f.MAX_STEMS),
    planted_on: f.optional(f.date(), ({ day }) => day),
    stems_per_plant_week: f.decimal(3, 0, 1000),
    stage: f.fixed(f.optional(f.choice(STAGES), 'planted')),
    stage_changed_on: f.fixed({ ...f.optional(f.date()), fact: true }),
  },
  start,
  settle,
  actions: { stage: { fields: { stage: f.choice(STAGES), date: f.factDate() }, apply: changeStage } },
  keptUntil: ({ stage, stage_changed_on }) => (stage === 'uprooted' ? forThreeDays(stage_changed_on) : FOR_EVER),
});
