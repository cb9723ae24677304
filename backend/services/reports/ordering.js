import { compareNames } from '../../../valueobjects/index.js';

/** Orders rows by some text columns as the app's lists do. */
export const byColumns =
  (...columns) =>
  (a, b) =>
    columns.reduce((order, column) => order || compareNames(a[column] ?? '', b[column] ?? ''), 0);
