import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldsOf, isSame, monthStart, RESOURCES } from '../../valueobjects/index.js';
import { confirmDelete, toastSaved } from '../utils/feedback';
import { fromTyped, readForm, toTyped } from '../utils/formValues';
import { useGoBack } from '../utils/navigation';
import { useCan } from './useCan';
import { useNames } from './useNames';
import { useRecordState } from './useRecord';
import { useSession } from './useSession';
import { useToday } from './useToday';
import { useTypedForm } from './useTypedForm';
import { useWrites } from './useWrites';

function fieldsFor(resource, verb, only) {
  const all = fieldsOf(RESOURCES[resource], verb);
  // `archived` has its own button.
  const names =
    only ?? Object.keys(all).filter((name) => name !== 'archived' && !(verb === 'update' && all[name].fixed));
  return Object.fromEntries(names.map((name) => [name, all[name]]));
}

function changesTo(record, fields, input) {
  const before = readForm(fields, toTyped(fields, record)).input ?? record;
  return Object.fromEntries(Object.entries(input).filter(([name, value]) => !isSame(value, before[name])));
}

/** What an empty field starts as: today, this month, its fixed default, or the company's only farm. */
function suggestion(field, today, farms) {
  if (field.kind === 'month') return monthStart(today);
  if (field.resource === 'farms') return farms.length === 1 ? farms[0].value : undefined;
  if (typeof field.fallback !== 'function') return field.fallback;
  return field.kind === 'date' ? today : undefined;
}

/**
 * The form that adds a record, edits one, or runs one of its actions, through the queue.
 * @param {string} resource
 * @param {object} [options]
 * @param {string} [options.id] left out, or `new`, to add
 * @param {string} [options.action] such as `ship`
 * @param {object} [options.initial] starting values; in an edit they lie over the record's, and count as changes
 * @param {string[]} [options.only] the fields to use, in this order
 * @param {Record<string, object>} [options.fields] descriptors to add or to use instead
 * @param {(input: object) => object} [options.prepare] turns the checked input into what is sent
 * @param {(input: object) => Promise<object>} [options.send] sends it some other way, such as in place of a refused write
 * @param {(result: { record: object }) => void} [options.onSaved] goes back unless given; so does `onRemoved`
 * @param {boolean} [options.locked] read-only whatever the role
 */
export function useRecordForm(resource, options = {}) {
  const { action, initial, only, prepare = (input) => input, locked } = options;
  const id = options.id === 'new' ? undefined : options.id;
  const verb = action ?? (id ? 'update' : 'create');
  const { t } = useTranslation();
  const { company } = useSession();
  const today = useToday();
  const names = useNames();
  const writes = useWrites();
  const can = useCan();
  const goBack = useGoBack();
  const { record, loading } = useRecordState(resource, id);
  const { onSaved = goBack, onRemoved = goBack } = options;
  const fields = { ...fieldsFor(resource, verb, only), ...options.fields };

  // An edit is measured against the record as it was when typing began, so that it undoes nobody else's change.
  const seen = useRef(record);

  async function send(given) {
    const input = prepare(verb === 'update' && seen.current ? changesTo(seen.current, fields, given) : given);
    if (options.send) return options.send(input);
    if (verb === 'create') return writes.create(resource, input);
    const write = { seenAt: seen.current?.updated_at };
    if (action) return writes.act(resource, id, action, input, write);
    return Object.keys(input).length ? writes.update(resource, id, input, write) : { record };
  }

  const finish = (text, leave) => (result) => {
    toastSaved(result, text);
    leave(result);
  };
  const forbidden = !can(resource, verb);
  const form = useTypedForm({
    fields,
    initial: verb === 'update' ? { ...record, ...initial } : initial,
    suggest: (field) => suggestion(field, today, names.optionsOf('farms')),
    send,
    onSaved: finish(t('Saved.'), onSaved),
  });
  useEffect(() => {
    if (!form.dirty || !seen.current) seen.current = record;
  });

  async function remove(wording) {
    if (!(await confirmDelete(wording))) return;
    await form.attempt(() => writes.remove(resource, id), finish(t('Deleted.'), onRemoved));
  }

  /** Saves what was typed along with it, since the form closes. */
  const toggleArchived = () =>
    form.submitWith(
      (given) => writes.update(resource, id, { ...changesTo(seen.current, fields, given), archived: !record.archived }),
      finish(record.archived ? t('Restored.') : t('Archived.'), onSaved),
    );

  /** Starts afresh for the next one, since a new farm has a hundred blocks to enter. */
  const submitAndAdd = async () => form.isSaved() || form.submitWith(send, finish(t('Saved.'), form.clear));

  // When the record was last changed as of the start of typing; `seen` itself cannot be read while rendering.
  const [seenAt, setSeenAt] = useState(record?.updated_at);
  if (!form.dirty && seenAt !== record?.updated_at) setSeenAt(record?.updated_at);

  const editing = verb === 'update' && record && !forbidden && !locked;
  return {
    ...form,
    ...names,
    record,
    loading,
    today,
    timeZone: company.time_zone,
    isNew: verb === 'create',
    missing: Boolean(id) && !record && !options.send,
    submitAndAdd,
    overtaken: Boolean(editing) && form.dirty && !form.saving && seenAt !== record.updated_at,
    forbidden,
    readOnly: forbidden || Boolean(locked),
    fallbackOf: ({ fallback }, typed) =>
      typeof fallback === 'function' ? fallback({ company, get: names.find }, fromTyped(fields, typed)) : undefined,
    remove: editing && can(resource, 'delete') ? remove : undefined,
    toggleArchived: editing && RESOURCES[resource].fields.archived ? toggleArchived : undefined,
  };
}
