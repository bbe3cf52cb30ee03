// Other tools' requests are never refused for the shape of a field, so none of these schemas can fail.
import { z } from 'zod';

/** The most that any dialect or hook takes in one request. */
export const DIALECT_REQUEST_BYTES = 4 * 1024 * 1024;
/** Enough for that many bytes of real alerts, while a million empty ones would stall the server. */
export const DIALECT_JSON_VALUES = 150_000;

const isObject = (value: unknown) => typeof value === 'object' && value !== null && !Array.isArray(value);

function toText(value: unknown) {
  if (value == null || value === '') return undefined;
  if (typeof value === 'string') return value;
  if (Array.isArray(value) && value.every((item) => typeof item === 'string')) return value.join(', ') || undefined;
  return JSON.stringify(value);
}

/** Any value as text. Many tools send "" or null for a field that is not set. */
export const Text = z.preprocess(toText, z.string().optional()).optional();

export const Numeric = z
  .preprocess((value) => {
    const number = Number(toText(value));
    return Number.isFinite(number) ? number : undefined;
  }, z.number().optional())
  .optional();

export const maybe = <Part extends z.ZodType>(part: Part) =>
  z.preprocess((value) => (isObject(value) ? value : undefined), part.optional()).optional();

export const many = <Item extends z.ZodType>(item: Item) =>
  z.preprocess((value) => (Array.isArray(value) ? value.filter(isObject) : []), z.array(item)).optional();

export const rowsOf = <Item extends z.ZodType>(item: Item) =>
  z.preprocess((value) => (Array.isArray(value) ? value : []), z.array(many(item))).optional();

export const Labels = maybe(z.record(z.string(), Text));
