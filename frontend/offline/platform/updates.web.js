const CHECK_EVERY_MS = 60 * 60_000;

const listeners = new Set();
let ready = false;

/** Whether a new version of the web app has been fetched, and waits for the page to be loaded again. */
export const updates = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  isReady: () => ready,
  apply: () => window.location.reload(),
};

function keepAppOnDevice(workers) {
  let inUse = false;
  for (const type of ['pointerdown', 'keydown', 'input']) {
    window.addEventListener(type, () => (inUse = true), { capture: true, once: true });
  }

  let hadVersion = Boolean(workers.controller);
  workers.addEventListener('controllerchange', () => {
    ready = hadVersion;
    hadVersion = true;
    // The queue would survive a reload, but something half typed would not.
    if (ready && !inUse) updates.apply();
    else listeners.forEach((listener) => listener());
  });

  // Either call fails while there is no connection, and the next one makes up for it.
  const check = () =>
    workers
      .register('/service-worker.js')
      .then((registration) => registration.update())
      .catch(() => {});
  check();
  setInterval(check, CHECK_EVERY_MS);
}

// Browsers offer service workers on https and localhost only, and the development server has none to give.
if (navigator.serviceWorker && !__DEV__) keepAppOnDevice(navigator.serviceWorker);
