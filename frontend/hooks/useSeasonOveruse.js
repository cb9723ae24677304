import { plus, roundedUse, seasonOf, seasonUse } from '../../valueobjects/index.js';
import { useNames } from './useNames';
import { useRecords } from './useRecords';
import { useReport } from './useReport';

/**
 * The products that an application on `day` would take over their season limit, and on which blocks.
 * The report lacks pending records and the tablet lacks old ones, so the larger of their figures is the nearer.
 * @returns {{ item: object, blockIds: string[] }[]}
 */
export function useSeasonOveruse(application, day) {
  const { find, nameOf } = useNames();
  const season = seasonOf(day);
  const limited = [...new Set(application.lines.map(({ item_id }) => find('items', item_id)))].filter(
    (item) => item && item.max_per_season !== null,
  );
  const { rows } = useReport('compliance', limited.length > 0 ? season : null);
  const earlier = useRecords('applications').filter(
    ({ id, status, date }) => id !== application.id && status === 'done' && date >= season.from && date <= season.to,
  );

  const blockOf = (id) => find('blocks', id);
  const [onTablet, added] = [seasonUse(earlier, blockOf), seasonUse([application], blockOf)];
  function usedAfter(item, block) {
    const farm = nameOf('farms', block.farm_id);
    const reported = rows.find((row) => row.product === item.name && row.block === block.name && row.farm === farm);
    return roundedUse(plus(Math.max(reported?.qty ?? 0, onTablet(item.id, block.id)), added(item.id, block.id)));
  }
  const blocks = application.block_ids.map(blockOf).filter(Boolean);
  return limited
    .map((item) => ({
      item,
      blockIds: blocks.filter((block) => usedAfter(item, block) > item.max_per_season).map(({ id }) => id),
    }))
    .filter(({ blockIds }) => blockIds.length > 0);
}
