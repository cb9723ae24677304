import { randomUUID } from 'node:crypto';
import { dayIn } from '../../../valueobjects/index.js';
import { COMPANY, createStandIn } from './support/stand-in.js';
import { Tablet } from './support/tablet.js';

const PLANTING = randomUUID();
const harvest = (stems) => ({ planting_id: PLANTING, date: dayIn(COMPANY.time_zone, Date.now()), stems });
const stemsOn = (rows) => rows.map(({ stems }) => stems);
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

let server;
let tablet;
beforeEach(async () => {
  server = createStandIn();
  tablet = await new Tablet({ connect: () => server }).signIn({ email: 'a@farm.test' });
});

async function addVarieties(count) {
  for (const number of upTo(count)) await server.create('varieties', { name: `${number}`, breeder: 'é'.repeat(1000) });
}

test('Given a queue and a cache, when the app restarts offline, then both are there, and the queue goes in order', async () => {
  await addVarieties(2);
  await tablet.sync();
  server.mode = 'offline';
  for (const stems of upTo(12)) await tablet.create('harvests', harvest(stems));

  await tablet.restart();
  await tablet.sync();
  expect(tablet.rows('varieties')).toHaveLength(2);
  expect(tablet.rows('harvests').every(({ pending }) => pending)).toBe(true);
  expect(tablet.state).toMatchObject({ online: false, pending: 12, ready: true });

  server.mode = 'online';
  await tablet.sync();
  expect(stemsOn((await server.list('harvests')).data)).toEqual(upTo(12));
  expect(tablet.state).toMatchObject({ online: true, pending: 0 });
  expect(tablet.disk.size('/queue/')).toBe(0);
});

test('Given a cache larger than one key, when it is saved, then it comes back whole', async () => {
  await addVarieties(2500);
  await tablet.sync();
  await tablet.restart();
  expect(tablet.rows('varieties')).toHaveLength(2500);
});

test('Given a large cache, when polls bring little or nothing, then little or nothing is written', async () => {
  await addVarieties(1000);
  await tablet.engine.signOut();
  await tablet.signIn({ email: 'a@farm.test' });
  tablet.disk.bytesWritten = 0;
  await tablet.sync();
  expect(tablet.disk.bytesWritten).toBe(0);

  await addVarieties(1);
  await tablet.sync();
  expect(tablet.disk.bytesWritten).toBeLessThan(2000);
});

test('Given many small pulls, when the log has grown, then it is folded into one copy', async () => {
  const { id } = await server.create('varieties', { name: 'Athena' });
  for (const number of upTo(450)) {
    await server.update('varieties', id, { name: `Athena ${number}` });
    await tablet.sync();
  }
  expect(tablet.disk.texts.size).toBeLessThan(210);
  await tablet.restart();
  expect(tablet.rows('varieties')).toEqual([{ id, name: 'Athena 450' }]);
});

test('Given room for the cache or the queue but not both, when entries are made, then the cache gives way', async () => {
  await addVarieties(100);
  await tablet.sync();
  tablet.disk.limits.all = tablet.disk.size() + 2000;
  for (const stems of upTo(50)) await tablet.create('harvests', harvest(stems));
  expect(tablet.rows('varieties')).toHaveLength(100);

  await tablet.restart();
  expect(stemsOn(tablet.rows('harvests'))).toEqual(upTo(50));
  await tablet.sync();
  expect(tablet.rows('varieties')).toHaveLength(100);
  expect(tablet.state.pending).toBe(0);
});

test('Given a queue that cannot be read, when the app starts, then it says so, takes no entry, and recovers', async () => {
  await tablet.create('harvests', harvest(1));
  tablet.disk.beforeStep = () => {
    throw new Error('I/O error');
  };
  await tablet.restart();
  expect(tablet.state.unreadable).toBe(true);
  await expect(tablet.create('harvests', harvest(2))).rejects.toThrow('Not saved');

  tablet.disk.beforeStep = () => {};
  await tablet.sync();
  expect(tablet.state.unreadable).toBe(false);
  expect(stemsOn((await server.list('harvests')).data)).toEqual([1]);
});

test('Given one damaged entry, when the queue is sent, then the others go and it is left as it is', async () => {
  for (const stems of upTo(2)) await tablet.create('harvests', harvest(stems));
  const key = [...tablet.disk.texts.keys()].find((name) => name.includes('/queue/'));
  tablet.disk.texts.set(key, '{"format":1,"id');

  await tablet.restart();
  await tablet.sync();
  expect(stemsOn((await server.list('harvests')).data)).toEqual([2]);
  expect(tablet.state.unreadable).toBe(true);
  expect(tablet.disk.texts.get(key)).toBe('{"format":1,"id');
});

test.each(upTo(6))('Given a sync, when the app dies at its disk step %i, then each entry shows once', async (step) => {
  for (const stems of upTo(3)) await tablet.create('harvests', harvest(stems));
  tablet.clockError = 60_000;
  let steps = 0;
  tablet.disk.beforeStep = () => (steps += 1) === step && tablet.kill();
  await tablet.sync();
  expect(tablet.life.alive).toBe(false);

  await tablet.restart();
  expect(stemsOn(tablet.rows('harvests'))).toEqual(upTo(3));
  await tablet.sync();
  expect(stemsOn(tablet.rows('harvests'))).toEqual(upTo(3));
  expect(tablet.disk.size('/queue/')).toBe(0);
});

test('Given two tabs, when both enter and both sync at once, then each entry is stored and shown once', async () => {
  const other = await new Tablet({ connect: () => server, disk: tablet.disk }).restart();
  tablet.siblings = [other];
  other.siblings = [tablet];
  for (const stems of upTo(10)) {
    await Promise.all([tablet.create('harvests', harvest(stems)), other.create('harvests', harvest(stems + 10))]);
    if (stems % 3 === 1) await Promise.all([tablet.sync(), other.sync()]);
  }
  const reopened = await new Tablet({ connect: () => server, disk: tablet.disk }).restart();
  for (const rows of [
    (await server.list('harvests')).data,
    ...[tablet, other, reopened].map((tab) => tab.rows('harvests')),
  ]) {
    expect(stemsOn(rows).sort((a, b) => a - b)).toEqual(upTo(20));
  }
});

test('Given a clock that is set back a little between entries, then their ids still sort in the order of entry', async () => {
  for (const stems of upTo(20)) {
    tablet.clockError = 5000 - (stems % 2) * 3000;
    await tablet.create('harvests', harvest(stems));
  }
  expect(stemsOn([...tablet.rows('harvests')].sort((a, b) => (a.id < b.id ? -1 : 1)))).toEqual(upTo(20));
});

test('Given a tab that is still opening, when another saves an entry, then it shows that entry too', async () => {
  const mount = tablet.disk.mount.bind(tablet.disk);
  const other = new Tablet({ connect: () => server, disk: tablet.disk });
  tablet.siblings = [other];
  let saving;
  tablet.disk.mount = (isAlive) => {
    const { storage, ...rest } = mount(isAlive);
    async function read(keys) {
      // The head of the cache is read just after the queue.
      if (keys[0]?.endsWith('/head')) await (saving ??= tablet.create('harvests', harvest(1)));
      return storage.read(keys);
    }
    return { ...rest, storage: { ...storage, read } };
  };

  await other.restart();
  await other.user.store.change(() => {});
  expect(stemsOn(other.rows('harvests'))).toEqual([1]);
});
