import { exists } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createId } from '../../domain/createId';
import type { PageLayout, PdfRenderer } from '../types';
import { TEMPORARY_FILE_PREFIX } from './staleCacheFiles';

/** Longer than the library's own 30 s on Android. On iOS the library has no timeout. */
export const RENDER_TIMEOUT_MS = 60_000;

/**
 * Android takes its margins from the document's @page rule and ignores padding.
 * iOS takes them from padding, but recent WebKit versions also subtract the
 * @page margin from the padded area, which changes the scale and the page breaks.
 */
const PAGE_MARGIN_OVERRIDE =
  Platform.OS === 'ios' ? '<style>@page { margin: 0; }</style>' : '';

function applyTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`generatePDF timed out after ${RENDER_TIMEOUT_MS} ms`),
        ),
      RENDER_TIMEOUT_MS,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function convertHtml(html: string, page: PageLayout): Promise<string> {
  // shouldPrintBackgrounds stays unset, because the library applies it to the web
  // view off the main thread. The CSS print-color-adjust works on both platforms.
  const { filePath } = await applyTimeout(
    generatePDF({
      html: html + PAGE_MARGIN_OVERRIDE,
      fileName: `${TEMPORARY_FILE_PREFIX}${createId()}`,
      width: page.width,
      height: page.height,
      padding: page.margin,
      bgColor: '#FFFFFF',
    }),
  );
  // iOS resolves even when writing the file failed.
  if (!(await exists(filePath))) {
    throw new Error(`generatePDF wrote no file at ${filePath}`);
  }
  return filePath;
}

/** Renders one document at a time, because the library has one web view and one promise. */
export function createPdfRenderer(): PdfRenderer {
  let previousRender: Promise<unknown> = Promise.resolve();
  return {
    renderPdf(html, page) {
      const render = previousRender.then(() => convertHtml(html, page));
      previousRender = render.catch(() => {});
      return render;
    },
  };
}
