import i18n from './i18n';

// Questions and toasts are asked for by hooks and screens alike, and drawn once by the shell's `Feedback`.
let state = { question: null, toast: null };
const listeners = new Set();

function change(changes) {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

export const feedback = {
  read: () => state,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  hideToast: () => change({ toast: null }),
};

/**
 * Asks before something that is hard to undo.
 * @param {{ title: string, message?: string, action: string, cancel?: string, danger?: boolean }} question
 * @returns {Promise<boolean>}
 */
export function confirm(question) {
  state.question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      change({ question: null });
      resolve(agreed);
    };
    change({ question: { ...question, answer } });
  });
}

/** The question before a delete. `wording` replaces any of its parts. */
export const confirmDelete = (wording) =>
  confirm({
    title: i18n.t('Delete this record?'),
    message: i18n.t('This cannot be undone.'),
    action: i18n.t('Delete'),
    danger: true,
    ...wording,
  });

/** A green toast goes by itself; an amber or red one stays until it is dismissed. */
export const toast = (text, tone = 'green') => change({ toast: { text, tone } });

/** Tells how a write of `useWrites` ended: its warnings, or that it waits on the tablet, or else `text`. */
export function toastSaved({ pending, warnings } = {}, text = i18n.t('Saved.')) {
  if (warnings?.length) toast([text, ...warnings.map(({ message }) => i18n.t(message))].join(' '), 'amber');
  else toast(pending ? i18n.t('Saved on this tablet. It will be sent when there is a connection.') : text);
}

/** The sentence for a refusal, or for any other failure. */
export const failureText = (error) => i18n.t(Object.values(error.fields ?? {})[0] ?? error.message);

export const toastFailure = (error) => toast(failureText(error), 'red');
