import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileName } from './fileName';

/** A4 in points. The printer's own default is US Letter. */
const A4 = { width: 595, height: 842 };
/** The page's own 16 mm, for iOS, which takes no margins from CSS. Android ignores these. */
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

/** Offers `text` to the tablet's share sheet as `<name>.csv`. */
export async function shareCsv(name, text) {
  const file = new File(Paths.cache, fileName(name, 'csv'));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: name });
}

/** Offers a page from `htmlDocument` to the share sheet as `<name>.pdf`. */
export async function sharePdf(name, html) {
  const printed = await printToFileAsync({ html, ...A4, margins: MARGINS });
  const file = new File(Paths.cache, fileName(name, 'pdf'));
  await new File(printed.uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
