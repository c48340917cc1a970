import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentService } from '../../src/services/documents/DocumentService';
import { getServiceUrl } from '../backend/backendAddresses';

/** Sharing is a download, and the dev backend's Chromium stands in for the device's print engine. */
export const browserDocumentService: DocumentService = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
  async shareFile({ fileName, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  async generatePdf(html, layout) {
    const response = await axios.post<ArrayBuffer>(
      `${getServiceUrl('control')}/pdf`,
      { html, layout },
      { responseType: 'arraybuffer' },
    );
    return new Uint8Array(response.data);
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  readClipboardText: () => navigator.clipboard.readText(),
};
