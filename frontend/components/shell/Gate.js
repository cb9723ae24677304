import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { canOpen, isForVisitors, moduleAt } from '../../utils/modules';
import { Empty, Loading } from '../Empty';
import { Screen } from '../Screen';

/** Stands before every screen, so that a link or a typed address opens no more than the menu does. */
export function Gate({ session: { status, role }, route, navigation, children }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const signedIn = status === 'signedIn';
  const misplaced = status !== 'loading' && signedIn === isForVisitors(route.name);

  useEffect(() => {
    if (!misplaced || !focused) return;
    // A reset, so that Back never leads to the last user's screens or to the sign-in. The navigator drops one that
    // comes while the app is starting; the stack then holds one screen, and the router waits until it is ready.
    if (navigation.canGoBack()) navigation.reset({ index: 0, routes: [{ name: signedIn ? 'index' : 'sign-in' }] });
    else router.replace(signedIn ? '/' : '/sign-in');
  }, [misplaced, focused, signedIn, navigation]);

  if (status === 'loading' || misplaced) return <Loading />;
  if (canOpen(role, route.name)) return children;
  return (
    <Screen title={t(moduleAt(route.name).title)}>
      <Empty icon="lock-closed-outline" hint={t('Your role cannot open this. Ask your admin.')} />
    </Screen>
  );
}
