import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { createApp } from './app.js';
import { readSettings } from './config/settings.config.js';
import { BackupsService } from './services/backups.service.js';
import { SystemService } from './services/system.service.js';
import { closerOf } from './utils/closing.util.js';
import { serverFor } from './utils/http-server.util.js';

// Longer than a tablet's five seconds between polls, so that it keeps one connection.
const KEEP_ALIVE_MS = 65_000;
const STOP_WITHIN_MS = 20_000;

async function listen(server, { port, host }) {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const causes = {
      EADDRINUSE: `Port ${port} is in use. Stop the program that has it, or set PORT to another.`,
      EACCES: `This user may not use port ${port}. Set PORT to 1024 or above.`,
    };
    throw new Error(causes[error.code] ?? `HOST is "${host}", which is no address of this machine (${error.code}).`);
  }
}

try {
  const settings = readSettings();
  const app = createApp(settings);
  const server = serverFor(app, { keepAliveTimeout: KEEP_ALIVE_MS });
  const closeServer = closerOf(server);
  // The port comes first, so that a second start fails before it can migrate the database under the first.
  const ready = listen(server, settings).then(() => SystemService.open(settings));
  server.on('request', (req, res) => ready.then(() => app(req, res)));
  await ready;
  SystemService.refuseToWait();
  const stopBackups = BackupsService.keepDaily(settings);

  // Not `once`: Ctrl-C under npm arrives twice, and the second must not cut the requests in hand.
  const signalled = new Promise((resolve) => ['SIGTERM', 'SIGINT'].forEach((signal) => process.on(signal, resolve)));
  const host = isIPv6(settings.host) ? `[${settings.host}]` : settings.host;
  console.log(`Its data is in ${SystemService.placeOf(settings)}.`);
  console.log(`Flower Farm is running at http://${host}:${server.address().port}`);

  signalled.then(async () => {
    setTimeout(() => process.exit(1), STOP_WITHIN_MS).unref();
    await Promise.all([closeServer(), stopBackups()]);
    await SystemService.close();
  });
} catch (error) {
  console.error(`Flower Farm could not start. ${error.message}`);
  process.exit(1);
}
