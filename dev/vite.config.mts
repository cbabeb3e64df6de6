import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { createPrintPdfPlugin } from './pdf/printPdfPlugin';

const server = { host: '127.0.0.1', port: 3100, strictPort: true };

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw(), createPrintPdfPlugin()],
  server,
  preview: server,
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
});
