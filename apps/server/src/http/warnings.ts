import { z } from 'zod';
import type { Route } from '@multipush/contract/route';
import { decodeUrlPart } from './forms.ts';

export const MAX_WARNINGS = 10;

export const unknownField = (name: string) => `ignored the unknown field "${name.slice(0, 100)}"`;

export const bareAmpersand = (following: string) =>
  `took "${decodeUrlPart(following.slice(0, 100), { isLossy: true })}" for more of the text before its &, not for a field; --data-urlencode leaves no doubt`;

export const repliesWithWarnings = ({ reply }: Route) => reply instanceof z.ZodObject && 'warnings' in reply.shape;

const hasFields = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

function* droppedFields(given: unknown, parsed: unknown, path = ''): Generator<string> {
  if (!hasFields(given) || !hasFields(parsed)) return;
  for (const [name, value] of Object.entries(given)) {
    if (Object.hasOwn(parsed, name)) yield* droppedFields(value, parsed[name], `${path}${name}.`);
    else yield path + name;
  }
}

/** Adds to a reply's own warnings one for each field, at any depth, that parsing the body left out. */
export function warnOfUnknownFields(reply: { warnings?: string[] }, given: unknown, parsed: unknown) {
  const warnings = [...droppedFields(given, parsed).take(MAX_WARNINGS).map(unknownField), ...(reply.warnings ?? [])];
  return { ...reply, warnings: warnings.length > 0 ? warnings : undefined };
}
