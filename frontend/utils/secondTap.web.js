export const DOUBLE_TAP_MS = 400;

/** A browser counts the clicks or taps of one gesture itself. */
export const isSecondTap = ({ detail }) => detail > 1;
