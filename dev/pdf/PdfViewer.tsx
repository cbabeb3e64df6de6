import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentType,
  type CSSProperties,
} from 'react';
import type { PdfViewerProps } from '../../src/platform/types';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { PdfPage } from './PdfPage';

async function openPdf(
  fileSystem: MemoryFileSystem,
  path: string,
): Promise<PDFDocumentProxy> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = new URL(
    'pdfjs-dist/build/pdf.worker.min.mjs',
    import.meta.url,
  ).href;
  // getDocument transfers data to its worker, so it receives a copy.
  const data = new Uint8Array(fileSystem.readBytes(path));
  return getDocument({ data }).promise;
}

function listPages(pdf: PDFDocumentProxy): Promise<PDFPageProxy[]> {
  return Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
  );
}

export function createPreviewPdfViewer(
  fileSystem: MemoryFileSystem,
): ComponentType<PdfViewerProps> {
  return function PdfViewer({ path, ...callbacks }) {
    const [pages, setPages] = useState<PDFPageProxy[]>([]);
    // As on the phone, only a change of path reloads the document.
    const callbacksRef = useRef(callbacks);
    useEffect(() => {
      callbacksRef.current = callbacks;
    });
    const handleError = useCallback(() => callbacksRef.current.onError(), []);

    useEffect(() => {
      let isCurrent = true;
      const pdfPromise = openPdf(fileSystem, path);
      pdfPromise.then(listPages).then(
        loadedPages => {
          if (isCurrent) {
            setPages(loadedPages);
            callbacksRef.current.onLoad(loadedPages.length);
          }
        },
        () => isCurrent && handleError(),
      );
      return () => {
        isCurrent = false;
        setPages([]);
        pdfPromise.then(pdf => pdf.destroy()).catch(() => {});
      };
    }, [path, handleError]);

    return (
      <div
        role="region"
        aria-label="PDF preview"
        tabIndex={0}
        style={VIEWER_STYLE}
      >
        {pages.map(page => (
          <PdfPage
            key={page.pageNumber}
            page={page}
            label={`Page ${page.pageNumber} of ${pages.length}`}
            onError={handleError}
          />
        ))}
      </div>
    );
  };
}

const VIEWER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  gap: 12,
  padding: 16,
  overflowY: 'auto',
};
