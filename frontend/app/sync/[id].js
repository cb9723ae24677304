import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldsOf, RESOURCES } from '../../../valueobjects/index.js';
import { Empty, FormScreen, RefusalStrip, Screen } from '../../components';
import { useAttention } from '../../hooks/useAttention';
import { useRecordForm } from '../../hooks/useRecordForm';
import { entryTitle } from '../../utils/entryWords';

/** What an entry belongs to has no list to pick from, and a count has a button of its own. They stay as they were. */
const UNTOUCHED = ['session_id', 'order_id', 'invoice_id', 'counted'];

function FixForm({ entry, fix }) {
  const { resource, action, record_id, input, base, error } = entry;
  const isAction = action !== 'create' && action !== 'update';
  const fields = fieldsOf(RESOURCES[resource], action);
  const only = Object.keys(fields).filter(
    (name) => !UNTOUCHED.includes(name) && (action === 'update' ? name in input : name !== 'archived'),
  );
  const form = useRecordForm(resource, {
    id: action === 'create' ? undefined : record_id,
    action: isAction ? action : undefined,
    initial: action === 'update' ? { ...base, ...input } : input,
    only,
    // Every field is sent, since one that is typed back to its stored value must replace the refused value too.
    send: () => fix(entry.id, form.read()),
  });
  const reason = <RefusalStrip refusal={error} nameOf={form.nameOf} />;
  return <FormScreen form={form} title={entryTitle(entry)} above={reason} removable={false} />;
}

export default function FixScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { entries, fix } = useAttention();
  // Saving takes the entry out of the list, and the form must outlive that to close itself.
  const [entry] = useState(() => entries.find((refused) => refused.id === id));
  if (entry) return <FixForm entry={entry} fix={fix} />;
  return (
    <Screen title={t('Fix')}>
      <Empty icon="checkmark" hint={t('This entry no longer needs attention.')} />
    </Screen>
  );
}
