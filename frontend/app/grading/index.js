import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { formatDay, formatNumber, formatPercent } from '../../../valueobjects/index.js';
import {
  AlertStrip,
  Button,
  Chips,
  Empty,
  Figure,
  Grid,
  IconButton,
  Loading,
  NoRecordScreen,
  PendingMark,
  Row,
  Screen,
  space,
  Tabs,
  useLayout,
} from '../../components';
import { BunchSizeDialog, EntryDialog } from '../../components/grading/Dialogs';
import { AllEntries } from '../../components/grading/Entries';
import { RunningLine } from '../../components/grading/RunningLine';
import { SessionAlerts } from '../../components/grading/SessionAlerts';
import { RejectsByReason, SessionGrid } from '../../components/grading/SessionGrid';
import { Workbench } from '../../components/grading/Workbench';
import { useRefusedRows, useRowActions, useSessionActions } from '../../hooks/useGradingActions';
import { useGradingChoices } from '../../hooks/useGradingChoices';
import { useBunchSizeForm, useEntryForm } from '../../hooks/useGradingForms';
import { useGradingSession } from '../../hooks/useGradingSession';
import { useNames } from '../../hooks/useNames';
import { useCan } from '../../hooks/useRecordList';
import { useClosedSessionRows, useOpenSessionRows } from '../../hooks/useSessionRows';

const CorrectEntry = ({ onClose, ...options }) => (
  <EntryDialog form={useEntryForm({ ...options, onClose })} onClose={onClose} />
);

const ChangeBunchSize = ({ choices, onClose }) => (
  <BunchSizeDialog form={useBunchSizeForm(choices, onClose)} onClose={onClose} />
);

const SessionsButton = () => (
  <IconButton
    icon="calendar-outline"
    label={useTranslation().t('All sessions')}
    onPress={() => router.navigate('/grading/sessions')}
  />
);

function OpenSession({ session, day, actions }) {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const can = useCan();
  const names = useNames();
  const rows = useOpenSessionRows(session);
  const choices = useGradingChoices(session);
  const rowActions = useRowActions(session);
  const mayGrade = can('grade-counts');
  const [chosenTab, setTab] = useState('grade');
  const tab = mayGrade || chosenTab === 'entries' ? chosenTab : 'grid';
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const correct = useCallback((row) => setDialog({ row }), []);
  const turnIntoReject = useCallback(
    // A company that has renamed the reason chooses one.
    (row) =>
      rowActions.offColourReason
        ? rowActions.turnIntoReject(row, rowActions.offColourReason)
        : setDialog({ row, toReject: true }),
    [rowActions],
  );
  function gradeVariety(id) {
    choices.chooseVariety(id);
    setTab('grade');
  }

  const tabs = [
    ...(mayGrade
      ? [
          { value: 'grade', label: t('Lengths') },
          { value: 'rejects', label: t('Rejects') },
        ]
      : []),
    { value: 'grid', label: t('Grid') },
    { value: 'entries', label: t('Entries') },
  ];
  return (
    <>
      <Row gap={space.sm}>
        <Tabs options={tabs} value={tab} onChange={setTab} style={wide ? styles.tabs : styles.whole} />
        <RunningLine day={day} style={styles.running} />
        <SessionsButton />
        {can('grading-sessions', 'close') && (
          <Button
            kind="green"
            icon="lock-closed"
            title={t('Close session')}
            disabled={session.unopened}
            onPress={actions.close}
          />
        )}
      </Row>
      {(tab === 'grade' || tab === 'rejects') && (
        <Workbench
          rejects={tab === 'rejects'}
          choices={choices}
          rows={rows}
          nameOf={names.nameOf}
          canSetUp={can('varieties')}
          onAdd={rowActions.add}
          onUndo={rowActions.undo}
          onOpen={correct}
          onReject={turnIntoReject}
          onBunchSize={() => setDialog({ bunchSize: true })}
        />
      )}
      {tab === 'grid' && (
        <ScrollView contentContainerStyle={styles.stack}>
          <OffColour stems={rows.offColour} onPress={() => setTab('entries')} />
          <SessionGrid
            rows={rows}
            names={names}
            alsoShown={choices.varieties.filter(({ cutToday }) => cutToday).map(({ value }) => value)}
            onVariety={mayGrade ? gradeVariety : undefined}
          />
          <RejectsByReason rows={rows} names={names} />
        </ScrollView>
      )}
      {tab === 'entries' && (
        <AllEntries
          entries={rows.entries}
          nameOf={names.nameOf}
          onOpen={mayGrade ? correct : undefined}
          onReject={mayGrade ? turnIntoReject : undefined}
        />
      )}
      {dialog?.row && <CorrectEntry {...dialog} rowActions={rowActions} onClose={closeDialog} />}
      {dialog?.bunchSize && <ChangeBunchSize choices={choices} onClose={closeDialog} />}
    </>
  );
}

function OffColour({ stems, onPress }) {
  const { t } = useTranslation();
  if (!stems) return null;
  return (
    <AlertStrip
      tone="amber"
      text={t('{{stems}} of the graded stems are off colour.', { stems: formatNumber(stems) })}
      onPress={onPress}
    />
  );
}

function ClosedSession({ session, day, nextBatch, actions }) {
  const { t } = useTranslation();
  const can = useCan();
  const names = useNames();
  const rows = useClosedSessionRows(session);
  return (
    <ScrollView contentContainerStyle={styles.stack}>
      <Row gap={space.sm}>
        <AlertStrip tone="muted" text={t('This session is closed, and its entries are locked.')} style={styles.running}>
          {session.pending && <PendingMark />}
        </AlertStrip>
        <SessionsButton />
        {can('grading-sessions', 'reopen') && (
          <Button kind="secondary" icon="lock-open" title={t('Reopen')} onPress={actions.reopen} />
        )}
        {can('grading-sessions', 'create') && nextBatch && (
          <Button
            icon="add"
            title={t('Open batch {{batch}}', { batch: nextBatch })}
            onPress={() => actions.openBatch(nextBatch)}
          />
        )}
      </Row>
      <Grid>
        <Figure label={t('Graded')} value={session.graded} />
        <Figure label={t('Rejected')} value={session.rejected} tone="red" />
        <Figure label={t('Grade-out')} value={formatPercent(session.grade_out_pct)} tone="green" />
        <Figure label={t('Reject %')} value={formatPercent(session.reject_pct)} tone="red" />
        {day.left !== null && (
          <Figure
            label={t('Ungraded that day')}
            value={day.left}
            tone="muted"
            note={t('of {{stems}} cut', { stems: formatNumber(day.harvested) })}
          />
        )}
      </Grid>
      {rows.complete ? (
        <>
          <OffColour stems={rows.offColour} />
          <SessionGrid rows={rows} names={names} />
          <RejectsByReason rows={rows} names={names} />
        </>
      ) : rows.loading ? (
        <Loading />
      ) : (
        <Empty icon="cloud-offline-outline" hint={t('The entries of an older session need a connection.')} />
      )}
    </ScrollView>
  );
}

/** Today's session, or as `/grading/<id>`, any other. */
export default function GradingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { session, loading, farms, chooseFarm, leftOpen, ...state } = useGradingSession(id);
  const actions = useSessionActions(session, !id);
  const refused = useRefusedRows();
  if (!session && id) return <NoRecordScreen title={t('Grading')} loading={loading} />;
  if (!session) {
    return (
      <Screen title={t('Grading')}>
        <Empty hint={t('Grading needs a farm. An admin adds one under Set-up.')} />
      </Screen>
    );
  }
  const Session = session.status === 'open' ? OpenSession : ClosedSession;
  return (
    <Screen
      title={t('Grading {{date}} · batch {{batch}}', { date: formatDay(session.date), batch: session.batch })}
      scroll={false}
    >
      {farms.length > 1 && <Chips label={t('Farm')} options={farms} value={session.farm_id} onChange={chooseFarm} />}
      <SessionAlerts refused={refused} leftOpen={leftOpen} />
      <Session session={session} actions={actions} {...state} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  tabs: { flexGrow: 1, flexBasis: 400 },
  whole: { width: '100%' },
  running: { flexGrow: 1, flexShrink: 1, flexBasis: 330 },
});
