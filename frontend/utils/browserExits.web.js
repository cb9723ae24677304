/**
 * Makes the browser ask before a reload, and turns its Back button, which the router does not guard, into `goBack`.
 * @returns {() => void} ends both
 */
export function guardBrowser(goBack) {
  const stop = new AbortController();
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: stop.signal });
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      goBack();
    },
    { signal: stop.signal },
  );
  return () => stop.abort();
}
