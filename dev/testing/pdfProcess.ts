import { execFileSync } from 'node:child_process';

import type { PageLayout } from '../../src/services/documents/DocumentService';

const MAX_OUTPUT_BYTES = 64 * 1024 ** 2;

export interface PdfContent {
  readonly widthPt: number;
  readonly heightPt: number;
  /** Each run of whitespace is one space. */
  readonly pageTexts: readonly string[];
  readonly text: string;
}

/** Runs in a child process, because jest's React Native environment cannot load Playwright or PDF.js. */
function runPdfCommand(mode: 'print' | 'read', input: string | Uint8Array): Buffer {
  const nodeArguments = ['--import', 'tsx', 'dev/testing/pdfCommand.ts', mode];
  return execFileSync(process.execPath, nodeArguments, { input, maxBuffer: MAX_OUTPUT_BYTES });
}

export async function generateRealPdf(html: string, layout: PageLayout): Promise<Uint8Array> {
  return runPdfCommand('print', JSON.stringify({ html, layout }));
}

export function readPdf(bytes: string | Uint8Array): PdfContent {
  return JSON.parse(runPdfCommand('read', bytes).toString()) as PdfContent;
}
