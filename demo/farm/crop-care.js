import { plusDays, sumOf } from '../../valueobjects/index.js';
import { numbered } from './growing.js';

const PESTS = ['Thrips', 'Red spider mite', 'Powdery mildew', 'Botrytis', 'Aphids', 'False codling moth'];
const SEVERITIES = [0, 1, 2, 3, 4];
const SEVERITY_WEIGHTS = [8, 10, 5, 1, 0.3];
const SPRAY_LITRES_PER_M2 = 0.1;
const FEED_LITRES_PER_M2 = 2;

/** The blocks whose turn it is on a day, when each comes round every `days`. */
const inTurn = (blocks, ago, days) => blocks.filter((_, index) => (index + ago) % days === 0);

export function scout({ diary, chance, blocks }) {
  const observe = (block, pest, severity, note) =>
    diary.create('scout-observations', {
      block_id: block.id,
      pest,
      severity,
      count: severity * chance.whole(3, 9),
      note,
    });
  diary.setTime('08:00');
  for (const block of inTurn(blocks, diary.ago, 3)) {
    const severity = chance.weighted(SEVERITIES, SEVERITY_WEIGHTS);
    const seen = observe(block, chance.pick(PESTS), severity);
    if (severity >= 3) diary.after(3, () => diary.act('scout-observations', seen, 'resolve'));
  }
  if (diary.ago > 0) return;
  diary.setTime('08:20');
  observe(blocks[0], 'Botrytis', 4, 'Spotting on open heads along the north gutter.');
  observe(blocks.at(-1), 'Thrips', 3, 'Rising on the sticky traps by the door.');
}

function schedule({ diary }, type, blocks, items, planned_on = diary.day) {
  const litresPerM2 = type === 'spray' ? SPRAY_LITRES_PER_M2 : FEED_LITRES_PER_M2;
  return diary.create('applications', {
    type,
    planned_on,
    block_ids: blocks.map(({ id }) => id),
    water_l: Math.ceil(sumOf(blocks, ({ area_m2 }) => area_m2) * litresPerM2),
    lines: items.map(({ id }) => ({ item_id: id, dose_per_l: type === 'spray' ? 0.8 : 0.6 })),
  });
}

/** Each block is sprayed weekly, and all are fed twice a week. */
export function treat(farm) {
  const { diary, chance, blocks, items } = farm;
  const chemicals = items.filter(({ category }) => category === 'chemical');
  const routine = chemicals.filter(({ phi_days }) => !phi_days);
  const drench = chemicals.find(({ phi_days }) => phi_days);
  const fertilizers = items.filter(({ category }) => category === 'fertilizer');
  const apply = (...plan) =>
    diary.act('applications', schedule(farm, ...plan), 'record', {
      operator: numbered('Sample worker', chance.whole(0, 2)),
    });

  diary.setTime('08:40');
  const wind_ms = chance.whole(3, 45) / 10;
  diary.create('weather-readings', { farm_id: farm.id, wind_ms, rain: chance.oneIn(15) });
  const due = inTurn(blocks, diary.ago, 7);
  if (due.length) apply('spray', due, [chance.pick(routine)]);
  if ([1, 4].includes(diary.ago % 7)) apply('fertigation', blocks, fertilizers);
  // That morning's cut falls on the first day of the interval, so it is listed as a violation.
  if (diary.ago === 1) {
    apply('spray', [blocks[1]], [drench]);
    farm.restingUntil.set(blocks[1].id, plusDays(diary.day, drench.phi_days));
  }
  if (diary.ago > 0) return;
  schedule(farm, 'spray', [blocks[0]], [routine[0]]);
  schedule(farm, 'fertigation', blocks, fertilizers, plusDays(diary.day, 2));
  schedule(farm, 'spray', [blocks.at(-1)], [routine[2]], plusDays(diary.day, 3));
}
