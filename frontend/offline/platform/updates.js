/** A native app gets its new versions from the system. */
export const updates = { subscribe: () => () => {}, isReady: () => false, apply: () => {} };
