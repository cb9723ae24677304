import { useTranslation } from 'react-i18next';
import { confirm, toastSaved } from '../utils/feedback';
import { useAttention } from './useAttention';
import { useCan } from './useCan';
import { useNames } from './useNames';
import { useRecordState } from './useRecord';
import { useWrites } from './useWrites';

/** This tablet's refused attempts to record an application: the `last` one, and `forget()` for them all. */
export function useRefusedRecords(id) {
  const { entries, discard } = useAttention('applications');
  const own = entries.filter(({ record_id, action }) => record_id === id && action === 'record');
  return { last: own.at(-1), forget: () => discard(own.map((entry) => entry.id)) };
}

/** One application, its lines with their items, and what can be done with it. */
export function useApplication(id) {
  const { t } = useTranslation();
  const { record: application, loading } = useRecordState('applications', id);
  const refused = useRefusedRecords(id);
  const { find } = useNames();
  const writes = useWrites();
  const can = useCan();

  async function cancel() {
    const question = {
      title: t('Cancel this application?'),
      message: t('It stays on the calendar as cancelled, and takes no stock.'),
      action: t('Cancel application'),
      cancel: t('Keep it'),
      danger: true,
    };
    if (await confirm(question))
      toastSaved(await writes.act('applications', id, 'cancel'), t('Application cancelled.'));
  }

  async function withdraw() {
    const question = {
      title: t('Was nothing applied?'),
      message: t('The record is discarded, and its blocks no longer show its "no entry" and "no harvest".'),
      action: t('Discard record'),
      cancel: t('Keep it'),
      danger: true,
    };
    if (await confirm(question)) await refused.forget();
  }

  const open = application?.status === 'scheduled' && can('applications');
  return {
    application,
    loading,
    open,
    lines: application?.lines.map((line) => ({ ...line, item: find('items', line.item_id) })),
    refusal: open ? refused.last?.error : undefined,
    cancel,
    withdraw,
  };
}
