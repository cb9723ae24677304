import { useCallback, useMemo } from 'react';
import { useRemembered } from './useRemembered';

const REMEMBERED_LINES = 30;

/**
 * The `own` among a session's `entries`: the last ones made on this tablet, so that Undo never takes a line that
 * another grader has just entered. Until this tablet has made one, they are all of them.
 */
export function useOwnLines(sessionId, entries) {
  const [made, remember] = useRemembered('own-lines');
  // The line itself draws the screen again, once it is saved.
  const note = useCallback(
    (id) =>
      remember(
        (last) => ({
          sessionId,
          ids: [id, ...(last?.sessionId === sessionId ? last.ids : [])].slice(0, REMEMBERED_LINES),
        }),
        { redraw: false },
      ),
    [remember, sessionId],
  );
  const own = useMemo(() => {
    if (made?.sessionId !== sessionId) return entries;
    const ids = new Set(made.ids);
    return entries.filter(({ id }) => ids.has(id));
  }, [made, sessionId, entries]);
  return { own, note };
}
