import expo from 'eslint-config-expo/flat.js';
import jest from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** The folders of its own side that each layer may import, besides `utils` and `config`. */
const LAYERS = {
  backend: {
    routes: ['controllers', 'middleware'],
    middleware: ['services'],
    controllers: ['services'],
    commands: ['services'],
    services: ['models'],
    models: ['migrations'],
    utils: [],
    config: [],
  },
  frontend: {
    app: ['components', 'hooks'],
    components: ['assets'],
    hooks: ['offline', 'proxies'],
    offline: [],
    proxies: [],
    utils: ['locales'],
  },
};

const zones = [
  ...Object.entries(LAYERS).flatMap(([side, layers]) =>
    Object.entries(layers).map(([layer, allowed]) => ({
      target: `./${side}/${layer}`,
      from: `./${side}`,
      except: [...new Set([layer, 'utils', 'config', 'node_modules', ...allowed])].map((folder) => `./${folder}`),
    })),
  ),
  { target: './valueobjects', from: ['./backend', './frontend'] },
  { target: './backend', from: './frontend' },
  { target: './frontend/!(__tests__)/**', from: './backend' },
  { target: './backend/migrations', from: '.', except: ['./backend/migrations', './node_modules'] },
];

const banned = (...paths) => ({ 'no-restricted-imports': ['error', ...paths] });

export default defineConfig([
  globalIgnores(['frontend/dist/', '**/.expo/', 'data/', 'test-results/']),
  expo,
  {
    languageOptions: { globals: globals.node },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['frontend/{app,components,hooks,utils}/**'], rules: banned('axios') },
  { files: ['frontend/offline/**'], rules: banned('axios', 'react') },
  // These are installed only for a benchmark run.
  { files: ['benchmarks/**'], rules: { 'import/no-unresolved': ['error', { ignore: ['^pouchdb-', '^autocannon$'] }] } },
  {
    files: ['**/__tests__/**'],
    plugins: { jest },
    languageOptions: { globals: globals.jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
    },
  },
]);
