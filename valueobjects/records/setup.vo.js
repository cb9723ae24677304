import { nameKey } from '../core/collections.js';
import * as f from '../core/fields.js';
import { invalid } from '../core/refusal.js';
import { defineResource } from '../core/resource.js';

/** A list whose entries have unique names and can be archived, which only hides them from pickers. */
export function defineNamedList(name, { fields, title = 'name', within, ...rules }) {
  return defineResource(name, {
    ...rules,
    title,
    fields: { ...fields, archived: f.optional(f.flag(), false) },
    unique: {
      field: title,
      keyOf: (record) => (within ? `${record[within]}/` : '') + nameKey(record[title]),
      message: 'This name is already taken, perhaps by an archived entry.',
    },
  });
}

const degrees = (limit) => ({ ...f.decimal(6, -limit, limit), schema: f.decimal(20, -limit, limit).schema });

export const farms = defineNamedList('farms', {
  fields: { name: f.text(), lat: f.optional(degrees(90)), lon: f.optional(degrees(180)) },
});

export const blocks = defineNamedList('blocks', {
  within: 'farm_id',
  fields: { farm_id: f.ref('farms'), name: f.text(), area_m2: f.optional(f.quantity()) },
});

export const varieties = defineNamedList('varieties', {
  fields: { name: f.text(), colour: f.optional(f.text()), breeder: f.optional(f.text()) },
});

/** Both ends of a band are inclusive, and a band without `max_cm` has no upper end. */
export const grades = defineNamedList('grades', {
  title: 'label',
  fields: { label: f.text(), min_cm: f.whole(0, 1000), max_cm: f.optional(f.whole(0, 1000)) },
  settle({ min_cm, max_cm }) {
    if (max_cm !== null && max_cm < min_cm) throw invalid({ max_cm: 'This cannot be less than the shortest length.' });
  },
});

export function requireOwnBand(grade, allGrades) {
  const overlaps = (other) =>
    other.id !== grade.id &&
    !other.archived &&
    other.min_cm <= (grade.max_cm ?? Infinity) &&
    grade.min_cm <= (other.max_cm ?? Infinity);
  if (!grade.archived && allGrades.some(overlaps)) {
    throw invalid({ min_cm: 'These lengths overlap another grade. Narrow that grade first.' });
  }
}

export const rejectReasons = defineNamedList('reject-reasons', { title: 'label', fields: { label: f.text() } });
