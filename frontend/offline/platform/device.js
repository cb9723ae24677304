import Constants from 'expo-constants';

export const defaultServerUrl = Constants.expoConfig?.extra?.serverUrl || null;

/** The app runs once on a tablet, so there is nobody to tell of a change. */
export const tabs = { tell: () => {}, listen: () => {} };
