const Runtime = require('jest-runtime').default;

/**
 * The other Jest projects load ES modules as Node does. Metro compiles them to CommonJS, and so must this project:
 * React Native's own mocks depend on it.
 */
module.exports = class CommonJsRuntime extends Runtime {
  unstable_shouldLoadAsEsm() {
    return false;
  }
};
