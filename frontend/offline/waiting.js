/** Waits for `work`, which carries on regardless, for no longer than `ms`. */
export function atMost(ms, work) {
  let timer;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
