import { z } from 'zod';
import * as f from '../core/fields.js';
import { invalid } from '../core/refusal.js';
import { defineResource, ROLES } from '../core/resource.js';
import { COUNTRIES, DEFAULT_COUNTRY } from '../east-africa.js';
import { farms } from './setup.vo.js';

export const DEFAULT_MAX_AGE_DAYS = 4;

/** A tablet has exactly one. Its currency cannot change, since every stored amount is in it. */
export const company = defineResource('company', {
  verbs: ['update'],
  fields: { name: f.text(), time_zone: f.timeZone(), max_age_days: f.whole(0, 365) },
});

export const users = defineResource('users', {
  readers: [],
  verbs: ['update', 'delete'],
  fields: { role: f.choice(ROLES) },
});

const anyPassword = { kind: 'password', schema: z.string('Fill this in.').min(1, 'Fill this in.').normalize() };

/** bcrypt ignores everything past 72 bytes, so a longer password would be weaker than it looks. */
export const fitsPasswordHash = (password) => new TextEncoder().encode(password).length <= 72;

const newPassword = {
  kind: 'password',
  schema: anyPassword.schema
    .min(8, 'Use at least 8 characters.')
    .refine(fitsPasswordHash, 'This is too long: a password holds at most 72 bytes.'),
};

const country = {
  kind: 'text',
  schema: f
    .text()
    .schema.toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Enter a two-letter country code, such as KE.'),
};

/** Read aloud or copied from a message, so case, spaces and dashes do not count. */
const inviteCode = {
  kind: 'text',
  schema: f.text().schema.transform((code) => code.toUpperCase().replace(/[\s-]/g, '')),
};

const form = (fields) => ({ fields, schema: f.schemaOf(fields) });

export const registration = form({
  email: f.email(),
  password: newPassword,
  company: f.group({
    name: f.text(),
    country: f.optional(country, DEFAULT_COUNTRY),
    currency: f.optional(f.currency()),
    time_zone: f.optional(f.timeZone()),
  }),
  farm: f.group(farms.fields),
});
export const credentials = form({ email: f.email(), password: anyPassword });
export const invitation = form({ email: f.email(), role: f.optional(f.choice(ROLES)) });
export const acceptance = form({ email: f.email(), code: inviteCode, password: newPassword });

/** Fills in a new company's currency and time zone from its country. */
export function withCountryDefaults(given) {
  const filled = { ...given };
  const missing = {};
  for (const name of ['currency', 'time_zone']) {
    filled[name] ??= COUNTRIES[given.country]?.[name];
    if (!filled[name]) missing[`company.${name}`] = 'Fill this in: there is no default for your country.';
  }
  if (Object.keys(missing).length) throw invalid(missing);
  return filled;
}
