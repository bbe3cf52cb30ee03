import { z } from 'zod';
import { limits } from './limits.ts';

export const ContentType = z.enum(['markdown', 'html', 'text']);
export type ContentType = z.infer<typeof ContentType>;

/** From the quietest to the loudest. */
export const Priority = z.enum(['low', 'normal', 'high', 'urgent']);
export type Priority = z.infer<typeof Priority>;

export const isLouder = (a: Priority, b: Priority) => Priority.options.indexOf(a) > Priority.options.indexOf(b);

/** The server says which exist, at GET /api/channels, so a client needs no list of its own. */
export const ChannelType = z.string().meta({ example: 'webhook' });

export const InstanceCode = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_-]{1,32}$/, 'must be 1 to 32 of a-z, 0-9, _ and -')
  .meta({ example: 'ops' });

const TargetName = z
  .string()
  .overwrite((name) =>
    name
      .split(':')
      .map((part) => part.trim().toLowerCase())
      .join(':'),
  )
  .regex(/^[a-z]{1,20}(:[a-z0-9_-]{1,32})?$/, 'must be a channel, such as app, or channel:code, such as webhook:db')
  .meta({ example: 'app' });

export const TargetNames = z.array(TargetName).max(limits.targetsPerSend);

export const Escalation = z.object({
  afterSeconds: z.coerce.number<number>().int().min(1).max(limits.escalationSeconds).meta({ example: 300 }),
  channels: TargetNames.meta({ example: ['sms'] }),
});
export type Escalation = z.infer<typeof Escalation>;

export function splitTargetName(name: string) {
  const [channel = '', instanceCode] = name.split(':');
  return { channel, instanceCode };
}
