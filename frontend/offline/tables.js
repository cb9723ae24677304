import { dayIn, RESOURCES } from '../../valueobjects/index.js';

/**
 * The tables after some changes. A table that none of them touches stays the same Map.
 * @param {[string, object][]} changes resource and row, oldest first
 */
export function applyChanges(tables, changes) {
  if (changes.length === 0) return tables;
  const changed = {};
  for (const [resource, row] of changes) {
    const rows = (changed[resource] ??= new Map(tables[resource]));
    if (row.deleted) rows.delete(row.id);
    else rows.set(row.id, row);
  }
  return { ...tables, ...changed };
}

export const companyIn = (tables) => tables.company?.values().next().value;

/** The tables without the rows that have left the working set by the instant `now`. */
export function pruned(tables, now) {
  const company = companyIn(tables);
  if (!company) return tables;
  const today = dayIn(company.time_zone, now);
  const kept = { ...tables };
  for (const { name, keptUntil, keptWith } of Object.values(RESOURCES)) {
    if (!tables[name] || !(keptUntil || keptWith)) continue;
    const stays = (row) => (keptWith ? kept[keptWith.resource]?.has(row[keptWith.key]) : keptUntil(row) >= today);
    const rows = new Map([...tables[name]].filter(([, row]) => stays(row)));
    if (rows.size < tables[name].size) kept[name] = rows;
  }
  return kept;
}
