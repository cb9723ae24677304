import { randomUUID } from 'node:crypto';
import { dayIn } from '../../valueobjects/index.js';

export const PASSWORD = 'long enough password';
export const newEmail = (role) => `${role}-${randomUUID().slice(0, 8)}@example.com`;

/** The API as one user. A refusal throws, since a test's set-up is not what it tests. */
function client(url, token) {
  async function call(method, path, body) {
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return response.json();
  }
  return {
    call,
    get: (path) => call('GET', path),
    list: async (resource) => (await call('GET', `/${resource}?limit=1000`)).data,
    create: (resource, body) => call('POST', `/${resource}`, body),
    update: (resource, id, body) => call('PATCH', `/${resource}/${id}`, body),
    act: (resource, id, action, body = {}) => call('POST', `/${resource}/${id}/${action}`, body),
  };
}

const account = (url, { token, user, role, company }) => ({
  ...client(url, token),
  email: user.email,
  password: PASSWORD,
  role,
  company,
});

/** Registers a company, and gives its admin's account with the company's `farm`, `grades`, `reasons` and `today`. */
export async function registerCompany(url, company = {}) {
  const visitor = client(url);
  const body = {
    email: newEmail('admin'),
    password: PASSWORD,
    company: { name: 'Test Roses', ...company },
    farm: { name: 'Lake farm' },
  };
  const admin = account(url, await visitor.call('POST', '/auth/register', body));
  const [[farm], grades, reasons] = await Promise.all(['farms', 'grades', 'reject-reasons'].map(admin.list));
  const byLabel = (records) => Object.fromEntries(records.map((record) => [record.label, record]));

  async function invite(role) {
    const email = newEmail(role);
    const { code } = await admin.call('POST', '/invites', { email, role });
    return account(url, await visitor.call('POST', '/auth/accept', { email, code, password: PASSWORD }));
  }
  const today = dayIn(admin.company.time_zone, Date.now());
  return { ...admin, farm, grades: byLabel(grades), reasons: byLabel(reasons), today, invite };
}
