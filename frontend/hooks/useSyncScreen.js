import { useTranslation } from 'react-i18next';
import { fieldsOf, formatInstant, groupBy, RESOURCES } from '../../valueobjects/index.js';
import { entrySummary, entryTitle, lostChanges } from '../utils/entryWords';
import { confirm, toast } from '../utils/feedback';
import { useAttention } from './useAttention';
import { useLookup } from './useLookup';
import { useNames } from './useNames';
import { useSession } from './useSession';

/** Refusals that the entry's own input has no part in. */
const NOT_THE_INPUT = ['stale', 'forbidden', 'not_found', 'not_allowed', 'session_closed'];

const isFixable = ({ resource, action, error }) =>
  action !== 'photo' &&
  !NOT_THE_INPUT.includes(error.code) &&
  Object.keys(fieldsOf(RESOURCES[resource], action)).length > 0;

/** Puts queued entries into words, and deals with the refused ones. */
export function useSyncScreen() {
  const { t } = useTranslation();
  const { company } = useSession();
  const { nameOf } = useNames();
  const orders = useLookup('orders');
  const invoices = useLookup('invoices');
  const { entries, ...actions } = useAttention();

  const parentOf = ({ order_id, invoice_id, lines }) => {
    const { customer_id, number } = (!lines && (orders.get(order_id) ?? invoices.get(invoice_id))) || {};
    return { customer_id, number };
  };
  const timeOf = (instant) => formatInstant(instant, company.time_zone);
  const describe = (entry) => ({
    title: entryTitle(entry),
    summary: entrySummary(entry, nameOf, parentOf),
    time: timeOf(entry.at),
  });

  /** Late rows of one session are dealt with together; any other entry stands alone. */
  const groups = [...groupBy(entries, (entry) => (entry.movable ? entry.input.session_id : entry.id)).values()];
  const problems = groups.map((group) => {
    const [first] = group;
    const ids = group.map(({ id }) => id);
    const holds = Math.max(...group.map((entry) => entry.holds));
    const late = { number: group.length };

    async function discard() {
      const message = [
        t('It will not be stored, and will count in no figure.'),
        holds > 0 && t('Entries that wait behind it will be sent without it.'),
      ];
      const title = group.length > 1 ? t('Discard these {{number}} entries?', late) : t('Discard this entry?');
      if (await confirm({ title, message: message.filter(Boolean).join(' '), action: t('Discard'), danger: true })) {
        await actions.discard(ids);
      }
    }

    async function move() {
      await actions.moveToOpenBatch(ids);
      toast(t('Moved to the next batch.'));
    }

    return {
      entry: first,
      title: first.movable ? t('Late grading entries: {{number}}', late) : entryTitle(first),
      lines: group.map((entry) => describe(entry).summary),
      note: [
        t('Entered {{time}}', { time: timeOf(first.at) }),
        holds > 0 && t('Waiting behind it: {{number}}', { number: holds }),
      ]
        .filter(Boolean)
        .join(' · '),
      changes: lostChanges(first, nameOf),
      fixable: isFixable(first),
      discard,
      move: first.movable ? move : null,
      applyAgain: first.error.code === 'stale' ? () => actions.applyAgain(first.id) : null,
      retry: () => actions.retry(ids),
    };
  });

  return { problems, describe, timeOf, nameOf, fix: actions.fix };
}
