import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream, type PDFPage } from 'pdf-lib';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { ContentError } from '../ContentError';

interface Position {
  /** Points from the left edge of the page. */
  x: number;
  /** Points from the bottom edge of the page to the text baseline or to the bottom of the image. */
  y: number;
}

export type TextElement = Position & { kind: 'text'; text: string };
export type ImageElement = Position & { kind: 'image'; bytes: Uint8Array };
export type PdfElement = TextElement | ImageElement;

/** Matches `width 0 0 height x y cm /name Do` and captures x, y and name. */
const IMAGE_OPERATOR_PATTERN = /(\S+)\s+(\S+)\s+cm\s+\/(\S+)\s+Do\b/g;

/** Reads the raw streams with pdf-lib: the operator list of pdfjs decodes every image and is ten times slower. */
function readPageImages(page: PDFPage): ImageElement[] {
  const { Contents: contents, XObject: xObjects } = page.node.normalizedEntries();
  const operators = (contents?.asArray() ?? [])
    .map((reference) => page.doc.context.lookup(reference))
    .filter((stream) => stream instanceof PDFRawStream)
    .map((stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'))
    .join('\n');

  return [...operators.matchAll(IMAGE_OPERATOR_PATTERN)].flatMap(([, x, y, name = '']): ImageElement[] => {
    const stream = xObjects.lookup(PDFName.of(name));
    if (!(stream instanceof PDFRawStream)) return [];
    return [{ kind: 'image', x: Number(x), y: Number(y), bytes: stream.contents }];
  });
}

async function readPages(pdfBytes: Uint8Array): Promise<PdfElement[]> {
  const imageDocument = await PDFDocument.load(pdfBytes, { throwOnInvalidObject: true });
  // pdfjs takes ownership of `data`, so it receives a copy.
  const textDocument = await getDocument({
    data: new Uint8Array(pdfBytes),
    verbosity: VerbosityLevel.ERRORS,
  }).promise;

  const elements: PdfElement[] = [];
  for (const [pageIndex, page] of imageDocument.getPages().entries()) {
    const { items } = await (await textDocument.getPage(pageIndex + 1)).getTextContent();
    const texts = items.flatMap((item): TextElement[] =>
      'str' in item && item.str.trim() !== ''
        ? [
            {
              kind: 'text',
              x: Number(item.transform[4]),
              y: Number(item.transform[5]),
              text: item.str.trim(),
            },
          ]
        : [],
    );
    elements.push(...[...texts, ...readPageImages(page)].sort((a, b) => b.y - a.y || a.x - b.x));
  }
  await textDocument.destroy();
  return elements;
}

/** Returns every text line and image of the PDF in reading order. */
export async function readPdfElements(pdfBytes: Uint8Array): Promise<PdfElement[]> {
  try {
    return await readPages(pdfBytes);
  } catch (error) {
    throw new ContentError(`The question list is not a readable PDF: ${String(error)}`);
  }
}
