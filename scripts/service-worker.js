import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes the service worker that keeps the exported app in `folder` on the device, so that it opens with no network. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    // Workbox would otherwise skip the icon font, which Expo exports under node_modules, and the bundle, for its size.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    // These names hold a hash already, so the copy that the page has just fetched can be used.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}(@\dx)?\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
