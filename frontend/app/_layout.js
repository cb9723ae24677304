import { router, Stack, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AlertStrip, colors, space } from '../components';
import { BottomBar } from '../components/shell/BottomBar';
import { Gate } from '../components/shell/Gate';
import { Header } from '../components/shell/Header';
import { Providers } from '../components/shell/Providers';
import { FirstSync } from '../components/sync/FirstSync';
import { useOnline } from '../hooks/useEngine';
import { useNotePlace } from '../hooks/useKeptTyping';
import { useLanguageReady } from '../hooks/useLanguageReady';
import { useRoleNotice } from '../hooks/useRoleNotice';
import { useSession } from '../hooks/useSession';
import { useSignOut } from '../hooks/useSignOut';
import { useFirstSync, useSyncState } from '../hooks/useSyncState';
import { useGoBack } from '../utils/navigation';

export { ErrorBoundary } from '../components/shell/ErrorBoundary';

const FIRST_SCREENS = ['index', 'sign-in'];

function ScreenHeader({ route, options }) {
  const { status } = useSession();
  const online = useOnline();
  const goBack = useGoBack();
  const onBack = FIRST_SCREENS.includes(route.name) ? undefined : goBack;
  return <Header title={options.title} onBack={onBack} offline={status === 'signedIn' && !online} />;
}

function GatedScreen({ children, ...props }) {
  const session = useSession();
  const firstSync = useFirstSync();
  const waits = session.status === 'signedIn' && firstSync && !props.route.name.startsWith('sync');
  return (
    <Gate {...props} session={session}>
      {waits ? <FirstSync {...firstSync} /> : children}
    </Gate>
  );
}

const openHome = () => router.dismissTo('/');
const openSync = () => router.navigate('/sync');

function SignedInBar() {
  const { t } = useTranslation();
  const { notices, dismissNotice, ...sync } = useSyncState();
  const signOut = useSignOut();
  useNotePlace();
  useRoleNotice();
  // The sync screen lists the notices itself.
  const notice = usePathname().startsWith('/sync') ? null : notices[0];
  return (
    <>
      {notice && (
        <AlertStrip
          tone="amber"
          text={t(notice.message)}
          onPress={openSync}
          onDismiss={() => dismissNotice(notice.id)}
          style={{ margin: space.sm }}
        />
      )}
      <BottomBar sync={sync} onHome={openHome} onSync={openSync} onSignOut={signOut} />
    </>
  );
}

const SCREEN_OPTIONS = {
  header: (props) => <ScreenHeader {...props} />,
  contentStyle: { backgroundColor: colors.page },
};

export default function RootLayout() {
  const { status } = useSession();
  if (!useLanguageReady()) return null;
  return (
    <Providers>
      <Stack screenOptions={SCREEN_OPTIONS} screenLayout={(props) => <GatedScreen {...props} />} />
      {status === 'signedIn' && <SignedInBar />}
    </Providers>
  );
}
