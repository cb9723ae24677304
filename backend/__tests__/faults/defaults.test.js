import { chmodSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import supertest from 'supertest';
import { clientOf, PASSWORD, register } from '../support/client.js';
import { installationForEach } from '../support/installation.js';

const site = installationForEach();

const allowedOrigin = async ({ url }, origin) =>
  (await supertest(url).options('/api/sync').set({ origin, 'access-control-request-method': 'POST' })).headers[
    'access-control-allow-origin'
  ];

test('Given no settings, when the server starts, then it is on loopback, with security headers and no CORS', async () => {
  const server = await site.start({ HOST: '' });

  expect(new URL(server.url).hostname).toBe('127.0.0.1');
  expect(await allowedOrigin(server, 'https://elsewhere.example')).toBeUndefined();
  for (const path of ['/', '/api/health', '/api/farms']) {
    const { headers } = await supertest(server.url).get(path);
    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
    });
    expect(headers).not.toHaveProperty('x-powered-by');
  }
});

test('Given CORS_ORIGINS as it is copied from a browser, when pages call, then only those origins are allowed', async () => {
  const server = await site.start({ CORS_ORIGINS: 'https://Office.example/, http://localhost:8081' });

  expect(await allowedOrigin(server, 'https://office.example')).toBe('https://office.example');
  expect(await allowedOrigin(server, 'http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowedOrigin(server, 'https://elsewhere.example')).toBeUndefined();
});

test('Given refusals and a failure, when the answers and the log are read, then no stack, token or password is in them', async () => {
  const server = await site.start();
  const admin = await register(server.url);
  const visitor = clientOf(server.url);
  await site.sql('DROP TABLE varieties');

  const answers = [
    await admin.get('/varieties'),
    await admin.get('/farms/%E0%A4%A'),
    await visitor.get(`/farms?token=${admin.token}`),
    await visitor.post('/auth/login', `{"password":"${PASSWORD}" oops`),
    await supertest(server.url).get('/%E0%A4%A.js'),
  ];
  await server.stop();

  expect(answers.map(({ status }) => status)).toEqual([503, 400, 401, 400, 404]);
  expect(server.log()).toContain('/api/varieties');
  for (const text of [server.log(), ...answers.map((answer) => answer.text)]) {
    expect(text).not.toMatch(/\.js:\d|node_modules|SELECT/);
    expect(text).not.toContain(admin.token);
    expect(text).not.toContain(PASSWORD);
  }
});

describe('the data folder', () => {
  const modeOf = (...names) => statSync(site.inFolder(...names)).mode & 0o777;
  const SQLITE = { DATABASE_URL: '' };

  test('Given an empty folder that all can read, when SQLite is kept there, then only its owner can read anything', async () => {
    chmodSync(site.inFolder(), 0o755);

    await register((await site.start(SQLITE)).url);

    const names = ['.', ...readdirSync(site.inFolder(), { recursive: true })];
    expect(names).toEqual(expect.arrayContaining(['flower-farm.sqlite-wal', 'backups']));
    expect(names.filter((name) => !name.endsWith('.partial') && modeOf(name) & 0o077)).toEqual([]);
  });

  test('Given a folder that is shared with other files, when SQLite is kept there, then only its own files are closed', async () => {
    chmodSync(site.inFolder(), 0o755);
    writeFileSync(site.inFolder('notes.txt'), '');

    await site.start(SQLITE);

    expect([modeOf(), modeOf('flower-farm.sqlite')]).toEqual([0o755, 0o600]);
  });
});
