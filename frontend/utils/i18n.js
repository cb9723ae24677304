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

/**
 * A field's limit comes inside its message: "Use at most 3 decimals." Such a sentence is looked up with its numbers
 * taken out, as "Use at most {{0}} decimals."
 */
const numberedSentences = {
  type: 'postProcessor',
  name: 'numberedSentences',
  process(text, [key]) {
    if (text !== key) return text;
    const numbers = [];
    const pattern = key.replace(/-?\d+(?:[,.]\d+)*/g, (number) => `{{${numbers.push(number) - 1}}}`);
    return numbers.length > 0 && i18n.exists(pattern) ? i18n.t(pattern, { replace: { ...numbers } }) : text;
  },
};

// A key is the English sentence itself, so its full stops and colons separate nothing.
i18n
  .use(initReactI18next)
  .use(numberedSentences)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map(({ value }) => [value, { translation: sentencesOf(value) }])),
    keySeparator: false,
    nsSeparator: false,
    interpolation: { escapeValue: false },
    postProcess: numberedSentences.name,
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
