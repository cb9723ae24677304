import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { MAX_PHOTO_BYTES } from '../../../valueobjects/index.js';
import { clientOf } from '../support/client.js';
import { createFarm } from '../support/farm.js';
import { createFullFarm, everythingOf, photoOf, sendPhoto } from '../support/full-farm.js';
import { installationForEach, installationForFile } from '../support/installation.js';

const SUCCESS = { code: 0 };

describe('backup and restore', () => {
  const site = installationForEach();
  const elsewhere = installationForEach();

  test('Given a backup of a running farm, when it is restored on a new machine, then every record, photo and sign-in is there', async () => {
    const { admin, observation } = await createFullFarm((await site.start()).url);
    const photo = photoOf(MAX_PHOTO_BYTES);
    await sendPhoto(admin, observation, photo).expect(200);
    const file = site.inFolder('copy.gz');

    expect(await site.run('backup', file)).toMatchObject(SUCCESS);
    expect(await elsewhere.run('restore', file)).toMatchObject(SUCCESS);

    const moved = clientOf((await elsewhere.start()).url, { token: admin.token });
    expect(await everythingOf(moved)).toEqual(await everythingOf(admin));
    expect((await moved.get(`/scout-observations/${observation.id}/photo`)).body.equals(photo)).toBe(true);
    expect(statSync(file).mode & 0o777).toBe(0o600);
  });

  test('Given writes that never pause, when a backup is made, then it holds one moment, with every balance right', async () => {
    const farm = await createFarm((await site.start()).url);
    const session = await farm.openSession();
    let backup;
    const grading = Array.from({ length: 4 }, async () => {
      while (!backup) await farm.count(session, 10);
    });
    backup = await site.run('backup', site.inFolder('copy.gz'));
    await Promise.all(grading);

    await elsewhere.run('restore', site.inFolder('copy.gz'));

    expect(await elsewhere.sql('SELECT id FROM grade_counts')).not.toHaveLength(0);
    expect(await elsewhere.run('check')).toMatchObject(SUCCESS);
  });

  test('Given tablets that synced before, at and after a backup, when it is restored, then each fetches afresh, once', async () => {
    const server = await site.start();
    const farm = await createFarm(server.url);
    const cursors = [];
    const gradeAndSync = async (stems) => {
      await farm.grade(stems);
      cursors.push((await farm.admin.sync({})).cursor);
    };
    await gradeAndSync(100);
    await gradeAndSync(20);
    await site.run('backup', site.inFolder('copy.gz'));
    await gradeAndSync(3);
    await server.stop();

    const { output } = await site.run('restore', site.inFolder('copy.gz'));

    await site.start({ PORT: new URL(server.url).port });
    for (const cursor of cursors) {
      expect(await farm.admin.sync({ cursor })).toMatchObject({
        reset: true,
        changes: { 'graded-stock': [{ on_hand: 120 }] },
      });
    }
    const { cursor } = await farm.admin.sync({});
    await farm.grade(5);
    expect(await farm.admin.sync({ cursor })).toMatchObject({
      reset: false,
      changes: { 'graded-stock': [{ on_hand: 125 }] },
    });
    expect(statSync(/kept in (.+)/.exec(output)[1]).size).toBeGreaterThan(0);
  });

  test.each([['backup'], ['check'], ['reset-password', 'a@example.com']])(
    'Given no database, when %s is run, then it says so instead of making an empty one',
    async (...args) => {
      expect(await site.run(...args)).toEqual({ code: 1, output: expect.stringMatching(/no Flower Farm database/) });
    },
  );
});

describe('a backup that cannot be trusted', () => {
  const site = installationForFile();
  let good;
  beforeAll(async () => {
    const server = await site.start();
    const farm = await createFarm(server.url);
    await site.run('backup', site.inFolder('good.gz'));
    await farm.grade(70);
    await server.stop();
    good = readFileSync(site.inFolder('good.gz'));
  });

  const edited = (from, to) => gzipSync(gunzipSync(good).toString().replace(from, to));
  const flipped = (at) => good.map((byte, index) => (index === at ? byte ^ 1 : byte));

  test.each([
    ['is cut short', () => good.subarray(0, -4), /damaged/],
    ['has one bit wrong', () => flipped(good.length >> 1), /damaged|Nothing was restored/],
    ['has a wrong checksum', () => flipped(good.length - 6), /damaged/],
    ['is empty', () => '', /damaged/],
    ['is some other file', () => gzipSync('{"name":"a list of varieties"}\n'), /not a Flower Farm backup/],
    ['comes from a newer program', () => edited('"migrations":[', '"migrations":["999-later",'), /newer Flower Farm/],
    ['does not fit its schema', () => edited('"breeder"', '"grower"'), /Nothing was restored/],
  ])(
    'Given a file that %s, when it is restored, then it is refused and the data stays',
    async (_, content, message) => {
      writeFileSync(site.inFolder('bad.gz'), content());

      const result = await site.run('restore', site.inFolder('bad.gz'));

      expect(result).toEqual({ code: 1, output: expect.stringMatching(message) });
      expect(await site.sql('SELECT on_hand FROM graded_stock')).toEqual([{ on_hand: 70 }]);
    },
  );

  test('Given a mistyped path, when it is restored or backed up to, then the message names the path', async () => {
    const file = site.inFolder('nowhere', 'copy.gz');
    for (const command of ['restore', 'backup']) {
      expect(await site.run(command, file)).toEqual({ code: 1, output: expect.stringContaining(file) });
    }
  });

  test('Given a file that exists, when a backup is aimed at it, then the file is left as it is', async () => {
    expect(await site.run('backup', site.inFolder('good.gz'))).toMatchObject({ code: 1 });
    expect(readFileSync(site.inFolder('good.gz'))).toEqual(good);
  });
});
