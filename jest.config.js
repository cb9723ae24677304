const onNode = (displayName, folders) => ({
  displayName,
  transform: {},
  roots: ['valueobjects', 'backend', 'demo', 'frontend/__tests__'].map((folder) => `<rootDir>/${folder}`),
  testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.js`),
});

// A test file's name says what it needs: MariaDB (`npm run test:mariadb`), SQLite, or Linux.
const OUT_OF_REACH = [process.env.TEST_MYSQL_URL ? 'sqlite' : 'mariadb', process.platform !== 'linux' && 'linux'];
const testPathIgnorePatterns = OUT_OF_REACH.filter(Boolean).map((need) => `\\.${need}\\.[^/]*js$`);

export default {
  testTimeout: 120_000,
  projects: [
    onNode('rules', ['valueobjects']),
    { ...onNode('api', ['backend', 'demo']), testPathIgnorePatterns },
    onNode('offline', ['frontend/__tests__/offline', 'frontend/__tests__/proxies']),
  ],
};
