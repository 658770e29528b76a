import { z } from 'zod';

/** A list to read. A multipart form sends a `file` instead. */
export const listInput = z.object({ text: z.string().optional() });
