import { v7 as uuidV7 } from 'uuid';

/** Random values that repeat for one seed. */
export function createChance(seed) {
  // Park and Miller's generator.
  const MODULUS = 2 ** 31 - 1;
  let state = (seed % (MODULUS - 1)) + 1;
  const fraction = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  const between = (min, max) => min + fraction() * (max - min);
  const whole = (min, max) => Math.floor(between(min, max + 1));
  return {
    between,
    whole,
    oneIn: (times) => whole(1, times) === 1,
    pick: (items) => items[whole(0, items.length - 1)],
    weighted(items, weights) {
      let left = fraction() * weights.reduce((sum, weight) => sum + weight);
      return items[weights.findIndex((weight) => (left -= weight) <= 0)];
    },
    /** An id as a tablet would have made it at that instant. */
    idAt: (instant) =>
      uuidV7({ msecs: Date.parse(instant), random: Uint8Array.from({ length: 16 }, () => whole(0, 255)) }),
  };
}
