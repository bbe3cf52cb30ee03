import { type ChannelInfo, type InstanceField, isFieldInUse } from '@multipush/contract/channels';
import { type Instance, NewInstance } from '@multipush/contract/instances';
import { get } from 'react-hook-form';
import { z } from 'zod';
import { changedFields } from '../forms/use-editor.ts';

const Values = NewInstance.pick({ name: true, code: true }).extend({
  isDefault: z.boolean(),
  url: z.string(),
  secret: z.string(),
  options: z.record(z.string(), z.string()),
  /** The server never shows a stored secret, so an empty field may stand for one. */
  keepsSecret: z.boolean(),
});
type InstanceValues = z.infer<typeof Values>;

type Body = z.input<typeof NewInstance>;

/** Where a field's value sits, in the form and in the request alike. */
export const pathOf = ({ name }: InstanceField): 'url' | 'secret' | `options.${string}` =>
  name === 'url' || name === 'secret' ? name : `options.${name}`;

export function initialValues({ fields, count }: ChannelInfo, instance?: Instance): InstanceValues {
  const stored: Record<string, string | undefined> = { ...instance?.options, url: instance?.url };
  const entries = fields.map(({ name, initial = '' }) => [name, stored[name] ?? initial] as const);
  const { url = '', secret = '', ...options } = Object.fromEntries(entries);
  const { name = '', code = '', isDefault = count === 0, hasSecret = false } = instance ?? {};
  return { name, code, isDefault, url, secret, options, keepsSecret: hasSecret };
}

/** Checks what a channel's fields declare. Its own further rules come back from the server, on the field at fault. */
export const schemaFor = ({ fields }: ChannelInfo, needsHttp: string) =>
  Values.superRefine((values, context) => {
    for (const field of fields.filter((each) => isFieldInUse(each, values.options))) {
      const path = pathOf(field);
      const value = String(get(values, path, '')).trim();
      const refuse = (message: string) => context.addIssue({ code: 'custom', path: path.split('.'), message });
      const hasStandIn = path === 'secret' ? values.keepsSecret : Boolean(field.initial);
      if (!value && field.required && !hasStandIn) refuse('must not be empty');
      if (value && field.kind === 'url' && !/^https?:\/\//i.test(value)) refuse(needsHttp);
    }
  });

export const settingsOf = (
  { fields }: ChannelInfo,
  { url, secret, keepsSecret, options }: Omit<InstanceValues, 'name' | 'code' | 'isDefault'>,
) => ({
  url: url.trim() || (fields.find(({ name }) => name === 'url')?.initial ?? ''),
  secret: secret.trim() || (keepsSecret ? undefined : null),
  options: {
    ...options,
    ...Object.fromEntries(fields.flatMap((field) => (isFieldInUse(field, options) ? [] : [[field.name, '']]))),
  },
});

/** The default can only be moved to an instance, so `false` is never sent. */
export function bodyOf(channel: ChannelInfo, values: InstanceValues): Body {
  const { name, code, isDefault } = values;
  return { ...settingsOf(channel, values), type: channel.type, name, code, isDefault: isDefault || undefined };
}

export const changesOf = (before: Body, after: Body) => ({
  ...changedFields(before, after),
  options: changedFields(before.options ?? {}, after.options ?? {}) as Body['options'],
});

export const codeFromName = (name: string) => (name.toLowerCase().match(/[a-z0-9_]+/g) ?? []).join('-').slice(0, 32);
