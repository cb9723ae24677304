const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Orders rows by some text columns as people expect: Block 2 before Block 10, whatever the letter case. */
export const byColumns =
  (...columns) =>
  (a, b) =>
    columns.reduce((order, column) => order || collator.compare(a[column] ?? '', b[column] ?? ''), 0);
