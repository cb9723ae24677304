import android from 'jest-expo/android/jest-preset.js';

const onNode = (displayName, folders) => ({
  displayName,
  transform: {},
  roots: ['valueobjects', 'backend', 'demo', 'frontend/__tests__'].map((folder) => `<rootDir>/${folder}`),
  testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.js`),
});

// A test file's name says what it needs: MariaDB (`npm run test:mariadb`), SQLite, or Linux.
const OUT_OF_REACH = [process.env.TEST_MYSQL_URL ? 'sqlite' : 'mariadb', process.platform !== 'linux' && 'linux'];
const testPathIgnorePatterns = OUT_OF_REACH.filter(Boolean).map((need) => `\\.${need}\\.[^/]*js$`);

/** The app as Android runs it, on React Native's own stand-ins for what is native. */
const screens = {
  displayName: 'screens',
  preset: 'jest-expo',
  haste: android.haste,
  moduleFileExtensions: android.moduleFileExtensions,
  runtime: '<rootDir>/frontend/__tests__/support/runtime.cjs',
  roots: ['<rootDir>/frontend'],
  testMatch: ['<rootDir>/frontend/__tests__/{screens,components,hooks,native,utils}/**/*.test.js'],
  setupFiles: ['<rootDir>/frontend/__tests__/support/device.js'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { ...android.transform['\\.[jt]sx?$'][1], presets: ['babel-preset-expo'] }],
  },
  // These are published as source or as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!@?react-native|@?expo|standard-navigation|uuid|d3-|internmap)'],
};

export default {
  testTimeout: 120_000,
  projects: [
    onNode('rules', ['valueobjects']),
    { ...onNode('api', ['backend', 'demo']), testPathIgnorePatterns },
    onNode('offline', ['frontend/__tests__/offline', 'frontend/__tests__/proxies']),
    screens,
  ],
};
