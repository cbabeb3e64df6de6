import { createId } from '../../src/domain/createId';
import type { PdfRenderer } from '../../src/platform/types';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { PRINT_PDF_PATH, type PrintRequest } from './printRequest';

const PRINT_TIMEOUT_MILLISECONDS = 120_000;

/** Prints through the preview's server; see printPdfPlugin.ts. */
export function createPreviewPdfRenderer(
  fileSystem: MemoryFileSystem,
): PdfRenderer {
  return {
    async renderPdf(html, page) {
      const response = await fetch(PRINT_PDF_PATH, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ html, page } satisfies PrintRequest),
        signal: AbortSignal.timeout(PRINT_TIMEOUT_MILLISECONDS),
      });
      if (!response.ok) {
        throw new Error(await response.text());
      }
      const path = `${fileSystem.cacheDirectory}/${createId()}.pdf`;
      fileSystem.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
      return path;
    },
  };
}
