import { compareText, groupBy, isYielding, RESOURCES, weeklyYield } from '../../valueobjects/index.js';
import { readForm } from './formValues';
import { compareNames } from './words';

const STEMS = { stems: RESOURCES.harvests.fields.stems };

/** Plantings with their `block` and `variety` named, in the order in which a farm is walked. */
export const byBlock = (plantings, nameOf) =>
  plantings
    .map((planting) => ({
      ...planting,
      block: nameOf('blocks', planting.block_id),
      variety: nameOf('varieties', planting.variety_id),
    }))
    .sort(
      (a, b) =>
        compareNames(a.block, b.block) || compareNames(a.variety, b.variety) || compareText(a.planted_on, b.planted_on),
    );

/**
 * The lines of the sheet: budding and harvesting plantings, then the rest of those in the ground.
 * One that is typed on stays, even if it is uprooted meanwhile, so that its count cannot vanish unseen.
 */
export function sheetLines(plantings, today, typedIds) {
  const shown = plantings.filter(
    ({ id, stage, planted_on }) => typedIds.includes(id) || (stage !== 'uprooted' && planted_on <= today),
  );
  const groups = groupBy(shown, ({ stage }) => isYielding(stage));
  return [...(groups.get(true) ?? []), ...(groups.get(false) ?? [])];
}

/** @returns {{ stems: number, error?: string }} no stems for a blank, or for the 0 that marks a bed without a cut */
export function readStems(text) {
  if (/^\s*0*\s*$/.test(text)) return { stems: 0 };
  const { input, errors } = readForm(STEMS, { stems: text });
  return input ?? { stems: 0, error: errors.stems };
}

/** Why a count deserves a second look, though it can be saved. `recorded` are the planting's harvests of that day. */
export function doubtAbout(stems, planting, recorded = []) {
  if (recorded.some((harvest) => harvest.stems === stems)) return 'The same count is already recorded for this day.';
  const week = weeklyYield(planting);
  return week > 0 && stems > week ? 'This is more than the forecast for a whole week.' : undefined;
}

/**
 * Saves every line that can be saved. `several` takes all or none, so a refused line is set aside and the rest go again.
 * @param {{ planting_id: string, date: string, stems: number }[]} lines
 * @returns {Promise<{ input: object, refusal?: Error, entryId?: string, pending?: boolean, warnings?: object[] }[]>}
 */
export async function saveLines(lines, several) {
  if (lines.length === 0) return [];
  try {
    const results = await several(lines.map((input) => ({ resource: 'harvests', action: 'create', input })));
    return results.map((result, index) => ({ ...result, input: lines[index] }));
  } catch (refusal) {
    if (refusal.index === undefined) throw refusal;
    const rest = lines.filter((_, index) => index !== refusal.index);
    return [{ input: lines[refusal.index], refusal }, ...(await saveLines(rest, several))];
  }
}
