// Thousands are marked by commas or by spaces, in full groups of three. Decimals follow a point.
const NUMBER = /^[+-]?(?:\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+|(?=\.\d))(?:\.\d*)?$/;

/**
 * Reads a number as people type it: `1,200`, `1 200`, ` 1200 `, `2.5`, or shillings as `1,200/=`.
 * @returns {{ value: number | null } | { error: string }} a null value for a blank
 */
export function parseTypedNumber(typed, { whole = false } = {}) {
  if (!typed.trim()) return { value: null };
  const text = typed
    .replace(/\/[=-]\s*$/, '')
    .replace(/\s+/g, ' ')
    .replace('−', '-')
    .trim();
  if (!NUMBER.test(text)) return { error: causeOf(text, whole) };
  // `1.000` is a thousand to some and one to others.
  if (whole && text.includes('.')) return { error: 'Enter a whole number, without a point.' };
  return { value: Number(text.replace(/[, ]/g, '')) + 0 };
}

function causeOf(text, whole) {
  if (/[^\d,. +-]/.test(text)) return 'Use digits only, without letters or symbols.';
  if (text.includes(',')) {
    return whole
      ? 'A comma can only mark thousands, as in 1,200.'
      : 'The comma is unclear. Use a point for decimals, as in 2.5.';
  }
  return text.includes(' ') ? 'A space can only mark thousands, as in 1 200.' : 'This is not a number.';
}
