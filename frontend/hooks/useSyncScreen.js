import { useTranslation } from 'react-i18next';
import { fieldsOf, formatInstant, formatNumber, gradedStockId, groupBy, RESOURCES } from '../../valueobjects/index.js';
import { entrySummary, entryTitle, lostChanges } from '../utils/entryWords';
import { confirm, toast } from '../utils/feedback';
import { dotted } from '../utils/words';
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

/** The late rows of one session are dealt with together, and so is a shift's work after a change of role. */
const groupOf = ({ id, movable, input, error }) =>
  movable ? input.session_id : error.code === 'forbidden' ? error.code : id;

/** Puts queued entries into words, and deals with the refused ones. */
export function useSyncScreen() {
  const { t } = useTranslation();
  const { company } = useSession();
  const { nameOf } = useNames();
  const orders = useLookup('orders');
  const invoices = useLookup('invoices');
  const balances = useLookup('graded-stock');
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

  /** A stock count that another change overtook. Applying it again works out its difference afresh. */
  function overtakenCount({ id, input }) {
    const onHand = balances.get(gradedStockId(input))?.on_hand ?? 0;
    const stems = input.counted - onHand;
    return {
      changes: [{ id, field: t('On hand'), yours: formatNumber(input.counted), theirs: formatNumber(onHand) }],
      applyAgain: () => (stems ? actions.fix(id, { stems }) : actions.discard([id])),
    };
  }

  const groups = [...groupBy(entries, groupOf).values()];
  const problems = groups.map((group) => {
    const [first] = group;
    const ids = group.map(({ id }) => id);
    const holds = Math.max(...group.map((entry) => entry.holds));
    const many = { number: group.length };

    async function discard() {
      const message = [
        t('It will not be stored, and will count in no figure.'),
        holds > 0 && t('Entries that wait behind it will be sent without it.'),
      ];
      const title = group.length > 1 ? t('Discard these {{number}} entries?', many) : t('Discard this entry?');
      if (await confirm({ title, message: message.filter(Boolean).join(' '), action: t('Discard'), danger: true })) {
        await actions.discard(ids);
      }
    }

    async function move() {
      await actions.moveToOpenBatch(ids);
      toast(t('Moved to the next batch. Close it to put them in stock.'), 'amber');
    }

    return {
      entry: first,
      title: first.movable
        ? t('Late grading entries: {{number}}', many)
        : group.length > 1
          ? t('Refused entries: {{number}}', many)
          : entryTitle(first),
      lines: group.map((entry) => describe(entry).summary),
      note: dotted(
        t('Entered {{time}}', { time: timeOf(first.at) }),
        holds > 0 && t('Waiting behind it: {{number}}', { number: holds }),
      ),
      changes: lostChanges(first, nameOf),
      fixable: isFixable(first),
      discard,
      move: first.movable ? move : null,
      applyAgain: first.error.code === 'stale' ? () => actions.applyAgain(first.id) : null,
      retry: () => actions.retry(ids),
      ...(first.error.code === 'stale' && Number.isInteger(first.input.counted) && overtakenCount(first)),
    };
  });

  return { problems, describe, timeOf, nameOf, fix: actions.fix };
}
