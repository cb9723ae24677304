import { router, useIsFocused, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { guardBrowser } from './browserExits';
import { confirm } from './feedback';
import i18n from './i18n';

export const parentOf = (path) => path.replace(/\/[^/]*$/, '') || '/';

/** Goes back, or up one level when a reload or a link has left nothing to go back to. */
export function useGoBack() {
  const path = usePathname();
  return () => (router.canGoBack() ? router.back() : router.replace(parentOf(path)));
}

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('Discard your changes?'),
    message: i18n.t('What you typed here has not been saved.'),
    action: i18n.t('Discard changes'),
    cancel: i18n.t('Keep editing'),
    danger: true,
  });

/**
 * Asks before a screen with unsaved typing is left.
 * @param {() => boolean} [isSaved] for a screen that leaves straight after saving, before it has rendered as clean
 * @param {boolean} [saving] it is in the queue and can no longer be discarded, so the screen waits for its answer
 */
export function useLeaveGuard(dirty, isSaved, saving) {
  const navigation = useNavigation();
  usePreventRemove(dirty, async ({ data }) => {
    if (isSaved?.() || (!saving && (await confirmDiscard()))) navigation.dispatch(data.action);
  });
  const focused = useIsFocused();
  useEffect(
    () => (dirty && focused ? guardBrowser(() => navigation.goBack()) : undefined),
    [dirty, focused, navigation],
  );
}
