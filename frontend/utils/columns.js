import { formatNumber } from '../../valueobjects/index.js';

/**
 * @typedef {object} Column One column of a table, on screen or in a PDF.
 * @property {string} key
 * @property {string} title
 * @property {boolean} [numeric] right-aligned
 * @property {(value: unknown, row: object) => string} [format] never called for an empty value
 */

const isBlank = (value) => value === undefined || value === null || value === '';

/** A value as it is shown: a number grouped in thousands, and a dash for nothing. */
export function valueText(value) {
  if (isBlank(value)) return '–';
  return typeof value === 'number' ? formatNumber(value) : String(value);
}

export function cellText({ key, format }, row) {
  return valueText(format && !isBlank(row[key]) ? format(row[key], row) : row[key]);
}

/** The `[label, value]` pairs that have something to show. */
export const filledPairs = (pairs) => pairs.filter((pair) => pair && !isBlank(pair[1]));
