import { z } from 'zod';
import type { Route } from '@multipush/contract/route';
import { decodeUrlPart } from './forms.ts';
import { namesAfterLinks, splitForm, wordsLosingPlus, type FormNames } from './split-form.ts';

export const MAX_WARNINGS = 10;

export const unknownField = (name: string) => `ignored the unknown field "${name.slice(0, 100)}"`;

const quoted = (part: string) => `"${decodeUrlPart(part.slice(0, 100), { isLossy: true })}"`;

/** Splits a form, and adds to `warnings` wherever its sender may have meant a sign the other way. */
export function splitWithWarnings(form: string, names: FormNames, warnings: string[]) {
  let rejoined: string | undefined;
  const fields = splitForm(form, names, (piece) => (rejoined ??= piece));
  const afterLinks = namesAfterLinks(fields, names).slice(0, MAX_WARNINGS).map(quoted).join(', ');
  const [lostPlus] = Object.keys(wordsLosingPlus(fields, names));
  const doubts = [
    rejoined && `took ${quoted(rejoined)} for more of the text before its &, not for a field`,
    afterLinks && `took ${afterLinks} for the message's own, not for more of the link before it`,
    lostPlus && `took the + in ${quoted(lostPlus)} for a space`,
  ];
  for (const doubt of doubts) if (doubt) warnings.push(`${doubt}; --data-urlencode leaves no doubt`);
  return fields;
}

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
