import * as z from 'zod';

/** The endpoint of the preview's server that prints HTML. */
export const PRINT_PDF_PATH = '/print-pdf';

export const printRequestSchema = z.object({
  html: z.string(),
  page: z.object({
    width: z.number().positive(),
    height: z.number().positive(),
    margin: z.number().nonnegative(),
  }),
});

export type PrintRequest = z.output<typeof printRequestSchema>;
