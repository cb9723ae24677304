import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import files from '../locales';

export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'sw', label: 'Kiswahili' },
];
const STORAGE_KEY = 'language';

function sentencesOf(language) {
  const areas = files.keys().filter((path) => path.startsWith(`./${language}/`));
  return Object.assign({}, ...areas.map((path) => files(path)));
}

const i18n = createInstance();

// A key is the English sentence itself, so its full stops and colons separate nothing.
i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: Object.fromEntries(LANGUAGES.map(({ value }) => [value, { translation: sentencesOf(value) }])),
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
  initAsync: false,
});

export async function restoreLanguage() {
  await i18n.changeLanguage((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'en');
}

export async function chooseLanguage(language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

export default i18n;
