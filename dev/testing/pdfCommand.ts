import { buffer, json } from 'node:stream/consumers';

import type { PDFPageProxy } from 'pdfjs-dist';

import type { PageLayout } from '../../src/services/documents/DocumentService';
import { printPdf } from '../backend/printPdf';
import type { PdfContent } from './pdfProcess';

async function printInput(): Promise<Uint8Array> {
  const { html, layout } = (await json(process.stdin)) as { html: string; layout: PageLayout };
  return printPdf(html, layout);
}

async function extractPageText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  const texts = items.filter((item) => 'str' in item).map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str));
  return texts.join('').replace(/\s+/g, ' ');
}

async function readInput(): Promise<string> {
  // The package is an ES module, and tsx runs this file as CommonJS.
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = new Uint8Array(await buffer(process.stdin));
  const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const pageTexts = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, pageIndex) => pdf.getPage(pageIndex + 1).then(extractPageText)),
  );
  const content: PdfContent = { widthPt: width, heightPt: height, pageTexts, text: pageTexts.join(' ') };
  return JSON.stringify(content);
}

// `print` converts { html, layout } on stdin to a PDF on stdout. `read` converts a PDF to its `PdfContent`.
const convertInput = process.argv[2] === 'print' ? printInput : readInput;
void convertInput().then((output) => process.stdout.write(output));
