/** Multiplies the cases that the property tests try. `TEST_EFFORT=10` makes a longer search from the same seeds. */
export const EFFORT = Number(process.env.TEST_EFFORT ?? 1);
