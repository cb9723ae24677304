/** @returns {Map<unknown, object[]>} */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** What two spellings of one name share: letter case and runs of spaces do not count, accents do. */
export const nameKey = (name) => name.toLowerCase().replace(/\s+/g, ' ');

/** Deep equality for records and their parts, whose keys always come in one order. */
export const isSame = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** Orders names as people do: B2 before B10, whatever the case. */
export const compareNames = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;
