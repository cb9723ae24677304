import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports when the app enters or leaves the foreground, and when the radio connects. */
export function watchDevice({ onForeground, onConnected }) {
  // The radio is only a hint to try at once: the sync itself finds out whether the server answers. NetInfo's own
  // check, which by default goes to Google, would spend data for nothing.
  NetInfo.configure({ reachabilityUrl: '', reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });
  let connected = true;
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !connected) onConnected();
    connected = isConnected;
  });
  AppState.addEventListener('change', (state) => onForeground(state === 'active'));
}
