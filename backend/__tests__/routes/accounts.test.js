import { clientOf, newEmail, PASSWORD, register } from '../support/client.js';
import { followerOf } from '../support/follower.js';
import { outcome } from '../support/outcome.js';
import { serverForFile } from '../support/server.js';

const server = serverForFile();
const open = (path, body) => clientOf(server.url).post(`/auth/${path}`, body);
const signUp = (more) =>
  open('register', { email: newEmail(), password: PASSWORD, company: { name: 'A' }, farm: { name: 'B' }, ...more });
const login = (email, password = PASSWORD) => open('login', { email, password });
const accept = (email, code, password = PASSWORD) => open('accept', { email, code, password });
const times = (count, request) => Promise.all(Array.from({ length: count }, () => outcome(request())));

let admin;
beforeAll(async () => {
  admin = await register(server.url);
});

describe('Registration', () => {
  test('Given a name and a farm, when a company registers, then it is Kenyan and has the starting lists', async () => {
    const email = newEmail();
    const { status, body } = await signUp({ email: ` ${email.toUpperCase()} `, company: { name: ' Rift Roses ' } });
    const company = { name: 'Rift Roses', country: 'KE', currency: 'KES', time_zone: 'Africa/Nairobi' };
    const id = expect.any(String);

    expect([status, body]).toEqual([
      201,
      { token: id, role: 'admin', user: { id, email }, company: { id, ...company } },
    ]);
    const client = clientOf(server.url, body);
    expect(await client.read('/company')).toMatchObject({ ...company, max_age_days: 4 });
    expect(await client.list('/farms')).toMatchObject([{ name: 'B', archived: false }]);
    expect((await client.list('/grades')).map(({ min_cm }) => min_cm)).toEqual([35, 40, 50, 60, 70, 80]);
    expect((await client.list('/reject-reasons')).map(({ label }) => label.toLowerCase()).join(', ')).toBe(
      'botrytis, powdery mildew, downy mildew, thrips damage, mite damage, caterpillar damage, too open, too tight, ' +
        'bent neck, short stem, weak or crooked stem, bruised or broken, small or deformed head, off colour, ' +
        'chemical residue, other',
    );
  });

  test.each([
    [{ country: 'UG' }, 'UGX', 'Africa/Kampala'],
    [{ country: 'tz' }, 'TZS', 'Africa/Dar_es_Salaam'],
    [{ country: 'RW' }, 'RWF', 'Africa/Kigali'],
    [{ country: 'ET' }, 'ETB', 'Africa/Addis_Ababa'],
    [{ currency: 'usd' }, 'USD', 'Africa/Nairobi'],
    [{ country: 'CO', currency: 'COP', time_zone: 'America/Bogota' }, 'COP', 'America/Bogota'],
  ])('Given %j, when it registers, then it has %s and %s', async (company, currency, time_zone) => {
    expect((await signUp({ company: { name: 'A', ...company } })).body.company).toMatchObject({ currency, time_zone });
  });

  test.each([
    [{ company: { name: 'A', country: 'CO' } }, '422 company.currency company.time_zone'],
    [{ company: { name: 'A', country: 'Kenya' } }, '422 company.country'],
    [
      { company: { name: ' ', currency: 'KSH', time_zone: 'Nairobi' } },
      '422 company.name company.currency company.time_zone',
    ],
    [{ farm: { name: 'B', lat: 91 } }, '422 farm.lat'],
    [{ email: 'nobody' }, '422 email'],
    [{ password: 'short' }, '422 password'],
    [{ password: 'é'.repeat(37) }, '422 password'],
  ])('Given %j, when it registers, then the answer is %s', async (more, expected) => {
    expect(await outcome(signUp(more))).toBe(expected);
  });

  test('Given one email in two letter cases, when both register at once, then one is a duplicate', async () => {
    const email = newEmail();
    const outcomes = await Promise.all([email, email.toUpperCase()].map((email) => outcome(signUp({ email }))));

    expect(outcomes.sort()).toEqual(['201', '409 duplicate']);
  });
});

describe('Signing in', () => {
  test('Given an unknown email and a wrong password, when each signs in, then the refusals are identical', async () => {
    const [unknown, wrong] = [await login(newEmail()), await login(admin.user.email, 'not the password')];

    expect([unknown.status, unknown.body.code]).toEqual([401, 'unauthenticated']);
    expect([wrong.status, wrong.text]).toEqual([401, unknown.text]);
    expect((await login(` ${admin.user.email.toUpperCase()}`)).body).toMatchObject({ role: 'admin', user: admin.user });
  });

  test('Given a password of 72 bytes, when more is typed after it, then it is wrong', async () => {
    const [email, password] = [newEmail(), 'p'.repeat(72)];
    await signUp({ email, password });

    expect(await outcome(login(email, `${password}!`))).toBe('401 unauthenticated');
  });

  test('Given ten wrong passwords, when the right one follows, then that account alone waits, until a reset', async () => {
    const { email } = (await admin.invite('scout')).user;
    expect(await times(10, () => login(email, 'a guess'))).toEqual(Array(10).fill('401 unauthenticated'));

    expect(await login(email)).toMatchObject({
      status: 429,
      body: { code: 'too_many', message: expect.stringContaining('10') },
    });
    expect(await outcome(login(admin.user.email))).toBe('200');
    await accept(email, (await admin.create('invites', { email })).code);
    expect(await outcome(login(email))).toBe('200');
  });

  test('Given a token that is altered, unsigned or nonsense, when it is used, then it is refused', async () => {
    const [, claims] = admin.token.split('.');
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;

    for (const token of [`${admin.token.slice(0, -6)}AAAAAA`, unsigned, 'nonsense'])
      expect(await outcome(clientOf(server.url, { token }).get('/farms'))).toBe('401 unauthenticated');
  });
});

describe('Invitations', () => {
  test('Given a code, when it is used by another email, twice at once and again, then it works once', async () => {
    const email = newEmail();
    const { status, body } = await admin.post('/invites', { email, role: 'grader' });
    expect([status, Object.keys(body)]).toEqual([201, ['code', 'expires_at']]);

    expect(await outcome(accept(newEmail(), body.code))).toBe('422 code');
    expect((await times(2, () => accept(email, ` ${body.code.toLowerCase()}`))).sort()).toEqual(['200', '422 code']);
    expect(await outcome(accept(email, body.code))).toBe('422 code');
    expect((await login(email)).body).toMatchObject({ role: 'grader', company: admin.company });
  });

  test('Given a member, when they are invited again, then it resets the password, keeps the role and ends tokens', async () => {
    const scout = await admin.invite('scout');
    const { email } = scout.user;
    const replaced = await admin.create('invites', { email });
    const { code } = await admin.create('invites', { email, role: 'admin' });
    expect(await outcome(scout.get('/farms'))).toBe('200');
    expect(await outcome(accept(email, replaced.code))).toBe('422 code');

    const { body } = await accept(email, code, 'another password');
    expect(body).toMatchObject({ role: 'scout', user: scout.user });
    expect(await outcome(clientOf(server.url, body).get('/farms'))).toBe('200');
    expect(await outcome(scout.get('/farms'))).toBe('401 unauthenticated');
    expect(await outcome(login(email))).toBe('401 unauthenticated');
  });

  test('Given an invited email that then registers its own company, when the code is used, then that account is untouched', async () => {
    const email = newEmail();
    const { code } = await admin.create('invites', { email, role: 'scout' });
    const { body: own } = await signUp({ email });

    expect(await outcome(accept(email, code, 'another password'))).toBe('409 duplicate');
    expect(await outcome(admin.post('/invites', { email, role: 'scout' }))).toBe('409 duplicate');
    expect((await login(email)).body.company).toEqual(own.company);
  });

  test('Given ten wrong codes, when the right one follows, then it waits', async () => {
    const email = newEmail();
    const { code } = await admin.create('invites', { email, role: 'scout' });
    await times(10, () => accept(email, 'WRONG'));

    expect(await outcome(accept(email, code))).toBe('429 too_many');
  });

  test('Given a new email without a role, when it is invited, then the role is asked for', async () => {
    expect(await outcome(admin.post('/invites', { email: newEmail() }))).toBe('422 role');
  });
});

describe('Users and the company', () => {
  test('Given a member, when the role changes and then they are removed, then each holds on the next call', async () => {
    const member = await admin.invite('scout');
    const { email } = member.user;
    await admin.update('users', member.user, { role: 'finance' });
    expect(await outcome(member.get('/expenses'))).toBe('200');
    expect(JSON.stringify(await admin.list('/users'))).not.toMatch(/\$2b\$|hash/);

    const { code } = await admin.create('invites', { email });
    await admin.remove('users', member.user);
    expect(await outcome(member.get('/farms'))).toBe('401 unauthenticated');
    expect(await outcome(login(email))).toBe('401 unauthenticated');
    expect(await outcome(accept(email, code))).toBe('422 code');
    expect((await admin.invite('store', email)).role).toBe('store');
    expect(await outcome(member.get('/farms'))).toBe('401 unauthenticated');
  });

  test('Given one admin, or two who step down at once, when the last would go, then it is refused', async () => {
    const first = await register(server.url);
    const stepDown = (client) => outcome(client.patch(`/users/${client.user.id}`, { role: 'scout' }));
    expect(await stepDown(first)).toBe('409 last_admin');
    expect(await outcome(first.delete(`/users/${first.user.id}`))).toBe('409 last_admin');

    const second = await first.invite('admin');
    expect((await Promise.all([first, second].map(stepDown))).sort()).toEqual(['200', '409 last_admin']);
  });

  test('Given a tablet, when the company is changed, then the change reaches it and the currency stays', async () => {
    const tablet = followerOf(await admin.invite('grader'));
    await tablet.pull();
    const changes = { name: 'Renamed', time_zone: 'Africa/Kigali', max_age_days: 2 };
    await admin.patch('/company', { ...changes, currency: 'USD' });

    await tablet.pull();
    expect(tablet.rows('company')).toMatchObject([{ ...changes, currency: 'KES' }]);
  });
});
