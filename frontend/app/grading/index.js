import { useLocalSearchParams } from 'expo-router';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { formatDay } from '../../../valueobjects/index.js';
import { Button, Chips, Empty, NoRecordScreen, Row, Screen, space, Tabs, useLayout } from '../../components';
import { ClosedSession } from '../../components/grading/ClosedSession';
import { BunchSizeDialog, EntryDialog } from '../../components/grading/Dialogs';
import { AllEntries } from '../../components/grading/Entries';
import { RunningLine } from '../../components/grading/RunningLine';
import { OffColour, SessionAlerts } from '../../components/grading/SessionAlerts';
import { RejectsByReason, SessionGrid } from '../../components/grading/SessionGrid';
import { SessionsButton } from '../../components/grading/SessionsButton';
import { Workbench } from '../../components/grading/Workbench';
import { useCan } from '../../hooks/useCan';
import { useRefusedRows, useRowActions, useSessionActions } from '../../hooks/useGradingActions';
import { useGradingChoices } from '../../hooks/useGradingChoices';
import { useBunchSizeForm, useEntryForm } from '../../hooks/useGradingForms';
import { useGradingSession } from '../../hooks/useGradingSession';
import { useNames } from '../../hooks/useNames';
import { useOwnLines } from '../../hooks/useOwnLines';
import { useClosedSessionRows, useOpenSessionRows } from '../../hooks/useSessionRows';

const CorrectEntry = ({ onClose, ...options }) => (
  <EntryDialog form={useEntryForm({ ...options, onClose })} onClose={onClose} />
);

const ChangeBunchSize = ({ choices, onClose }) => (
  <BunchSizeDialog form={useBunchSizeForm(choices, onClose)} onClose={onClose} />
);

const SessionTabs = memo(function SessionTabs({ mayGrade, ...props }) {
  const { t } = useTranslation();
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
  return <Tabs options={tabs} {...props} />;
});

function OpenSession({ session, day, actions }) {
  const { t } = useTranslation();
  const { phone, wide } = useLayout();
  const can = useCan();
  const names = useNames();
  const rows = useOpenSessionRows(session);
  const choices = useGradingChoices(session);
  const lines = useOwnLines(session.id, rows.entries);
  const rowActions = useRowActions(session, lines.note);
  const mayGrade = can('grade-counts');
  const [chosenTab, setTab] = useState('grade');
  const tab = mayGrade || chosenTab === 'entries' ? chosenTab : 'grid';
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const changeBunchSize = useCallback(() => setDialog({ bunchSize: true }), []);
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

  return (
    <>
      <Row gap={space.sm}>
        <SessionTabs mayGrade={mayGrade} value={tab} onChange={setTab} style={wide ? styles.tabs : styles.whole} />
        <RunningLine day={day} style={styles.running} />
        <SessionsButton />
        {can('grading-sessions', 'close') && (
          <Button
            kind="green"
            icon="lock-closed"
            title={t('Close session')}
            disabled={session.unopened}
            onPress={actions.close}
            style={phone && styles.grow}
          />
        )}
      </Row>
      {(tab === 'grade' || tab === 'rejects') && (
        <Workbench
          rejects={tab === 'rejects'}
          choices={choices}
          rows={rows}
          entries={lines.own}
          nameOf={names.nameOf}
          canSetUp={can('varieties')}
          onAdd={rowActions.add}
          onUndo={rowActions.undo}
          onOpen={correct}
          onReject={turnIntoReject}
          onBunchSize={changeBunchSize}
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

const Closed = (props) => (
  <ClosedSession {...props} rows={useClosedSessionRows(props.session)} names={useNames()} can={useCan()} />
);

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
  const Session = session.status === 'open' ? OpenSession : Closed;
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
  grow: { flexGrow: 1 },
  whole: { width: '100%' },
  running: { flexGrow: 1, flexShrink: 1, flexBasis: 330 },
});
