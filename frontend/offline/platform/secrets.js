import * as SecureStore from 'expo-secure-store';

/** Where the sign-in, with its token, is kept. */
export const secrets = {
  get: (key) => SecureStore.getItemAsync(key),
  set: (key, value) => SecureStore.setItemAsync(key, value),
  remove: (key) => SecureStore.deleteItemAsync(key),
};
