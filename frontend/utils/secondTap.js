const DOUBLE_TAP_MS = 400;
const FINGER_DP = 24;

let last = { timestamp: -Infinity };

/** Whether a press follows the last one so soon, and so near, that the two are one double tap. */
export function isSecondTap({ timestamp, pageX, pageY }) {
  const before = last;
  last = { timestamp, pageX, pageY };
  const near = Math.hypot(pageX - before.pageX, pageY - before.pageY) < FINGER_DP;
  return near && timestamp - before.timestamp < DOUBLE_TAP_MS;
}
