import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { formatNumber, formatPercent } from '../../../valueobjects/index.js';
import { AlertStrip } from '../AlertStrip';
import { Button } from '../Button';
import { Empty, Loading } from '../Empty';
import { Figure } from '../Figure';
import { Grid, Row } from '../Layout';
import { PendingMark } from '../Tag';
import { space } from '../theme';
import { OffColour } from './SessionAlerts';
import { RejectsByReason, SessionGrid } from './SessionGrid';
import { SessionsButton } from './SessionsButton';

/** What a closed session came to. `rows` is from `useClosedSessionRows`. */
export function ClosedSession({ session, day, nextBatch, isPast, actions, rows, names, can }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.stack}>
      <Row gap={space.sm}>
        <AlertStrip tone="muted" text={t('This session is closed, and its entries are locked.')} style={styles.notice}>
          {session.pending && <PendingMark />}
        </AlertStrip>
        <SessionsButton />
        {can('grading-sessions', 'reopen') && (
          <Button kind="secondary" icon="lock-open" title={t('Reopen')} onPress={actions.reopen} />
        )}
        {can('grading-sessions', 'create') && nextBatch && (
          <Button
            kind={isPast ? 'secondary' : 'main'}
            icon="add"
            title={t('Open batch {{batch}}', { batch: nextBatch })}
            onPress={() => actions.openBatch(nextBatch)}
          />
        )}
        {isPast && <Button icon="keypad" title={t("Today's grading")} onPress={() => router.dismissTo('/grading')} />}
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

const styles = StyleSheet.create({
  stack: { gap: space.md },
  notice: { flexGrow: 1, flexShrink: 1, flexBasis: 330 },
});
