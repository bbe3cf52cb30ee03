import { z } from 'zod';

export const count = (byDefault: number) =>
  z.coerce
    .number('must be a whole number')
    .int('must be a whole number')
    .min(1, 'must be 1 or more')
    .default(byDefault);

export const httpUrl = z.url({
  protocol: /^https?$/,
  error: 'must be an address that starts with http:// or https://',
});

/** Without a trailing slash, so that a path can be appended. */
export const baseUrl = httpUrl
  .refine((url) => !/[?#]/.test(url), 'must be an address without ? or #')
  .overwrite((url) => url.replace(/\/+$/, ''));

export const commaList = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
