export const defaultServerUrl = window.location.origin;

const channel = new BroadcastChannel('flower-farm');

/** Tabs share one storage, and tell each other when to read it again. */
export const tabs = {
  tell: (topic) => channel.postMessage(topic),
  listen: (listener) => channel.addEventListener('message', ({ data }) => listener(data)),
};

// Without this a browser that is short of room may delete the queue.
navigator.storage?.persist();
