import { formatNumber } from '../../valueobjects/index.js';

/** `2.5 L`: a quantity in its item's unit. */
export const quantityText = (qty, item) => `${formatNumber(qty)} ${item?.unit ?? ''}`.trim();

export const signedQuantityText = (qty, item) => (qty < 0 ? '−' : '+') + quantityText(Math.abs(qty), item);

/** A product that is kept in kg is dosed in grams, and one in L in millilitres. */
export const doseText = (dose, item) => `${formatNumber(dose)} ${item?.unit === 'kg' ? 'g' : 'ml'}/L`;
