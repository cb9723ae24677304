/** An answer in a word or two: `200`, `200 phi` with warnings, `409 stale`, or `422 lines.0.stems` with its fields. */
export function summary(status, body) {
  if (status === 422) return `422 ${Object.keys(body.fields).join(' ')}`;
  if (status >= 400) return `${status} ${body.code}`;
  return [status, ...(body.warnings ?? []).map(({ code }) => code)].join(' ');
}

export async function outcome(request) {
  const { status, body } = await request;
  return summary(status, body);
}

export const outcomesOf = ({ results }) => results.map((result) => summary(result.status, result.error ?? result));

export const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

export const idsOf = (records = []) => records.map(({ id }) => id).sort();
