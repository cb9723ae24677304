import { toNestErrors } from '@hookform/resolvers';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { formatNumber } from '../../valueobjects/index.js';
import { fromTyped, readForm, toTyped } from '../utils/formValues';
import { useKeptTyping } from './useKeptTyping';

function resolver(typed, fields, options) {
  const { input, errors } = readForm(fields, typed);
  if (input) return { values: input, errors: {} };
  const flat = Object.entries(errors).map(([path, message]) => [path, { type: 'invalid', message }]);
  return { values: {}, errors: toNestErrors(Object.fromEntries(flat), options) };
}

/**
 * A form over some field descriptors, for `FormScreen`, `FormDialog` or `FormFields`.
 * @param {object} options
 * @param {Record<string, object>} options.fields
 * @param {object} [options.initial] clean values to start from. The form follows them until something is typed.
 * @param {(input: object) => Promise<unknown>} options.send takes the clean input; what it throws is shown in the form
 * @param {(result: unknown) => void} [options.onSaved]
 */
export function useTypedForm({ fields, initial, suggest, send, onSaved, ...rest }) {
  const start = JSON.stringify(toTyped(fields, initial, suggest));
  const form = useForm({ resolver, context: fields, defaultValues: JSON.parse(start) });
  const { isDirty, isSubmitting } = form.formState;
  const [refusal, setRefusal] = useState(null);
  const shownStart = useRef(start);
  const sending = useRef(false);
  const saved = useRef(false);

  useEffect(() => {
    if (isDirty) saved.current = false;
  }, [isDirty]);

  useEffect(() => {
    if (isDirty || shownStart.current === start) return;
    shownStart.current = start;
    form.reset(JSON.parse(start));
  }, [form, isDirty, start]);

  useKeptTyping({
    name: start,
    // What is being sent is in the queue already.
    unsaved: () => (isDirty && !sending.current && !saved.current ? form.getValues() : null),
    restore: (typed) => form.reset(typed, { keepDefaultValues: true }),
  });

  /** Runs a write, and shows its refusal in the form. `then` runs only if it was taken. */
  async function attempt(write, then) {
    if (sending.current) return;
    sending.current = true;
    setRefusal(null);
    let result;
    try {
      result = await write();
    } catch (error) {
      const onFields = Object.entries(error.fields ?? {}).filter(([path]) => path.split('.')[0] in fields);
      // The focus brings the first of them into sight, however long the form.
      onFields.forEach(([path, message], index) =>
        form.setError(path, { type: 'refused', message }, { shouldFocus: index === 0 }),
      );
      if (onFields.length === 0) setRefusal(error);
      return;
    } finally {
      sending.current = false;
    }
    saved.current = true;
    form.reset(form.getValues());
    then?.(result);
  }

  const submitWith = (write, then) => form.handleSubmit((input) => attempt(() => write(input), then))();

  return {
    ...rest,
    fields,
    suggest,
    refusal,
    attempt,
    control: form.control,
    dirty: isDirty,
    saving: isSubmitting,
    isSaved: () => saved.current,
    submitWith,
    /** A screen stays tappable while it slides away, so what was saved is not sent again until it is changed. */
    submit: async () => saved.current || submitWith(send, onSaved),
    /** What is typed now, as values. */
    read: () => fromTyped(fields, form.getValues()),
    /** Sets one field, such as `lines.0.stems`, as if it had been typed. */
    set: (path, value) =>
      form.setValue(path, typeof value === 'number' ? formatNumber(value) : (value ?? ''), {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      }),
    /** Replaces several top-level fields, such as all `lines`, as if they had been typed. */
    fill(values) {
      const given = Object.fromEntries(Object.keys(values).map((name) => [name, fields[name]]));
      form.reset({ ...form.getValues(), ...toTyped(given, values, suggest) }, { keepDefaultValues: true });
    },
    /** Starts afresh, for the next entry. */
    clear() {
      saved.current = false;
      form.reset(JSON.parse(start));
    },
  };
}

/** A form's values while they are typed; a blank or unreadable number is null. It renders on every keystroke. */
export const useFormInput = (form) => fromTyped(form.fields, useWatch({ control: form.control }));
