import { once } from 'node:events';
import { createServer } from 'node:http';
import { randomUUID } from 'node:crypto';
import { newEmail, PASSWORD, today } from '../../../backend/__tests__/support/client.js';
import { createFarm } from '../../../backend/__tests__/support/farm.js';
import { serverForFile } from '../../../backend/__tests__/support/server.js';
import { createApi } from '../../proxies/api.proxy.js';
import { createStandIn } from '../offline/support/stand-in.js';

const server = serverForFile();

async function signedIn() {
  const farm = await createFarm(server.url);
  return { ...farm, api: createApi({ serverUrl: server.url, token: farm.admin.token }) };
}

describe.each([
  ['the API module', async () => (await signedIn()).api],
  ['its stand-in', createStandIn],
])('%s', (_name, make) => {
  test('Given a create and an edit, when each is repeated, then nothing changes', async () => {
    const api = await make();
    const id = randomUUID();
    const edit = { name: 'Second', write_id: randomUUID() };
    await api.create('suppliers', { id, name: 'First' });
    await api.update('suppliers', id, edit);
    await api.update('suppliers', id, { name: 'Third' });

    await api.create('suppliers', { id, name: 'First' });
    await api.update('suppliers', id, edit);
    expect((await api.list('suppliers')).data).toMatchObject([{ id, name: 'Third' }]);
  });
});

test.each([
  ['offline', { offline: true }, 0],
  ['timeout', { offline: true, timedOut: true }, 1],
  ['conflict', { status: 409, notice: true }, 0],
])(
  'Given the stand-in switched to %s, when a record is made, then it fails that way',
  async (mode, failure, stored) => {
    const standIn = Object.assign(createStandIn(), { mode });
    await expect(standIn.create('suppliers', { name: 'First' })).rejects.toMatchObject(failure);
    standIn.mode = 'online';
    expect((await standIn.list('suppliers')).data).toHaveLength(stored);
  },
);

test('Given the real server, when it refuses, then the call throws its code, message and fields', async () => {
  const { api, farm } = await signedIn();
  await expect(api.create('varieties', {})).rejects.toMatchObject({ status: 422, fields: { name: 'Fill this in.' } });
  await expect(api.login({ email: newEmail(), password: PASSWORD })).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(api.weather(farm.id)).rejects.toMatchObject({ code: 'unavailable' });
});

test('Given a name with accents, when a report is fetched as CSV, then it is intact after one byte order mark', async () => {
  const { api, admin, variety, grade } = await signedIn();
  await admin.update('varieties', variety, { name: 'Rosé Mũthoni' });
  await grade(10);
  expect(await api.csv('grading', { from: today(), to: today() })).toMatch(/^\uFEFF[^\uFEFF]+Rosé Mũthoni/);
});

test.each([
  ['a page with 200', 200, '<h1>Top up</h1>', {}],
  ['a page with 401', 401, '<h1>Log in to the hotspot</h1>', {}],
  ['foreign JSON with 200', 200, '{"ok":true}', {}],
  ['foreign JSON with 403', 403, '{"code":"quota","message":"No data left"}', {}],
  ['a gateway’s size limit', 413, '<h1>Too large</h1>', { tooLarge: true }],
  ['silence', null, null, { timedOut: true }],
])(
  'Given %s from someone in between, when the tablet syncs, then that counts as no connection',
  async (_, status, text, more) => {
    const between = createServer((_request, response) => status && response.writeHead(status).end(text)).listen(
      0,
      '127.0.0.1',
    );
    await once(between, 'listening');
    const api = createApi({
      serverUrl: `http://127.0.0.1:${between.address().port}`,
      timeout: status ? undefined : 100,
    });
    const failure = await api.sync({ cursor: null, writes: [] }).catch((error) => error);
    between.close().closeAllConnections();
    expect(failure).toMatchObject({ offline: true, status: 503, ...more });
  },
);
