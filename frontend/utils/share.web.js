import { fileName } from './fileName';

const DOWNLOAD_MS = 60_000;

export async function shareCsv(name, text) {
  const url = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href: url, download: fileName(name, 'csv') }).click();
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_MS);
}

/** Opens the browser's print dialog, which saves PDFs. expo-print would print the app's own page. */
export async function sharePdf(name, html) {
  // A tablet's print dialog reads the frame after `print` has returned, so it stays until the next one.
  document.getElementById('printout')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: 'printout', title: name, srcdoc: html });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
