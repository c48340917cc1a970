import * as Clipboard from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from './DocumentService';

export function createDeviceDocumentService(): DocumentService {
  // A receiving app can read a shared file after shareAsync resolves, so the files are deleted at the next launch.
  const shareDirectory = new Directory(Paths.cache, 'shared');
  if (shareDirectory.exists) shareDirectory.delete();

  return {
    async pickFile() {
      // No type filter: route files are recognised by content, and often arrive as application/octet-stream.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
    },
    async shareFile({ fileName, mimeType, content }) {
      const file = new File(shareDirectory, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },
    async generatePdf(html, { widthPt, heightPt, marginPt }) {
      const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
      // textZoom keeps Android's system font scale out of the document.
      const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt, margins, textZoom: 100 });
      const file = new File(uri);
      const bytes = await file.bytes();
      file.delete();
      return bytes;
    },
    async copyText(text) {
      await Clipboard.setStringAsync(text);
    },
    readClipboardText: () => Clipboard.getStringAsync(),
  };
}
