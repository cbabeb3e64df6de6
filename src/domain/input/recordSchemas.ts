import * as z from 'zod';

/** An id is opaque text. It is never used as a path or URL. */
export const idSchema = z.string().min(1).max(200);

/** Missing or null text becomes the empty string. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform(text => text ?? '');
