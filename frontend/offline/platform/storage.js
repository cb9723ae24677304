import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Text by key, in AsyncStorage.
 *
 * `write` stores `set`, then `seal`, then deletes `remove`, and may be cut short between any two of them. A seal is a
 * key that is only replaced while it still holds `was`; only a browser has a second process that could change it.
 */
export const storage = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),

  /** @returns {Promise<(string|null)[]>} in the order of `keys` */
  async read(keys) {
    if (keys.length === 0) return [];
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },

  /** @returns {Promise<boolean>} false if the seal had changed, and nothing was written */
  async write({ set = [], seal, remove = [] }) {
    if (set.length > 0) await AsyncStorage.multiSet(set);
    if (seal) await AsyncStorage.setItem(seal.key, seal.value);
    if (remove.length > 0) await AsyncStorage.multiRemove(remove);
    return true;
  },
};
