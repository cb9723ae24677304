/** A browser counts the clicks or taps of one gesture itself. */
export const isSecondTap = ({ detail }) => detail > 1;
