import { colors } from './colors';
import { cellText, filledPairs, valueText } from './columns';
import i18n from './i18n';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
const escape = (text) => String(text).replace(/[&<>"']/g, (character) => ENTITIES[character]);

const STYLE = `
  @page { size: A4; margin: 16mm }
  body { margin: 0; font: 10.5pt/1.4 system-ui, sans-serif; color: ${colors.text}; print-color-adjust: exact;
    -webkit-print-color-adjust: exact }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 8mm; border-bottom: 2px solid ${colors.primary} }
  h1 { margin: 0 0 2mm; font-size: 19pt; color: ${colors.primary} }
  h2 { margin: 7mm 0 0; font-size: 12pt; break-after: avoid }
  p, dt { color: ${colors.muted} }
  dl { display: grid; grid-template-columns: max-content 1fr; gap: 1mm 8mm; margin: 5mm 0; break-inside: avoid }
  dd { margin: 0; font-weight: 600 }
  table { width: 100%; margin: 4mm 0; border-collapse: collapse }
  table.wide { font-size: 8pt }
  .wide th, .wide td { padding: 1.2mm }
  th, td { padding: 1.5mm 2mm; text-align: left; overflow-wrap: break-word }
  th { background: ${colors.primary}; color: ${colors.onStrong} }
  tr { break-inside: avoid }
  tbody tr:nth-child(even) { background: ${colors.zebra} }
  .number { text-align: right; font-variant-numeric: tabular-nums }
  td.number { white-space: nowrap }
  .totals td { border-top: 2px solid ${colors.primary}; font-weight: 700 }`;

/** More columns than this fit across A4 only in smaller type. */
const ROOMY_COLUMNS = 6;

function table({ columns, rows, totals }, language) {
  const line = (tag, textOf) =>
    columns
      .map(
        (column, index) =>
          `<${tag}${column.numeric ? ' class="number"' : ''}>${escape(textOf(column, index))}</${tag}>`,
      )
      .join('');
  const total = (column, index) =>
    column.key in totals ? cellText(column, totals) : index === 0 ? i18n.t('Total', { lng: language }) : '';
  // The totals are not a <tfoot>, which would be repeated on every page as if it were that page's sum.
  return `<table${columns.length > ROOMY_COLUMNS ? ' class="wide"' : ''}><thead><tr>${line('th', (column) => column.title)}</tr></thead><tbody>
    ${rows.map((row) => `<tr>${line('td', (column) => cellText(column, row))}</tr>`).join('')}
    ${totals ? `<tr class="totals">${line('td', total)}</tr>` : ''}</tbody></table>`;
}

const details = (pairs) =>
  `<dl>${filledPairs(pairs)
    .map(([label, value]) => `<dt>${escape(label)}</dt><dd>${escape(valueText(value))}</dd>`)
    .join('')}</dl>`;

const section = (part, language) =>
  [
    part.heading && `<h2>${escape(part.heading)}</h2>`,
    part.details && details(part.details),
    part.columns && table(part, language),
    part.note && `<p>${escape(part.note)}</p>`,
  ]
    .filter(Boolean)
    .join('');

/**
 * The page of every PDF. It takes only text, and escapes all of it.
 * @param {{ title: string, company: string, sections: object[], language?: string }} page
 *   A section has any of `heading`, `details` (as `Details`), `columns` with `rows` and `totals` (as `Table`), `note`.
 */
export function htmlDocument({ title, company, sections, language = i18n.language }) {
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><title>${escape(title)}</title>
    <style>${STYLE}</style></head><body><header><h1>${escape(title)}</h1><strong>${escape(company)}</strong></header>
    ${sections.map((part) => section(part, language)).join('')}</body></html>`;
}
