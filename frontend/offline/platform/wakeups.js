import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * Reports when the app enters or leaves the foreground, and when the radio connects.
 * @returns {() => void} stops reporting
 */
export function watchDevice(serverUrl, { onForeground, onConnected }) {
  // The radio is only a hint to try at once: the sync itself finds out whether the server answers. NetInfo's own
  // check, which by default goes to Google, would spend data for nothing.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityShouldRun: () => false,
    shouldFetchWiFiSSID: false,
  });
  let connected = true;
  const stopRadio = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !connected) onConnected();
    connected = isConnected;
  });
  const appState = AppState.addEventListener('change', (state) => onForeground(state === 'active'));
  return () => {
    stopRadio();
    appState.remove();
  };
}
