const onNode = (displayName, folders) => ({
  displayName,
  transform: {},
  roots: ['valueobjects', 'backend', 'demo', 'frontend/__tests__'].map((folder) => `<rootDir>/${folder}`),
  testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.js`),
});

export default {
  testTimeout: 120_000,
  projects: [
    onNode('rules', ['valueobjects']),
    onNode('api', ['backend', 'demo']),
    onNode('offline', ['frontend/__tests__/offline', 'frontend/__tests__/proxies']),
  ],
};
