import type { PDFPageProxy } from 'pdfjs-dist';

async function mapPages<Result>(
  bytes: Uint8Array,
  readPage: (page: PDFPageProxy) => Result | Promise<Result>,
): Promise<Result[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // getDocument detaches the buffer of data, so it receives a copy.
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  try {
    return await Promise.all(
      Array.from({ length: pdf.numPages }, (_, index) =>
        pdf.getPage(index + 1).then(readPage),
      ),
    );
  } finally {
    await pdf.destroy();
  }
}

/** Returns the text of each page, with every run of whitespace as one space. */
export function readPdfPages(bytes: Uint8Array): Promise<string[]> {
  return mapPages(bytes, async page => {
    const { items } = await page.getTextContent();
    return items
      .map(item => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
      .join('')
      .replace(/\s+/g, ' ')
      .trim();
  });
}

/** Returns the size of each page, in points. */
export function readPdfPageSizes(
  bytes: Uint8Array,
): Promise<{ width: number; height: number }[]> {
  return mapPages(bytes, page => {
    const { width, height } = page.getViewport({ scale: 1 });
    return { width, height };
  });
}
