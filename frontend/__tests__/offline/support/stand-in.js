import { randomUUID } from 'node:crypto';
import { notFound, Refusal } from '../../../../valueobjects/index.js';
import { unreachable } from '../../../proxies/http.js';

export const COMPANY = {
  id: '0193a000-0000-7000-8000-000000000001',
  name: 'Test Roses',
  country: 'KE',
  currency: 'KES',
  time_zone: 'Africa/Nairobi',
};

/**
 * An in-memory stand-in for the API module. It stores whatever it is given and knows no business rule, so tests of
 * those use the real server.
 *
 * `mode` is the switch: `online`; `offline`; `timeout`, where a write is stored and its answer is lost; or `conflict`,
 * where every write gets 409. `weatherReading` is the fixed record, or null to make `weather` throw.
 */
export function createStandIn({ now = Date.now } = {}) {
  const log = [['company', COMPANY]];
  const applied = new Set();
  const userIds = new Map();
  const find = (resource, id) => log.findLast(([name, row]) => name === resource && row.id === id)?.[1];

  function store(resource, id, isNew, { write_id, seen_at, ...fields }) {
    const current = find(resource, id);
    if (applied.has(write_id) || (isNew && current)) return { status: 200, record: current };
    if (standIn.mode === 'conflict') throw new Refusal('stale', 'Changed by someone else.', { current, notice: true });
    if (!isNew && !current) throw notFound();
    if (write_id) applied.add(write_id);
    log.push([resource, { ...current, ...fields, id }]);
    return { status: isNew ? 201 : 200, record: find(resource, id) };
  }

  function resultOf({ write_id, method, path, body }) {
    const [, resource, id] = path.split('/');
    const fields = { ...body, write_id, ...(method === 'DELETE' && { deleted: true }) };
    try {
      return { write_id, status: store(resource, id ?? body.id, !id, fields).status };
    } catch (refusal) {
      return { write_id, status: refusal.status, error: refusal.toJSON() };
    }
  }

  const call =
    (work) =>
    async (...args) => {
      if (standIn.mode === 'offline') throw unreachable();
      const answer = JSON.parse(JSON.stringify(work(...args)));
      if (standIn.mode === 'timeout') throw unreachable({ timedOut: true });
      return answer;
    };

  const standIn = {
    mode: 'online',
    weatherReading: { wind_ms: 3.2, rain: false, at: '2024-05-02T07:30:00Z' },

    login: call(({ email }) => {
      if (!userIds.has(email)) userIds.set(email, randomUUID());
      return { token: randomUUID(), role: 'admin', user: { id: userIds.get(email), email }, company: COMPANY };
    }),
    list: call((resource) => {
      const rows = new Map(log.filter(([name]) => name === resource).map(([, row]) => [row.id, row]));
      return { data: [...rows.values()].filter(({ deleted }) => !deleted), next: null };
    }),
    create: call((resource, body) => store(resource, body.id ?? randomUUID(), true, body).record),
    update: call((resource, id, changes) => store(resource, id, false, changes).record),
    weather: call(() => {
      if (!standIn.weatherReading) throw new Refusal('unavailable', 'There is no fresh reading.');
      return standIn.weatherReading;
    }),
    sync: call(({ cursor, limit, writes }) => {
      const results = writes.map(resultOf);
      const end = Math.min(log.length, Number(cursor) + limit);
      const changes = {};
      for (const [resource, row] of log.slice(Number(cursor), end)) (changes[resource] ??= []).push(row);
      const server_time = new Date(now()).toISOString();
      return { results, changes, cursor: String(end), more: end < log.length, reset: false, server_time };
    }),
  };
  return standIn;
}
