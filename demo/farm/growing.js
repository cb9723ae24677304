import { plusDays, weeklyYield } from '../../valueobjects/index.js';

const COLOURS = { Ember: 'Red', Frost: 'White', Honey: 'Yellow', Blush: 'Pink', Tangerine: 'Orange', Dusk: 'Lilac' };
const PLACES = ['Ridge', 'Lagoon', 'Savanna', 'Crater', 'Acacia', 'Plateau', 'Delta', 'Meadow', 'Summit', 'Valley'];
const PLANTS_PER_M2 = 7;
const STEMS_PER_PLANT_WEEK = 0.5;

/** The last plantings are young ones: how many days ago each entered each stage. */
const YOUNG = [{ planted: 9 }, { planted: 33, vegetative: 16 }, { planted: 40, vegetative: 26, budding: 4 }];

export const numbered = (name, index) => `${name} ${String(index + 1).padStart(2, '0')}`;

function addVarieties({ diary, size }) {
  const hues = Object.keys(COLOURS);
  return Array.from({ length: size.varieties }, (_, index) => {
    const hue = hues[index % hues.length];
    const round = Math.floor(index / hues.length);
    const series = round < PLACES.length ? '' : ` ${Math.floor(round / PLACES.length) + 1}`;
    const name = `${PLACES[(round + (index % hues.length)) % PLACES.length]} ${hue}${series}`;
    return diary.create('varieties', { name, colour: COLOURS[hue], breeder: 'Sample Breeders' });
  });
}

/** Blocks with two plantings each, which together give about `stemsPerDay`. */
export function setUpGrowing(farm) {
  const { diary, chance, size } = farm;
  const grown = size.plantings - YOUNG.length;
  const plantsEach = (size.stemsPerDay * 7) / STEMS_PER_PLANT_WEEK / grown;
  farm.varieties = addVarieties(farm);
  farm.blocks = Array.from({ length: Math.ceil(size.plantings / 2) }, (_, index) =>
    diary.create('blocks', {
      farm_id: farm.id,
      name: numbered('Greenhouse', index),
      area_m2: Math.ceil((2 * plantsEach) / PLANTS_PER_M2 / 50) * 50,
    }),
  );
  const plant = (index, more) =>
    diary.create('plantings', {
      block_id: farm.blocks[Math.floor(index / 2)].id,
      variety_id: farm.varieties[index % size.varieties].id,
      plants: Math.ceil((plantsEach * chance.between(0.85, 1.15)) / 100) * 100,
      stems_per_plant_week: STEMS_PER_PLANT_WEEK,
      ...more,
    });
  const moveOn = (planting, stage, ago) =>
    diary.plan(ago, () => {
      diary.act('plantings', planting, 'stage', { stage, date: diary.dateAgo(ago) });
      planting.stage = stage;
    });

  farm.plantings = Array.from({ length: grown }, (_, index) => {
    const planted_on = plusDays(diary.day, -chance.whole(200, 900));
    return plant(index, { planted_on, stage: 'harvesting', stage_changed_on: diary.day });
  });
  moveOn(farm.plantings.at(-1), 'uprooted', Math.min(12, diary.ago));
  YOUNG.forEach(({ planted, ...stages }, index) =>
    diary.plan(planted, () => {
      const planting = plant(grown + index, { planted_on: diary.dateAgo(planted) });
      for (const [stage, ago] of Object.entries(stages)) moveOn(planting, stage, ago);
    }),
  );
}

/** @returns {Map<string, number>} the stems cut of each variety */
export function harvest({ diary, chance, plantings, restingUntil }) {
  const flush = 0.97 + 0.1 * Math.sin(diary.ago / 6);
  const cut = new Map();
  diary.setTime('07:00');
  for (const planting of plantings) {
    if (planting.stage !== 'harvesting' || restingUntil.get(planting.block_id) >= diary.day) continue;
    const stems = Math.ceil(((weeklyYield(planting) / 7) * flush * chance.between(0.85, 1.15)) / 10) * 10;
    diary.create('harvests', { planting_id: planting.id, date: diary.day, stems });
    cut.set(planting.variety_id, (cut.get(planting.variety_id) ?? 0) + stems);
  }
  return cut;
}
