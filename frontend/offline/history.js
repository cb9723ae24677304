import { compareText, RESOURCES } from '../../valueobjects/index.js';

const PAGE = 50;

/** Whether a row passes the filters of a list call: `from`, `to`, `invoiced`, statuses, and equal fields. */
export function matches(resource, filters, row) {
  const date = row[RESOURCES[resource].date];
  return Object.entries(filters).every(([name, value]) => {
    if (value === undefined || value === null) return true;
    if (name === 'from') return date >= value;
    if (name === 'status') return value.split(',').includes(row.status);
    if (name === 'invoiced') return Boolean(row.invoice_id) === value;
    return name === 'to' ? date <= value : row[name] === value;
  });
}

export function newestFirst(resource) {
  const field = RESOURCES[resource].date ?? 'updated_at';
  return (a, b) => compareText(b[field], a[field]) || compareText(b.id, a.id);
}

/** Fetches a page of a list, newest first, and keeps its rows where `view.get` finds them. */
export async function fetchPage({ store, api }, resource, filters, after, limit = PAGE) {
  const { data, next } = await api.list(resource, { ...filters, order: 'newest', limit, after });
  store.remember(resource, data);
  return { ids: data.map(({ id }) => id), next };
}

export async function fetchRecord({ store, api }, resource, id) {
  store.remember(resource, [await api.get(`/${resource}/${id}`)]);
}
