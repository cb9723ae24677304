import { string } from '@json2csv/formatters';
import { Parser } from '@json2csv/plainjs';

const BYTE_ORDER_MARK = '\ufeff';
const quoted = string();

// A spreadsheet runs what starts like a formula, and turns a block named `1-2` or `007` into a date or a number.
// A leading tab keeps either as text and, unlike an apostrophe, does not show.
const WOULD_NOT_STAY_TEXT = /^[=+\-@＝＋－＠]|^(?!\d{4}-\d\d-\d\d$)\d[\d\s.,:/%eE-]*$/;

const asText = (value) => quoted(WOULD_NOT_STAY_TEXT.test(value) ? `\t${value}` : value);

/** CSV that Excel opens with its accents, and with numbers as numbers. */
export const toCsv = (columns, rows) =>
  BYTE_ORDER_MARK +
  new Parser({ fields: columns, eol: '\r\n', formatters: { string: asText, header: quoted } }).parse(rows);
