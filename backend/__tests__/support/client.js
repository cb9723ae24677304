import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { dayIn, plusDays } from '../../../valueobjects/index.js';

export const PASSWORD = 'a long password';

export const today = () => dayIn('Africa/Nairobi', Date.now());
export const daysAgo = (days) => plusDays(today(), -days);
export const newEmail = (role = 'admin') => `${role}-${randomUUID()}@example.com`;

/** Calls the API as one user. `get`, `post`, `patch` and `delete` give the response; the rest throw on a refusal. */
export function clientOf(url, signIn = {}) {
  const send = (method) => (path, body) => {
    const request = supertest(url)[method](`/api${path}`);
    if (signIn.token) request.auth(signIn.token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  const accepted = async (request) => {
    const { status, body } = await request;
    if (status >= 300) throw new Error(`${request.method} ${request.url} gave ${status} ${JSON.stringify(body)}`);
    return body;
  };
  const client = {
    ...signIn,
    url,
    get: send('get'),
    post: send('post'),
    patch: send('patch'),
    delete: send('delete'),
    read: (path) => accepted(client.get(path)),
    list: async (path) => (await client.read(path)).data,
    create: (name, body) => accepted(client.post(`/${name}`, body)),
    update: (name, { id }, body) => accepted(client.patch(`/${name}/${id}`, body)),
    remove: (name, { id }, body) => accepted(client.delete(`/${name}/${id}`, body)),
    act: (name, { id }, action, body) => accepted(client.post(`/${name}/${id}/${action}`, body)),
    sync: (body) => accepted(client.post('/sync', body)),
    report: (name, from, to = from) => client.read(`/reports/${name}?from=${from}&to=${to}`),
    /** A new member of this admin's company. */
    async invite(role, email = newEmail(role)) {
      const { code } = await client.create('invites', { email, role });
      return clientOf(url, await client.create('auth/accept', { email, code, password: PASSWORD }));
    },
  };
  return client;
}

/** The admin of a new company. */
export async function register(url, company = {}) {
  const body = {
    email: newEmail(),
    password: PASSWORD,
    company: { name: 'Test Roses', ...company },
    farm: { name: 'Lakeside' },
  };
  return clientOf(url, await clientOf(url).create('auth/register', body));
}
