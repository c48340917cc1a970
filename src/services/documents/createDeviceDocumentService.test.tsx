import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDeviceDocumentService } from './createDeviceDocumentService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const A4_LAYOUT = { widthPt: 595, heightPt: 842, marginPt: 30 };
const ROUTE_FILE = { fileName: 'Route.gpx', mimeType: 'application/gpx+xml', content: '<gpx/>' };

function createCacheFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(bytes));
  return file;
}

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceDocumentService().pickFile()).toBeNull();
});

it('returns the size of a picked file for which the picker reports none', async () => {
  const { uri } = createCacheFile('picked', [1, 2, 3]);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'route' }] });

  expect(await createDeviceDocumentService().pickFile()).toMatchObject({ name: 'route', sizeBytes: 3 });
});

it('shares a file with the given name and content', async () => {
  await createDeviceDocumentService().shareFile(ROUTE_FILE);

  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['Route.gpx', '<gpx/>']);
});

it('deletes shared files at the next launch', async () => {
  await createDeviceDocumentService().shareFile(ROUTE_FILE);

  createDeviceDocumentService();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

it('returns the bytes of the printed PDF and deletes its temporary file', async () => {
  const pdfFile = createCacheFile('print.pdf', [37, 80, 68, 70]);
  printToFileAsync.mockResolvedValue({ uri: pdfFile.uri });

  const bytes = await createDeviceDocumentService().generatePdf('<p>Text</p>', A4_LAYOUT);

  expect([...bytes]).toEqual([37, 80, 68, 70]);
  expect(pdfFile.exists).toBe(false);
});
