import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { getErrorMessage } from '../../src/domain/errors';
import { printPdf } from './printPdf';
import { PRINT_PDF_PATH, printRequestSchema } from './printRequest';

function sendError(
  response: ServerResponse,
  statusCode: number,
  message: string,
): void {
  response.writeHead(statusCode, { 'Content-Type': 'text/plain' }).end(message);
}

async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { origin, host } = request.headers;
  if (request.method !== 'POST' || origin !== `http://${host}`) {
    sendError(response, 403, `${PRINT_PDF_PATH} requires a same-origin POST`);
    return;
  }
  try {
    const pdf = await printPdf(printRequestSchema.parse(await json(request)));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    sendError(response, 500, getErrorMessage(error));
  }
}

function addPrintEndpoint(server: ViteDevServer | PreviewServer): void {
  server.middlewares.use(PRINT_PDF_PATH, handlePrintRequest);
}

/** Adds the endpoint that prints posted HTML to a PDF with the local Chromium. */
export function createPrintPdfPlugin(): Plugin {
  return {
    name: 'print-pdf',
    configureServer: addPrintEndpoint,
    configurePreviewServer: addPrintEndpoint,
  };
}
