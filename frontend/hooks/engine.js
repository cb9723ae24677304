import { getRandomValues } from 'expo-crypto';
import { Engine } from '../offline/engine.js';
import { defaultServerUrl, tabs } from '../offline/platform/device';
import { photos } from '../offline/platform/photos';
import { secrets } from '../offline/platform/secrets';
import { storage } from '../offline/platform/storage';
import '../offline/platform/updates';
import { watchDevice } from '../offline/platform/wakeups';
import { createApi } from '../proxies/api.proxy.js';

const randomBytes = (count) => getRandomValues(new Uint8Array(count));

/** The app's one engine, on this platform's storage. Screens reach it through the hooks in this folder. */
export const engine = new Engine(
  { storage, secrets, photos, tabs, defaultServerUrl, randomBytes, now: () => Date.now() },
  createApi,
);

watchDevice({
  onForeground: (foreground) => engine.setForeground(foreground),
  onConnected: () => engine.user?.sync.now(),
});

engine.setForeground(true);
engine.start();
