import { canWrite } from '../../valueobjects/index.js';
import { useRecords } from './useRecords';
import { useSession } from './useSession';
import { useSyncState } from './useSyncState';

/**
 * The way from an empty company to its first closed session. `steps` is empty once the farm is running, and for a
 * role that can take none of them.
 * @returns {{ needsFarm: boolean, canAddFarm: boolean,
 *   steps: { title: string, about: string, path: string, done: boolean, allowed: boolean }[] }}
 */
export function useFirstRun() {
  const { role } = useSession();
  const { ready } = useSyncState();
  const hasFarm = useRecords('farms').length > 0;
  const sessions = useRecords('grading-sessions');
  const step = (resource, rows, title, about, path) => ({
    title,
    about,
    path,
    done: rows.length > 0,
    allowed: canWrite(role, resource),
  });
  const steps = [
    step('blocks', useRecords('blocks'), 'Add a block', 'A bed or a greenhouse', '/setup/blocks/new'),
    step('varieties', useRecords('varieties'), 'Add a variety', 'A flower that you grow', '/setup/varieties/new'),
    step(
      'plantings',
      useRecords('plantings'),
      'Add a planting',
      'Which variety grows in which block',
      '/plantings/new',
    ),
    step('harvests', useRecords('harvests'), 'Record a harvest', 'The stems that were cut', '/harvest'),
    step('grading-sessions', [], 'Grade and close a session', 'Closed stems are in stock, ready to sell', '/grading'),
  ];
  // Tablets forget a closed session after three days, but its stock rows stay for good, even when sold out.
  const running = useRecords('graded-stock').length > 0 || sessions.some(({ status }) => status === 'closed');
  const shown = ready && hasFarm && !running && steps.some(({ allowed }) => allowed);
  return { needsFarm: ready && !hasFarm, canAddFarm: canWrite(role, 'farms'), steps: shown ? steps : [] };
}
