import type { PDFPageProxy } from 'pdfjs-dist';
import {
  useEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';

/** Canvas pixels per point. A page stays sharp on a phone-sized, high-density display. */
const RENDER_SCALE = 2;

interface PdfPageProps {
  page: PDFPageProxy;
  label: string;
  onError(): void;
}

/** Draws the page, and stores its text as the canvas's accessible fallback content. */
async function drawPage(
  page: PDFPageProxy,
  canvas: HTMLCanvasElement,
): Promise<void> {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvasContext: canvas.getContext('2d')!, viewport })
    .promise;
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
}

/** One page, drawn when it first scrolls into view. */
export function PdfPage({ page, label, onError }: PdfPageProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current!;
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        // Unmounting destroys the document, which rejects a pending draw.
        drawPage(page, canvas).catch(() => canvas.isConnected && onError());
      }
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page, onError]);

  const { width, height } = page.getViewport({ scale: 1 });
  return (
    <canvas
      ref={canvasRef}
      role="group"
      aria-label={label}
      style={{ ...PAGE_STYLE, aspectRatio: width / height }}
    />
  );
}

const PAGE_STYLE: CSSProperties = {
  flex: 'none',
  width: '100%',
  background: '#FFFFFF',
  boxShadow: '0 1px 4px rgb(6 11 24 / 20%)',
};
