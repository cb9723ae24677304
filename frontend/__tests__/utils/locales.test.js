import { readdirSync, readFileSync } from 'node:fs';
import { groupBy, RESOURCES } from '../../../valueobjects/index.js';
import files from '../../locales';
import i18n from '../../utils/i18n';
import { MODULES } from '../../utils/modules';
import { labelFor, wordFor } from '../../utils/words';

const wordsOf = (fields) =>
  Object.entries(fields).flatMap(([name, field]) => [
    labelFor(name),
    ...(field.options ?? []).map((value) => wordFor(value, name)),
    ...wordsOf(field.fields ?? {}),
  ]);

test('Given every field, choice, status, action refusal and module, when looked up, then each has Kiswahili', () => {
  const words = Object.values(RESOURCES).flatMap(({ fields, statuses = [], actions }) => [
    ...wordsOf(fields),
    ...statuses.map((status) => wordFor(status)),
    ...Object.values(actions).flatMap((action) => [
      ...wordsOf(action.fields),
      ...(action.refusal ? [action.refusal] : []),
    ]),
  ]);
  const all = [...words, ...MODULES.map(({ title }) => title)];

  expect(all.filter((word) => !i18n.getResource('sw', 'translation', word))).toEqual([]);
});

test('Given every Kiswahili sentence, when compared with its English, then it asks for no value that is not given', () => {
  const placeholders = (text) => text.match(/{{\w+}}/g) ?? [];
  const sentences = files
    .keys()
    .filter((path) => path.startsWith('./sw/'))
    .flatMap((path) => Object.entries(files(path)));

  expect(
    sentences.filter(([english, swahili]) => placeholders(swahili).some((name) => !english.includes(name))),
  ).toEqual([]);
});

test('Given the files of one language, when they are merged, then no sentence stands in two of them', () => {
  const entries = files
    .keys()
    .flatMap((path) => Object.keys(files(path)).map((key) => `${path.split('/')[1]}: ${key}`));
  const repeated = [...groupBy(entries, (entry) => entry)].filter(([, same]) => same.length > 1);

  expect(repeated.map(([entry]) => entry)).toEqual([]);
});

test('Given every sentence that a screen translates, when looked up, then each has Kiswahili', () => {
  const ALWAYS_ENGLISH = 'frontend/utils/invoiceDocument.js';
  const sentences = ['app', 'components', 'hooks', 'utils']
    .flatMap((folder) =>
      readdirSync(`frontend/${folder}`, { recursive: true }).map((path) => `frontend/${folder}/${path}`),
    )
    .filter((path) => path.endsWith('.js') && path !== ALWAYS_ENGLISH)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/\bt\(\s*(['"])(.+?)\1/g)].map((match) => match[2]));
  const known = (key) => i18n.getResource('sw', 'translation', key);

  expect(sentences).toContain('Close session');
  expect(sentences.filter((key) => !known(key) && !known(`${key}_other`))).toEqual([]);
});
