import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareText, formatDay, formatNumber, formatPercent } from '../../../valueobjects/index.js';
import { FormDialog, List, Screen } from '../../components';
import { useCan } from '../../hooks/useCan';
import { useHistory } from '../../hooks/useHistory';
import { useNames } from '../../hooks/useNames';
import { useRecordForm } from '../../hooks/useRecordForm';

const open = ({ id }) => router.push(`/grading/${id}`);

/** For a day that was graded on paper. Opening a session that exists only shows it. */
function OpenSessionDialog({ onClose }) {
  const { t } = useTranslation();
  const form = useRecordForm('grading-sessions', {
    onSaved({ record }) {
      onClose();
      open(record);
    },
  });
  return <FormDialog form={form} title={t('Open a session')} submitTitle={t('Open session')} onClose={onClose} />;
}

export default function SessionsScreen() {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  const sessions = useHistory('grading-sessions');
  const [adding, setAdding] = useState(false);
  const row = (session) => ({
    title: t('{{date}} · batch {{batch}}', { date: formatDay(session.date), batch: session.batch }),
    subtitle: t('{{farm}} · {{rejected}} rejected · grade-out {{gradeOut}}', {
      farm: nameOf('farms', session.farm_id),
      rejected: formatNumber(session.rejected),
      gradeOut: formatPercent(session.grade_out_pct),
    }),
    value: t('{{stems}} stems', { stems: formatNumber(session.graded) }),
    status: session.status,
  });
  return (
    <Screen title={t('All sessions')} scroll={false} narrow>
      <List
        {...sessions}
        records={[...sessions.records].sort((a, b) => compareText(b.date, a.date) || b.batch - a.batch)}
        row={row}
        onOpen={open}
        onAdd={useCan()('grading-sessions', 'create') ? () => setAdding(true) : undefined}
        addTitle={t('Open a session')}
        icon="keypad-outline"
        empty={t("No sessions yet. The day's first grading line opens one.")}
      />
      {adding && <OpenSessionDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
