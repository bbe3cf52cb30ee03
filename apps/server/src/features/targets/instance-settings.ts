import { isFieldInUse } from '@multipush/contract/channels';
import type { InstanceSettings } from '@multipush/contract/instances';
import { fitsIn, singleLine } from '@multipush/contract/text';
import type { InstanceChannel, InstanceTarget } from '../../channels/channel.ts';
import { invalidField } from '../../http/api-error.ts';

type Field = InstanceChannel['fields'][number];

const LONGEST_LINE = 200;

const pathOf = (name: string) => (name === 'url' || name === 'secret' ? name : `options.${name}`);

function faultInUrl(text: string) {
  const url = URL.parse(text);
  if (!url || !/^https?:$/.test(url.protocol)) return 'must start with http:// or https://';
  return url.username || url.password ? 'must not hold a user name or password' : undefined;
}

function faultIn({ kind, required, choices, check }: Field, value: string | undefined) {
  if (!value) return required ? 'must not be empty' : undefined;
  if (kind === 'text' && !fitsIn(value, LONGEST_LINE)) return `must be at most ${LONGEST_LINE} characters`;
  const allowed = choices?.map((choice) => choice.value);
  if (allowed && !allowed.includes(value)) return `must be one of ${allowed.join(', ')}`;
  return (kind === 'url' ? faultInUrl(value) : undefined) ?? check?.(value);
}

function readValue({ kind, choices, restore }: Field, given = '', stored?: string) {
  if (kind === 'lines') return restore?.(given, stored) ?? given;
  const line = singleLine(given);
  return choices?.find(({ value }) => value.toLowerCase() === line.toLowerCase())?.value ?? line;
}

/** Lays what was typed over what is stored, and checks the result against the fields that the channel declares. */
export function toTarget(
  channel: InstanceChannel,
  typed: Partial<InstanceSettings>,
  stored?: InstanceTarget,
): InstanceTarget {
  const given: Partial<Record<string, string>> = {
    ...stored?.options,
    ...typed.options,
    url: typed.url ?? stored?.url,
    secret: typed.secret === undefined ? stored?.secret : (typed.secret ?? undefined),
  };
  const stray = Object.keys(given).find((name) => given[name] && !channel.fields.some((field) => field.name === name));
  if (stray) throw invalidField(pathOf(stray.slice(0, 40)), `${channel.name.en} has no such field`);

  const values: Partial<Record<string, string>> = {};
  for (const field of channel.fields) {
    if (field.onlyWith && !isFieldInUse(field, values)) {
      const fault = `needs ${field.onlyWith.name} to be ${field.onlyWith.values.join(' or ')}`;
      if (typed.options?.[field.name]) throw invalidField(pathOf(field.name), fault);
      continue;
    }
    const value = readValue(field, given[field.name], stored?.options[field.name]) || field.initial;
    const fault = faultIn(field, value);
    if (fault) throw invalidField(pathOf(field.name), fault);
    if (value) values[field.name] = value;
  }
  const { url = '', secret, ...options } = values;
  channel.check?.({ url, secret, options });
  return { url, secret, options };
}

export function shownOptions({ fields }: InstanceChannel, { options }: InstanceTarget) {
  const shown = Object.entries(options).map(([name, value = '']): [string, string] => [
    name,
    fields.find((field) => field.name === name)?.conceal?.(value) ?? value,
  ]);
  return Object.fromEntries(shown);
}
