export interface PickedFile {
  readonly name: string;
  /** Known before reading, so that an oversized file can be refused at once. */
  readonly sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  readonly fileName: string;
  readonly mimeType: string;
  readonly content: string | Uint8Array;
}

/** Dimensions in points (1/72 inch). */
export interface PageLayout {
  readonly widthPt: number;
  readonly heightPt: number;
  /** Applied by iOS. Android takes the margin from the document's `@page` rule, which must be equal. */
  readonly marginPt: number;
}

export interface DocumentService {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  generatePdf(html: string, layout: PageLayout): Promise<Uint8Array>;
  copyText(text: string): Promise<void>;
  readClipboardText(): Promise<string>;
}
