import type { DocumentService, PickedFile, SharedFile } from '../../src/services/documents/DocumentService';

export class FakeDocumentService implements DocumentService {
  /** What the next `pickFile` returns; null is a cancelled picker. */
  pickedFile: { readonly name: string; readonly bytes: Uint8Array } | null = null;
  clipboardText = '';
  readonly sharedFiles: SharedFile[] = [];

  /** Returns the HTML's bytes. A test that needs a real PDF assigns a print engine. */
  generatePdf: DocumentService['generatePdf'] = async (html) => new TextEncoder().encode(html);

  async pickFile(): Promise<PickedFile | null> {
    if (!this.pickedFile) return null;
    const { name, bytes } = this.pickedFile;
    return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async readClipboardText(): Promise<string> {
    return this.clipboardText;
  }
}
