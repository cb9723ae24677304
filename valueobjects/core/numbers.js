// Amounts travel as JSON numbers of at most 15 digits, which a double holds exactly as written.
// All arithmetic on them goes through big.js, which rounds half up.
import Big from 'big.js';
import currencyCodes from 'currency-codes';
import { invalid } from './refusal.js';

export const MAX_AMOUNT = 100_000_000_000;

// Amounts are stored to three decimals. The two ISO codes with four are index units, which nobody pays in.
const DECIMALS_BY_CURRENCY = new Map(
  currencyCodes.data.filter(({ digits }) => digits <= 3).map(({ code, digits }) => [code, digits]),
);

export const isCurrency = (code) => DECIMALS_BY_CURRENCY.has(code);
export const currencyDecimals = (currency) => DECIMALS_BY_CURRENCY.get(currency);

export const hasAtMostDecimals = (value, decimals) => Big(value).round(decimals).eq(value);

/** The exact sum of decimals. */
export const sumOf = (items, pick = (item) => item) =>
  items.reduce((sum, item) => sum.plus(pick(item)), Big(0)).toNumber();

export const plus = (a, b) => Big(a).plus(b).toNumber();
export const minus = (a, b) => Big(a).minus(b).toNumber();

/** `a × b ÷ divisor`, rounded half up once, at the end. */
export const product = (a, b, decimals, divisor = 1) => Big(a).times(b).div(divisor).round(decimals).toNumber();

/** A line's amount, in the currency's minor unit. */
export const lineAmount = (quantity, price, currency) => product(quantity, price, currencyDecimals(currency));

/** The sum of rounded lines, so that a printed document adds up. */
export const totalOfLines = (lines) =>
  withinMaxAmount(
    sumOf(lines, ({ amount }) => amount),
    'lines',
  );

export function withinMaxAmount(amount, field) {
  if (amount > MAX_AMOUNT) throw invalid({ [field]: 'The total is over the limit of 100,000,000,000.' });
  return amount;
}

export function requireMinorUnits(amount, currency, field) {
  if (!hasAtMostDecimals(amount, currencyDecimals(currency))) {
    throw invalid({ [field]: 'This has more decimals than the currency does.' });
  }
}

/** `12,500.5`, with at least `decimals` decimals. Written without Intl, whose output varies between tablets. */
export function formatNumber(value, decimals = 0) {
  const [whole, fraction = ''] = Big(value).toFixed().split('.');
  const digits = fraction.padEnd(decimals, '0');
  return whole.replace(/\B(?=(\d{3})+$)/g, ',') + (digits && `.${digits}`);
}

/** `KES 12,500.00`. A price per stem keeps its further decimals. */
export const formatMoney = (amount, currency) => `${currency} ${formatNumber(amount, currencyDecimals(currency))}`;

export const formatPercent = (value) => `${formatNumber(value)}%`;
