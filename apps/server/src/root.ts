import { join } from 'node:path';

/** A file of the checkout, or of the built output, which keeps the same layout. */
export const fromRoot = (path: string) => join(import.meta.dirname, '../../..', path);
