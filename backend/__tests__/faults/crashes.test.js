import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientOf } from '../support/client.js';
import { createFarm } from '../support/farm.js';
import { installationForFile } from '../support/installation.js';

const KILLS = 50;
const TABLETS = 4;

const site = installationForFile();

/** Sends batches until the server dies, and keeps an unanswered one to send again, as the app's queue does. */
function tabletOf({ admin, cell }, session) {
  // With no id of their own, so that only the `write_id` stops a second copy.
  const write = (path, body) => ({ write_id: randomUUID(), method: 'POST', path, body });
  const pair = () => [
    write('/grade-counts', { session_id: session.id, ...cell, stems: 10 }),
    write('/graded-adjustments', { ...cell, kind: 'correction', stems: 3, reason: 'Found' }),
  ];
  const tablet = {
    unanswered: null,
    acknowledgedPairs: 0,
    async send(url) {
      const writes = (tablet.unanswered ??= Array.from({ length: 5 }, pair).flat());
      const request = clientOf(url, { token: admin.token }).post('/sync', { writes, limit: 1 });
      const answer = await request.catch(() => null);
      if (!answer) return false;
      expect(answer.body.results.filter(({ status }) => status === 200 || status === 201)).toHaveLength(writes.length);
      tablet.acknowledgedPairs += writes.length / 2;
      tablet.unanswered = null;
      return true;
    },
  };
  return tablet;
}

test(`Given tablets that keep writing, when the server is killed ${KILLS} times, then each acknowledged write is stored once`, async () => {
  let server = await site.start();
  const farm = await createFarm(server.url);
  const session = await farm.openSession();
  const tablets = Array.from({ length: TABLETS }, () => tabletOf(farm, session));

  for (let kill = 0; kill < KILLS; kill += 1) {
    const { url } = server;
    const first = tablets.map((tablet) => tablet.send(url));
    const sending = tablets.map(async (tablet, index) => {
      for (let alive = await first[index]; alive;) alive = await tablet.send(url);
    });
    await Promise.race(first);
    await sleep((kill * 7) % 40);
    await server.stop('SIGKILL');
    await Promise.all(sending);
    server = await site.start();
  }
  for (const tablet of tablets) expect(await tablet.send(server.url)).toBe(true);

  const pairs = tablets.reduce((sum, { acknowledgedPairs }) => sum + acknowledgedPairs, 0);
  expect(pairs).toBeGreaterThan(KILLS * 5);
  expect(await site.sql('SELECT COUNT(*) AS n FROM grade_counts')).toEqual([{ n: pairs }]);
  expect(await site.sql('SELECT graded FROM grading_sessions')).toEqual([{ graded: 10 * pairs }]);
  expect(await site.sql('SELECT on_hand FROM graded_stock')).toEqual([{ on_hand: 3 * pairs }]);
  expect(await site.run('check')).toMatchObject({ code: 0 });
}, 600_000);
