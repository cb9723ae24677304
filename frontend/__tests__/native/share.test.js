import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { shareCsv, sharePdf } from '../../utils/share';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function lastShared() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { name: uri.split('/').at(-1), mimeType, text: await new File(uri).text() };
}

test('Given a name with a slash, when a CSV is shared twice, then the newer text is offered under a safe name', async () => {
  await shareCsv('Rejects 01/03', 'an older, longer text');
  await shareCsv('Rejects 01/03', 'Rosé');

  expect(await lastShared()).toEqual({ name: 'Rejects-01-03.csv', mimeType: 'text/csv', text: 'Rosé' });
});

test('Given a page, when it is shared twice, then the newer A4 PDF is offered under its name', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const printed = new File(Paths.cache, 'printed.pdf');
    printed.create();
    printed.write(html);
    return { uri: printed.uri };
  });
  await sharePdf('INV-000001', 'first');
  await sharePdf('INV-000001', 'second');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'second',
    width: 595,
    height: 842,
    margins: { top: 45, right: 45, bottom: 45, left: 45 },
  });
  expect(await lastShared()).toEqual({ name: 'INV-000001.pdf', mimeType: 'application/pdf', text: 'second' });
});

test('Given a name with signs that a file URI cannot hold, when it is shared, then only its letters stay', async () => {
  await shareCsv('Mũthoni [casual] {2}', '\uFEFFname');

  expect((await lastShared()).name).toBe(encodeURI('Mũthoni-casual-2-.csv'));
  expect([...(await new File(shareAsync.mock.lastCall[0]).bytes()).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});
