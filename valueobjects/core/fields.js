import { z } from 'zod';
import { isTimeZone, monthStart } from './calendar.js';
import { formatNumber, hasAtMostDecimals, isCurrency, MAX_AMOUNT } from './numbers.js';
import { invalid } from './refusal.js';

// The web app's content security policy forbids the code that zod would otherwise generate.
z.config({ jitless: true });

/**
 * @typedef {object} Field One input of a record, described once for the API, the forms and the queue.
 * @property {'text'|'email'|'password'|'whole'|'decimal'|'date'|'month'|'instant'|'flag'|'choice'|'currency'|'ref'|'refs'|'lines'|'id'|'other'} kind
 * @property {import('zod').ZodType} schema checks one JSON value and gives its clean form
 * @property {boolean} [optional] may be left out of a new record, which then takes `fallback`
 * @property {unknown} [fallback] a value, or a function of the write's context
 * @property {boolean} [fixed] given on create, and ignored in an edit
 * @property {boolean} [fact] a date or instant that cannot lie after today
 * @property {string} [resource] what a `ref` or `refs` points to
 * @property {string[]} [options] the values of a `choice`
 * @property {Record<string, Field>} [fields] the fields of each of the `lines`
 */

const REQUIRED = 'Fill this in.';
const orRequired = (message) => (issue) => (issue.input === undefined || issue.input === null ? REQUIRED : message);

// Control characters and half a surrogate pair cannot be stored alike on every database.
const UNPRINTABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

export const text = (max = 100) => ({
  kind: 'text',
  max,
  schema: z
    .string({ error: orRequired('Enter text.') })
    .trim()
    .normalize()
    .min(1, REQUIRED)
    .max(max, `Use at most ${formatNumber(max)} characters.`)
    .refine((value) => !UNPRINTABLE.test(value), 'Remove the invisible control characters.'),
});

export const email = () => ({
  kind: 'email',
  schema: text(200).schema.toLowerCase().pipe(z.email('Enter an email address, such as name@example.com.')),
});

function number(kind, decimals, min, max) {
  const range = `Enter a number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  const places = decimals ? `Use at most ${decimals} decimals.` : 'Enter a whole number.';
  const schema = z
    .number({ error: orRequired('This is not a number.') })
    .min(min, range)
    .max(max, range)
    .refine((value) => Number.isInteger(value) || hasAtMostDecimals(value, decimals), places);
  return { kind, decimals, min, max, schema };
}

export const MAX_STEMS = 10_000_000;
export const MAX_QUANTITY = 1_000_000_000;

export const whole = (min, max) => number('whole', 0, min, max);
export const decimal = (decimals, min, max) => number('decimal', decimals, min, max);
export const stems = () => whole(1, MAX_STEMS);
export const quantity = (min = 0) => decimal(3, min, MAX_QUANTITY);
export const price = () => decimal(4, 0, MAX_QUANTITY);
/** The record's own rule checks the decimals against its currency. */
export const money = () => decimal(3, 0, MAX_AMOUNT);

export const nonZero = (field) => ({ ...field, schema: field.schema.refine(Boolean, 'This cannot be 0.') });

const inOurTime = (moment) => moment >= '1970' && moment < '2200';
const YEAR_RANGE = 'Check the year: it must be from 1970 to 2199.';

export const date = () => ({
  kind: 'date',
  schema: z.iso.date({ error: orRequired('Enter a real date, as YYYY-MM-DD.') }).refine(inOurTime, YEAR_RANGE),
});

/** Stored as the month's first day. `2027-03` and any day of it are taken. */
export const month = () => ({
  kind: 'month',
  schema: z.preprocess(
    (value) => (typeof value === 'string' && value.length === 7 ? `${value}-01` : value),
    date().schema.transform(monthStart),
  ),
});

export const instant = () => ({
  kind: 'instant',
  schema: z.iso
    .datetime({ offset: true, error: orRequired('Enter a date and time, as 2027-01-06T07:30:00Z.') })
    .transform((value) => new Date(value).toISOString())
    .refine((value) => value >= '1970', YEAR_RANGE),
});

export const flag = () => ({ kind: 'flag', schema: z.boolean({ error: orRequired('Choose yes or no.') }) });

const NOT_A_CHOICE = 'Choose one from the list.';

export const choice = (options) => ({
  kind: 'choice',
  options,
  schema: z.enum(options, { error: orRequired(NOT_A_CHOICE) }),
});

export const currency = () => ({
  kind: 'currency',
  schema: text().schema.toUpperCase().refine(isCurrency, 'Enter a three-letter currency code, such as KES or EUR.'),
});

export const timeZone = () => ({
  kind: 'text',
  schema: text().schema.refine(isTimeZone, 'Enter a time zone, such as Africa/Nairobi.'),
});

export const id = () => ({ kind: 'id', schema: z.uuid({ error: orRequired('This must be a UUID.') }).toLowerCase() });

export const ref = (resource) => ({
  kind: 'ref',
  resource,
  schema: z.uuid({ error: orRequired(NOT_A_CHOICE) }).toLowerCase(),
});

/** The length is checked first, so that a list past its limit is refused without reading its members. */
const list = (member, max, empty) =>
  z
    .array(z.unknown(), { error: empty })
    .min(1, empty)
    .max(max, `Use at most ${formatNumber(max)} lines.`)
    .pipe(z.array(member));

export const refs = (resource) => ({
  kind: 'refs',
  resource,
  schema: list(ref(resource).schema, 1000, 'Choose at least one.').transform((ids) => [...new Set(ids)]),
});

export const lines = (fields, max = 200) => ({
  kind: 'lines',
  fields,
  schema: list(schemaOf(fields), max, 'Add at least one line.'),
});

export const group = (fields) => ({ kind: 'other', fields, schema: schemaOf(fields) });

const blankAsNull = (value) => (typeof value === 'string' && !value.trim() ? null : value);

/** Without a fallback the field can be empty, and is then null. */
export const optional = (field, fallback = null) => ({
  ...field,
  optional: true,
  fallback,
  schema: fallback === null ? z.preprocess(blankAsNull, field.schema.nullable()) : field.schema,
});

export const fixed = (field) => ({ ...field, fixed: true });

/** When a thing happened. Left out, it is when the user made the write, not when the write arrived. */
export const factDate = () => ({ ...optional(date(), ({ day }) => day), fact: true });
export const factInstant = () => ({ ...optional(instant(), ({ at }) => at), fact: true });

const objectOf = (entries) => z.object(Object.fromEntries(entries), { error: orRequired('This must be an object.') });

/** The schema of a whole input. Unknown keys, and so all fields that the server owns, are dropped. */
export function schemaOf(fields) {
  return objectOf(
    Object.entries(fields).map(([name, { schema, optional, fallback }]) => {
      if (!optional) return [name, schema];
      // A fallback that depends on the write is filled in later, by `withFallbacks`.
      const empty = typeof fallback === 'function' ? null : fallback;
      return [name, schema.nullish().transform((value) => value ?? empty)];
    }),
  );
}

/** The schema of an edit: what is left out stays as it is, so no fallback applies. */
export const changesSchemaOf = (fields) =>
  objectOf(
    Object.entries(fields)
      .filter(([, field]) => !field.fixed)
      .map(([name, field]) => [name, field.schema.optional()]),
  );

export function withFallbacks(fields, input, context) {
  const filled = { ...input };
  for (const [name, { fallback }] of Object.entries(fields)) {
    if (typeof fallback === 'function') filled[name] ??= fallback(context, input);
  }
  return filled;
}

/** Parses, or throws the `invalid` refusal with the first message of each field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = {};
  for (const { path, message } of result.error.issues) fields[path.join('.') || 'body'] ??= message;
  throw invalid(fields);
}

/** Every record that some values point to, with the path of the field that does so. */
export function referencesIn(fields, values, prefix = '') {
  return Object.entries(fields).flatMap(([name, { kind, resource, fields: lineFields }]) => {
    const value = values[name];
    const path = prefix + name;
    if (!value) return [];
    if (kind === 'ref') return { path, resource, id: value };
    if (kind === 'refs') return value.map((id, index) => ({ path: `${path}.${index}`, resource, id }));
    if (kind === 'lines') return value.flatMap((line, index) => referencesIn(lineFields, line, `${path}.${index}.`));
    return [];
  });
}

/** Refuses the second of two lines that have the same `key`. */
export function requireDistinctLines(lines, key) {
  const seen = new Set();
  lines.forEach((line, index) => {
    if (seen.has(line[key])) throw invalid({ [`lines.${index}.${key}`]: 'This is already on an earlier line.' });
    seen.add(line[key]);
  });
}
