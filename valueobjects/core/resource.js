import { plusDays } from './calendar.js';
import { changesSchemaOf, schemaOf } from './fields.js';

export const ROLES = ['admin', 'production', 'scout', 'spray', 'grader', 'store', 'sales', 'finance'];

/** The `keptUntil` of what is unfinished or always needed. */
export const FOR_EVER = '9999-12-31';
/** The `keptUntil` of a finished record: tablets hold today and the two days before it. */
export const forThreeDays = (day) => plusDays(day, 2);

/**
 * @typedef {object} WriteContext What a rule may know about the write in hand.
 * @property {string} at when the user made it
 * @property {string} day the company's date at `at`
 * @property {string} today the company's date now
 * @property {object} company
 * @property {{ id: string, role: string }} user
 * @property {(resource: string, id: string) => object | undefined} get a record that this one refers to. The server
 *   always has it; a tablet lacks what is outside its working set, and leaves that check to the server.
 */

/**
 * @typedef {object} Action
 * @property {string[]} [from] the statuses in which it works
 * @property {string} [to] the status after it
 * @property {string} [refusal] what to say in any other status
 * @property {string[]} [roles] who may do it besides the admin; the resource's writers unless given
 * @property {boolean} [newerWins] refused as stale when the record has changed since the user made it
 * @property {Record<string, import('./fields.js').Field>} [fields]
 * @property {(record: object, input: object, context: WriteContext) => object} [apply] the fields that it changes
 */

/**
 * Describes one kind of record for both sides.
 * @param {string} name its path in the API
 * @param {object} rules
 * @param {Record<string, import('./fields.js').Field>} rules.fields what users give
 * @param {string[]} [rules.writers] who may write it besides the admin
 * @param {string[]} [rules.readers] who may read it besides the admin; everyone unless given
 * @param {('create'|'update'|'delete')[]} [rules.verbs] all three unless given
 * @param {string} [rules.date] the field that `from` and `to` filter on
 * @param {boolean} [rules.notice] a stock or order record, whose conflicts are shown to the user
 * @param {{ field: string, keyOf: (record: object) => string, message: string }} [rules.unique]
 * @param {(input: object) => string} [rules.idOf] derives a new record's id
 * @param {(input: object, context: WriteContext) => object} [rules.start] the server's own fields of a new record
 * @param {(before: object, after: object | null, context: WriteContext) => void} [rules.guard] refuses an edit or delete
 * @param {(record: object, before: object | null, context: WriteContext) => object | void} [rules.settle] checks a new
 *   or edited record, and gives the fields that follow from it
 * @param {Record<string, Action>} [rules.actions]
 * @param {(record: object) => string} [rules.keptUntil] its last day in the working set; for ever unless given
 * @param {{ resource: string, key: string }} [rules.keptWith] in the working set as long as this parent is
 */
export function defineResource(name, { fields, writers = [], actions = {}, ...rules }) {
  return {
    name,
    fields,
    writers,
    readers: ROLES,
    verbs: ['create', 'update', 'delete'],
    synced: true,
    ...rules,
    createSchema: schemaOf(fields),
    updateSchema: changesSchemaOf(fields),
    actions: Object.fromEntries(
      Object.entries(actions).map(([action, { fields = {}, roles = writers, ...rest }]) => [
        action,
        { ...rest, fields, roles, schema: schemaOf(fields) },
      ]),
    ),
  };
}
