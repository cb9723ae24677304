// A form holds what was typed; the API takes clean values. These go from one to the other, by the shared descriptors.
import { fields as f, formatNumber, parseTypedNumber } from '../../valueobjects/index.js';

const mapFields = (fields, convert) =>
  Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, convert(field, name)]));

export const isNumber = ({ kind }) => kind === 'whole' || kind === 'decimal';
export const isGroup = ({ kind, fields }) => kind === 'other' && Boolean(fields);

/**
 * The form values that show `record`, which may be partial.
 * @param {(field: object) => unknown} [suggest] a starting value for a field that the record leaves out
 */
export function toTyped(fields, record, suggest) {
  return mapFields(fields, (field, name) => {
    const value = record?.[name] === undefined ? suggest?.(field) : record[name];
    if (field.kind === 'lines') return (value ?? [{}]).map((line) => toTyped(field.fields, line, suggest));
    if (isGroup(field)) return toTyped(field.fields, value, suggest);
    if (field.kind === 'refs') return value ?? [];
    if (field.kind === 'flag') return value ?? false;
    return isNumber(field) && typeof value === 'number' ? formatNumber(value) : (value ?? '');
  });
}

/** What the typed values say so far. A blank is null; so is a number that cannot be read, with why in `errors`. */
export function fromTyped(fields, typed, errors = {}, prefix = '') {
  return mapFields(fields, (field, name) => {
    const value = typed?.[name] ?? '';
    const path = prefix + name;
    if (field.kind === 'lines') {
      return (value || []).map((line, index) => fromTyped(field.fields, line, errors, `${path}.${index}.`));
    }
    if (isGroup(field)) return fromTyped(field.fields, value, errors, `${path}.`);
    if (!isNumber(field)) return value === '' ? null : value;
    const read = parseTypedNumber(value, { whole: field.kind === 'whole' });
    if (read.error) errors[path] = read.error;
    return read.value ?? null;
  });
}

/** A value as its field takes it, or undefined while it is not yet a valid one. */
export const cleanValue = (field, value) => field.schema.safeParse(value).data;

/** @returns {{ input?: object, errors: Record<string, string> }} the clean input, or a message for each bad path */
export function readForm(fields, typed) {
  const errors = {};
  const { data, error } = f.schemaOf(fields).safeParse(fromTyped(fields, typed, errors));
  for (const { path, message } of error?.issues ?? []) errors[path.join('.')] ??= message;
  return Object.keys(errors).length ? { errors } : { input: data, errors };
}

/** react-hook-form's nested errors as `[path, message]` pairs. */
export function listErrors(errors, path = []) {
  if (typeof errors?.message === 'string') return [[path.filter((part) => part !== 'root').join('.'), errors.message]];
  return Object.entries(errors ?? {}).flatMap(([key, inner]) => listErrors(inner, [...path, key]));
}
