import { copyFileSync, mkdirSync, readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createFarm } from '../support/farm.js';
import { installationForEach } from '../support/installation.js';

const site = installationForEach();

/** Node's options for a later release, which has one more migration. */
const LATER_RELEASE = `--import=${new URL('../fixtures/later-release.js', import.meta.url)}`;

const backupsOf = (kind) => readdirSync(site.inFolder('backups')).filter((name) => name.startsWith(kind));
const onHand = async () => (await site.sql('SELECT on_hand FROM graded_stock'))[0].on_hand;

async function untilBackedUp(server) {
  while (!server.log().includes('Backed up to')) await sleep(20);
}

async function serveWithStock(stems) {
  const server = await site.start();
  const farm = await createFarm(server.url);
  await farm.grade(stems);
  return { server, farm };
}

test('Given a running server, when a restore is asked for, then it is refused and the server works on', async () => {
  const { farm } = await serveWithStock(100);
  await site.run('backup', site.inFolder('copy.gz'));

  const result = await site.run('restore', site.inFolder('copy.gz'));

  expect(result).toEqual({ code: 1, output: expect.stringMatching(/Stop it, then restore/) });
  await farm.grade(5);
  expect(await onHand()).toBe(105);
});

test('Given a server that was killed, when a backup is restored, then the file that is kept has its last commits', async () => {
  const { server, farm } = await serveWithStock(100);
  await site.run('backup', site.inFolder('copy.gz'));
  await farm.grade(5);
  await server.stop('SIGKILL');

  const { output } = await site.run('restore', site.inFolder('copy.gz'));

  expect(await onHand()).toBe(100);
  copyFileSync(/kept in (.+)/.exec(output)[1], site.databaseFile);
  expect(await onHand()).toBe(105);
});

test('Given a database file that is ruined, when a backup is restored, then the farm is back', async () => {
  const { server } = await serveWithStock(100);
  await site.run('backup', site.inFolder('copy.gz'));
  await server.stop();
  writeFileSync(site.databaseFile, readFileSync(site.databaseFile).fill(7, 0, 8192));
  expect(await site.run()).toEqual({ code: 1, output: expect.stringMatching(/flower-farm.sqlite: .*not a database/) });

  expect(await site.run('restore', site.inFolder('copy.gz'))).toMatchObject({ code: 0 });

  expect(await onHand()).toBe(100);
});

test('Given old daily backups, when the server starts, then it makes one for today, keeps seven and spares the rest', async () => {
  const old = [1, 2, 3, 4, 5, 6, 7, 8].map((day) => `daily-2020010${day}T000000000Z.backup.gz`);
  const manual = 'manual-20190101T000000000Z.backup.gz';
  mkdirSync(site.inFolder('backups'));
  for (const name of [...old, `${old[0]}.partial`, manual]) {
    writeFileSync(site.inFolder('backups', name), '');
    utimesSync(site.inFolder('backups', name), new Date('2020-01-08'), new Date('2020-01-08'));
  }

  const server = await site.start();
  await untilBackedUp(server);
  await server.stop();

  const made = backupsOf('daily').at(-1);
  expect(backupsOf('')).toEqual([...old.slice(2), made, manual]);
  const again = await site.start();
  await createFarm(again.url);
  await again.stop();
  expect(backupsOf('')).toEqual([...old.slice(2), made, manual]);
});

test('Given a later release, when it starts, then it first makes a backup that either release can restore', async () => {
  await (await serveWithStock(100)).server.stop();

  await (await site.start({}, [LATER_RELEASE])).stop();

  const [backup, ...others] = backupsOf('before-upgrade').map((name) => site.inFolder('backups', name));
  expect(others).toEqual([]);
  expect(await site.run('restore', backup)).toMatchObject({ code: 0 });
  expect(await site.sql('SELECT * FROM varieties')).toEqual([expect.not.objectContaining({ scent: 'none' })]);

  site.env.NODE_OPTIONS = LATER_RELEASE;
  expect(await site.run('restore', backup)).toMatchObject({ code: 0 });
  expect(await site.sql('SELECT scent FROM varieties')).toEqual([{ scent: 'none' }]);
  expect(await onHand()).toBe(100);
});

test('Given a database of a later release, when this one starts, then not a byte of it changes', async () => {
  await (await site.start({}, [LATER_RELEASE])).stop();
  const before = readFileSync(site.databaseFile);

  expect(await site.run()).toEqual({ code: 1, output: expect.stringMatching(/newer Flower Farm/) });

  expect(readFileSync(site.databaseFile).equals(before)).toBe(true);
});
