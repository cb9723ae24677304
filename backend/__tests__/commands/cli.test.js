import { once } from 'node:events';
import { createServer } from 'node:net';
import { clientOf, PASSWORD, register } from '../support/client.js';
import { installationForFile, runCommand } from '../support/installation.js';

const site = installationForFile();
let server;
beforeAll(async () => {
  server = await site.start();
});

const refusal = (message) => ({ code: 1, output: expect.stringMatching(message) });

test('Given --help, when it is run, then it lists every command', async () => {
  expect(await site.run('--help')).toEqual({
    code: 0,
    output: expect.stringMatching(/serve.*backup.*restore.*check.*reset-password.*DATABASE_URL/s),
  });
});

test.each(['bakup', 'restore', 'check twice', 'serve --port=1'])(
  'Given "%s", when it is run, then nothing happens but the usage',
  async (line) => {
    expect(await site.run(...line.split(' '))).toEqual({ code: 2, output: expect.stringContaining('Usage:') });
  },
);

test.each([
  [{ PORT: 'abc' }, /PORT is "abc"/],
  [{ PORT: '70000' }, /PORT is "70000"/],
  [{ CORS_ORIGINS: 'farm.example' }, /CORS_ORIGINS holds "farm.example"/],
  [{ DATABASE_URL: 'postgres://farm:hush-hush@127.0.0.1/farm' }, /DATABASE_URL must look like/],
  [{ DATABASE_URL: 'mysql://farm:hush#hush@127.0.0.1/farm' }, /write # as %23/],
  [{ DATABASE_URL: 'mysql://farm:hush%hush@127.0.0.1/farm' }, /% as %25/],
])('Given %j, when the server starts, then one line names the cause, and no password', async (env, message) => {
  const result = await runCommand({ ...site.env, ...env });

  expect(result).toEqual(refusal(message));
  expect(result.output).not.toMatch(/hush|\n./);
});

test('Given a port in use, when the server starts, then it says which', async () => {
  const { port } = new URL(server.url);
  expect(await runCommand({ ...site.env, PORT: port })).toEqual(refusal(`Port ${port} is in use`));
});

test.each(['serve', 'backup'])(
  'Given a database that hangs up, when %s is run, then it names the place and not the password',
  async (command) => {
    const rude = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(rude, 'listening');
    const place = `127.0.0.1:${rude.address().port}`;

    const result = await runCommand({ ...site.env, DATABASE_URL: `mariadb://farm:hush-hush@${place}/roses` }, command);

    rude.close();
    expect(result).toEqual(refusal(`Cannot use the database roses at ${place}: \\w`));
    expect(result.output).not.toContain('hush');
  },
);

test('Given an admin who is locked out, when the password is reset, then the code lets them in and ends old sign-ins', async () => {
  const admin = await register(server.url);
  const { email } = admin.user;
  const visitor = clientOf(server.url);
  for (let guess = 0; guess < 10; guess += 1) await visitor.post('/auth/login', { email, password: 'forgotten' });
  await visitor.post('/auth/login', { email, password: PASSWORD }).expect(429);

  const { output } = await site.run('reset-password', email.toUpperCase());

  await visitor.create('auth/accept', { email, code: / is (\w+)\./.exec(output)[1], password: 'a new password' });
  expect(await visitor.create('auth/login', { email, password: 'a new password' })).toMatchObject({ role: 'admin' });
  expect((await admin.get('/farms')).status).toBe(401);
});

test('Given an unknown email, when its password is reset, then it says so', async () => {
  expect(await site.run('reset-password', 'nobody@example.com')).toEqual(refusal(/No account has the email/));
});

test('Given a database of a later release, when any command is run, then it is refused', async () => {
  await site.sql("INSERT INTO schema_migrations VALUES ('999-later')");
  const results = [await site.run(), await site.run('backup'), await site.run('check')];
  await site.sql("DELETE FROM schema_migrations WHERE name = '999-later'");

  expect(results).toEqual(Array(3).fill(refusal(/newer Flower Farm/)));
});
