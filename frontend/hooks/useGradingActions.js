import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber, formatPercent, nameKey, OFF_COLOUR_REASON } from '../../valueobjects/index.js';
import { confirm, toast, toastSaved } from '../utils/feedback';
import { useAttention } from './useAttention';
import { useRecords } from './useRecords';
import { useWrites } from './useWrites';

const SESSIONS = 'grading-sessions';
const AT_ONCE = { wait: false };

export const resourceOfRow = (row) => (row.reason_id ? 'reject-counts' : 'grade-counts');

/** What a grader does to the rows of an open session. None of it waits for the server. `onAdd` gets a new row's id. */
export function useRowActions({ id, farm_id, date, batch, unopened }, onAdd) {
  const writes = useWrites();
  const reasons = useRecords('reject-reasons');
  const offColourReason = reasons.find(({ label }) => nameKey(label) === nameKey(OFF_COLOUR_REASON))?.id;

  return useMemo(() => {
    const opening = unopened ? [{ resource: SESSIONS, action: 'create', input: { farm_id, date, batch } }] : [];
    return {
      offColourReason,
      add(row) {
        const input = { ...row, id: writes.newId(), session_id: id };
        onAdd(input.id);
        return writes.several([...opening, { resource: resourceOfRow(row), action: 'create', input }], AT_ONCE);
      },
      undo: (row) => writes.remove(resourceOfRow(row), row.id, AT_ONCE),
      /** The reject keeps the count's id, so it is stored only if the count goes, and only once. */
      turnIntoReject: ({ id: rowId, variety_id, stems }, reason_id) =>
        writes.several(
          [
            { resource: 'grade-counts', action: 'delete', id: rowId },
            {
              resource: 'reject-counts',
              action: 'create',
              id: rowId,
              input: { session_id: id, variety_id, reason_id, stems },
            },
          ],
          AT_ONCE,
        ),
    };
  }, [writes, onAdd, offColourReason, id, farm_id, date, batch, unopened]);
}

/** Closing, reopening and moving on. `isToday` is whether the screen follows today's session by itself. */
export function useSessionActions(session, isToday) {
  const { t } = useTranslation();
  const writes = useWrites();
  const { entries } = useAttention();
  const show = (id) => isToday || router.replace(`/grading/${id}`);

  async function close() {
    const figures = {
      graded: formatNumber(session.graded),
      rejected: formatNumber(session.rejected),
      gradeOut: formatPercent(session.grade_out_pct),
    };
    const message = t(
      '{{graded}} graded and {{rejected}} rejected: grade-out {{gradeOut}}. The graded stems go into stock, and only an admin can reopen the session.',
      figures,
    );
    const refused = entries.filter(({ input, base }) => (input.session_id ?? base?.session_id) === session.id).length;
    const caveat = t('{{count}} refused entries are not in these figures. To count them, fix them under Sync first.', {
      count: refused,
    });
    const question = { title: t('Close this session?'), action: t('Close session'), danger: refused > 0 };
    if (await confirm({ ...question, message: refused ? `${message}\n\n${caveat}` : message })) {
      toastSaved(await writes.act(SESSIONS, session.id, 'close'), t('Session closed. Its stems are in stock.'));
    }
  }

  async function reopen() {
    const message = t('Its stems stay in stock until it is closed again. Stock then changes by the difference.');
    if (await confirm({ title: t('Reopen this session?'), message, action: t('Reopen') })) {
      await writes.act(SESSIONS, session.id, 'reopen');
      // With a later batch open as well, today's screen would show that one.
      if (isToday) router.replace(`/grading/${session.id}`);
    }
  }

  async function openBatch(batch) {
    const { record } = await writes.create(SESSIONS, { farm_id: session.farm_id, date: session.date, batch }, AT_ONCE);
    show(record.id);
  }
  return { close, reopen, openBatch };
}

/** This tablet's counts and rejects that the server refused. `late` ones came after their session was closed. */
export function useRefusedRows() {
  const { t } = useTranslation();
  const { entries, moveToOpenBatch } = useAttention();
  const refused = entries.filter(({ resource }) => ['grade-counts', 'reject-counts', SESSIONS].includes(resource));
  const late = refused.filter(({ movable }) => movable);
  async function moveLate() {
    await moveToOpenBatch(late.map(({ id }) => id));
    toast(t('Moved to the next batch. Close it to put them in stock.'), 'amber');
  }
  return { late: late.length, others: refused.length - late.length, moveLate };
}
