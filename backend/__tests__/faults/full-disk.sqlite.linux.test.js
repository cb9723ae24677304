import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createFarm } from '../support/farm.js';
import { installationForFile } from '../support/installation.js';

const site = installationForFile();

const limitFileSize = ({ pid }, bytes) => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);

test('Given a full disk, when entries are sent, then they get 503, reads go on, and they are stored once there is room', async () => {
  const server = await site.start();
  const farm = await createFarm(server.url);
  await farm.grade(100);
  const body = { ...farm.cell, kind: 'discard', stems: -1, reason: 'Wilted' };
  const writes = Array.from({ length: 30 }, () => ({
    write_id: randomUUID(),
    method: 'POST',
    path: '/graded-adjustments',
    body,
  }));

  limitFileSize(server, 4096);
  // More often than there are connections, in case each failure were to cost one.
  for (let attempt = 0; attempt < 20; attempt += 1) {
    expect(await farm.admin.post('/sync', { writes })).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }
  expect(await farm.stock()).toMatchObject({ on_hand: 100 });

  limitFileSize(server, 'unlimited');
  expect((await farm.admin.sync({ writes })).results.map(({ status }) => status)).toEqual(Array(30).fill(201));
  expect(await farm.stock()).toMatchObject({ on_hand: 70 });
  expect(await site.run('check')).toMatchObject({ code: 0 });
  expect(server.log()).not.toMatch(/^\s+at /m);
});
