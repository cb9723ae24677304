import { Op } from 'sequelize';
import {
  FOR_EVER,
  groupBy,
  linesBarringHarvest,
  plus,
  plusDays,
  REPORTS,
  roundedUse,
  seasonOf,
  sharesPerBlock,
  sumOf,
} from '../../../valueobjects/index.js';
import { byColumns } from './ordering.js';

async function readNames(source) {
  const [items, blocks, farms] = [await source.byId('items'), await source.byId('blocks'), await source.byId('farms')];
  const blockOf = (id) => blocks.get(id);
  const describe = (itemId, blockId) => ({
    product: items.get(itemId).name,
    farm: farms.get(blockOf(blockId).farm_id).name,
    block: blockOf(blockId).name,
  });
  return { items, blockOf, describe };
}

const recorded = (source, where) =>
  source.find('applications', { where: { status: 'done', ...where }, order: ['applied_at', 'id'] });

/** Use per product and block. The intervals are those that the product had when it was last applied there. */
export async function compliance(source, { inRange }) {
  const { items, blockOf, describe } = await readNames(source);
  const applications = await recorded(source, { date: inRange });
  const shares = applications.flatMap((application) =>
    sharesPerBlock(application, blockOf).map((share) => ({ ...share, id: application.id })),
  );
  const rows = [...groupBy(shares, ({ line, block_id }) => line.item_id + block_id).values()].map((group) => {
    const { line, block_id } = group.at(-1);
    return {
      ...describe(line.item_id, block_id),
      active_ingredient: line.active_ingredient,
      applications: new Set(group.map(({ id }) => id)).size,
      qty: roundedUse(sumOf(group, ({ qty }) => qty)),
      unit: items.get(line.item_id).unit,
      rei_hours: line.rei_hours,
      phi_days: line.phi_days,
    };
  });
  return { rows: rows.sort(byColumns('product', 'farm', 'block')), totals: { applications: applications.length } };
}

const BLANK_VIOLATION = Object.fromEntries(REPORTS.violations.columns.map((column) => [column, null]));

/** Worked out from the facts when asked, so the order in which they arrived does not matter. */
export async function violations(source, range) {
  const names = await readNames(source);
  const rows = [...(await earlyHarvests(source, range, names)), ...(await seasonOveruse(source, range, names))]
    .map((row) => ({ ...BLANK_VIOLATION, ...row }))
    .sort(byColumns('date', 'farm', 'block', 'product'));
  return { rows, totals: { violations: rows.length } };
}

async function earlyHarvests(source, { from, to, inRange }, { describe }) {
  const applications = await source.find('applications', {
    where: { no_harvest_until: { [Op.between]: [from, FOR_EVER] }, date: { [Op.lte]: to } },
    order: ['applied_at', 'id'],
  });
  if (!applications.length) return [];
  const plantings = await source.byId('plantings', { attributes: ['id', 'block_id'] });
  const onBlock = groupBy(
    applications.flatMap((application) => application.block_ids.map((id) => ({ id, application }))),
    ({ id }) => id,
  );
  const harvests = await source.find('harvests', {
    where: { date: inRange },
    attributes: ['planting_id', 'date', 'stems'],
  });
  return harvests.flatMap(({ planting_id, date, stems }) => {
    const { block_id } = plantings.get(planting_id);
    const barring = (onBlock.get(block_id) ?? []).filter(
      ({ application }) => application.date <= date && date <= application.no_harvest_until,
    );
    return barring.flatMap(({ application }) =>
      linesBarringHarvest(application, block_id, date).map(({ item_id, phi_days }) => ({
        date,
        kind: 'phi',
        ...describe(item_id, block_id),
        applied_on: application.date,
        barred_until: plusDays(application.date, phi_days),
        stems,
      })),
    );
  });
}

/** One row for each application after which a block's use in that season was over the product's limit. */
async function seasonOveruse(source, { from, to }, { items, blockOf, describe }) {
  const isLimited = ({ item_id }) => items.get(item_id).max_per_season !== null;
  const used = new Map();
  const rows = new Map();
  for (const application of await recorded(source, { date: { [Op.between]: [seasonOf(from).from, to] } })) {
    const { id, date, lines } = application;
    for (const { line, block_id, qty } of sharesPerBlock({ ...application, lines: lines.filter(isLimited) }, blockOf)) {
      const key = seasonOf(date).from + line.item_id + block_id;
      used.set(key, plus(used.get(key) ?? 0, qty));
      const figures = { qty: roundedUse(used.get(key)), limit: items.get(line.item_id).max_per_season };
      if (date < from || figures.qty <= figures.limit) continue;
      rows.set(id + key, {
        date,
        kind: 'season_limit',
        ...describe(line.item_id, block_id),
        applied_on: date,
        ...figures,
      });
    }
  }
  return [...rows.values()];
}
