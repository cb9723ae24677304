import { once } from 'node:events';
import { createApp } from './app.js';
import { readSettings } from './config/settings.config.js';
import { SystemService } from './services/system.service.js';

try {
  const settings = readSettings();
  await SystemService.open(settings);
  const server = createApp(settings).listen(settings.port, settings.host);
  await once(server, 'listening');
  console.log(`Flower Farm is running at http://${settings.host}:${server.address().port}`);

  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => server.close(SystemService.close));
} catch (error) {
  console.error(`Flower Farm could not start: ${error.message}`);
  process.exit(1);
}
