import { formatMoney } from '../../valueobjects/index.js';
import { useSession } from './useSession';

/** Writes an amount in the company's currency. */
export function useMoney() {
  const { currency } = useSession().company;
  return (amount) => formatMoney(amount, currency);
}
