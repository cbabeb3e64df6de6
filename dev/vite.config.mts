import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { createPrintPdfPlugin } from './pdf/printPdfPlugin';

// The plugin's imports need Vite's default config loader, which bundles them.
process.env.VITE_CONFIG_NATIVE_IGNORE_WARNING = 'true';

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
