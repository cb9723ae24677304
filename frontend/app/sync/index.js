import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { formatNumber } from '../../../valueobjects/index.js';
import {
  AlertStrip,
  Button,
  Card,
  Column,
  Empty,
  Figure,
  Grid,
  ListRow,
  colors,
  LIST_WINDOW,
  Screen,
  space,
  Tag,
  Text,
} from '../../components';
import { SyncProgress } from '../../components/sync/FirstSync';
import { RefusedEntry } from '../../components/sync/RefusedEntry';
import { useLookup } from '../../hooks/useLookup';
import { useAppUpdate, useLeftQueues, usePendingEntries } from '../../hooks/useQueue';
import { useSyncScreen } from '../../hooks/useSyncScreen';
import { useSyncState } from '../../hooks/useSyncState';
import { entryTitle, recordSummary } from '../../utils/entryWords';

function Notice({ notice: { id, message, code, resource, record_id }, nameOf, dismiss }) {
  const { t } = useTranslation();
  const record = useLookup(resource).get(record_id);
  return (
    <AlertStrip tone="amber" text={t(message)} onDismiss={() => dismiss(id)}>
      {record && code !== 'forbidden' && (
        <Text>{`${entryTitle({ resource, action: 'create' })}: ${recordSummary(record, nameOf)}`}</Text>
      )}
    </AlertStrip>
  );
}

function Announcements({ unreadable }) {
  const { t } = useTranslation();
  const update = useAppUpdate();
  const left = useLeftQueues();
  return (
    <>
      {unreadable && (
        <AlertStrip
          text={t('Some entries on this tablet cannot be read. They are kept: close the app and open it again.')}
        />
      )}
      {update.ready && (
        <Card>
          <Text>{t('A new version of the app is ready. Your pending entries are kept.')}</Text>
          <Button kind="secondary" icon="refresh" title={t('Use the new version')} onPress={update.apply} />
        </Card>
      )}
      {left.queues.map(({ userId, email, count }) => (
        <Card key={userId}>
          <Text>
            {t('{{email}} has left the company. Entries of theirs on this tablet: {{number}}.', {
              email,
              number: count,
            })}
          </Text>
          <Button
            kind="secondary"
            icon="cloud-upload-outline"
            title={t('Send them')}
            onPress={() => left.send(userId)}
          />
        </Card>
      ))}
    </>
  );
}

function Problem({ problem, nameOf }) {
  const { t } = useTranslation();
  const { entry, fixable, move, applyAgain, retry, discard, ...words } = problem;
  return (
    <RefusedEntry {...words} refusal={entry.error} nameOf={nameOf} onDiscard={discard}>
      {move && <Button icon="arrow-forward" title={t('Move to the next batch')} onPress={move} />}
      {applyAgain && <Button icon="arrow-redo" title={t('Apply mine again')} onPress={applyAgain} />}
      {fixable && <Button icon="create-outline" title={t('Fix')} onPress={() => router.push(`/sync/${entry.id}`)} />}
      {!move && !applyAgain && <Button kind="secondary" icon="refresh" title={t('Try again')} onPress={retry} />}
    </RefusedEntry>
  );
}

const Heading = ({ tone = 'main', children }) => (
  <Text role="heading" aria-level={2} variant="title" tone={tone}>
    {children}
  </Text>
);

export default function SyncScreen() {
  const { t } = useTranslation();
  const { online, attention, lastSyncedAt, progress, unreadable, notices, dismissNotice, syncNow } = useSyncState();
  const { problems, describe, timeOf, nameOf } = useSyncScreen();
  const pending = usePendingEntries();
  const [day, time] = lastSyncedAt ? timeOf(lastSyncedAt).split(' ') : [];

  const header = (
    <Column style={{ marginBottom: space.md }}>
      <Grid min={105}>
        <Figure label={t('Pending')} value={pending.length} tone={pending.length > 0 ? 'amber' : 'main'} />
        <Figure label={t('Needs attention')} value={attention} tone={attention > 0 ? 'red' : 'main'} />
        <Figure label={t('Last synced')} value={time ?? '–'} note={day} />
      </Grid>
      <Button kind="secondary" icon="sync" title={t('Sync now')} onPress={syncNow} />
      {progress && <SyncProgress progress={progress} />}
      <Announcements unreadable={unreadable} />
      {notices
        .filter(({ record_id }) => !problems.some(({ entry }) => entry.record_id === record_id))
        .map((notice) => (
          <Notice key={notice.id} notice={notice} nameOf={nameOf} dismiss={dismissNotice} />
        ))}
      {problems.length > 0 && <Heading tone="red">{t('Needs attention')}</Heading>}
      {problems.map((problem) => (
        <Problem key={problem.entry.id} problem={problem} nameOf={nameOf} />
      ))}
      {pending.length > 0 && (
        <Heading>{t('Waiting to be sent: {{number}}', { number: formatNumber(pending.length) })}</Heading>
      )}
    </Column>
  );

  function renderEntry({ item }) {
    const { title, summary, time: enteredAt } = describe(item);
    const tag = item.held && <Tag tone="red" label={t('Waits for an entry above')} />;
    return (
      <Column style={{ backgroundColor: colors.card }}>
        <ListRow
          title={title}
          subtitle={[summary, t('Entered {{time}}', { time: enteredAt })].filter(Boolean).join('\n')}
          tags={tag}
        />
      </Column>
    );
  }

  const allSent = online
    ? t('Everything that you entered is on the server.')
    : t('Nothing is waiting. You can keep working without a connection.');
  return (
    <Screen title={t('Sync')} scroll={false} narrow>
      <FlatList
        data={pending}
        windowSize={LIST_WINDOW}
        keyExtractor={({ id }) => id}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        ListEmptyComponent={
          problems.length === 0 && !unreadable ? <Empty icon="cloud-done-outline" hint={allSent} /> : null
        }
      />
    </Screen>
  );
}
