import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createApp } from '../backend/app.js';
import { readSettings } from '../backend/config/settings.config.js';
import { SystemService } from '../backend/services/system.service.js';
import { createSampleFarm, SAMPLE_PASSWORD, sampleEmail, SIZES } from './sample-farm.js';

function readSize() {
  const { values } = parseArgs({ options: { large: { type: 'boolean' }, days: { type: 'string' } } });
  const size = values.large ? SIZES.large : SIZES.small;
  const days = Number(values.days ?? size.days);
  if (!Number.isInteger(days) || days < 1 || days > 3650)
    throw new Error('--days takes a whole number from 1 to 3650.');
  return { ...size, days };
}

async function startDemo() {
  const size = readSize();
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'flower-farm-demo-'));
  process.on('exit', () => rmSync(DATA_DIR, { recursive: true, force: true }));
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => process.exit());

  // Only these settings are passed on, so the demo can never reach a real farm's database.
  const settings = readSettings({ PORT: process.env.PORT, HOST: process.env.HOST, DATA_DIR });
  await SystemService.open(settings);
  const server = createApp(settings).listen(settings.port, settings.host);
  await once(server, 'listening');
  const url = `http://${settings.host}:${server.address().port}`;

  console.log(`Growing a sample farm with ${size.days} days of history…`);
  const signIns = await createSampleFarm(url, size);
  console.log(`\nThe sample farm is running at ${url}. It is thrown away when you stop it.`);
  console.log(`Sign in with the password "${SAMPLE_PASSWORD}" as:`);
  for (const role of Object.keys(signIns)) console.log(`  ${role.padEnd(12)}${sampleEmail(role)}`);
}

try {
  await startDemo();
} catch (error) {
  console.error(`The demo could not start: ${error.message}`);
  process.exit(1);
}
