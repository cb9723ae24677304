// What a tablet and Metro provide, and Jest does not.
import 'react-native-gesture-handler/jestSetup';

// Hermes has none of these, so the app must manage without.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];
delete globalThis.crypto;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes) }));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

// Testing Library makes every press on one spot, where two in a row would be a double tap.
jest.mock('../../utils/secondTap', () => ({ isSecondTap: () => false }));

// The icon font would load after a test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

jest.mock('../../locales', () => {
  const requireContext = require('expo-router/build/testing-library/require-context-ponyfill').default;
  return requireContext(require('node:path').join(__dirname, '../../locales'), true, /\.json$/);
});
