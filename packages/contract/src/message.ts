import { z } from 'zod';
import { limits } from './limits.ts';
import { Id, Timestamp } from './text.ts';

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

const seconds = (least: number) => z.coerce.number<number>().int().min(least).max(limits.escalationSeconds);

export const AUDIENCES = ['oncall', 'next', 'everyone'] as const;
type Audience = (typeof AUDIENCES)[number];
export const isAudience = (to: string): to is Audience => AUDIENCES.some((each) => each === to);

export const Step = z.object({
  afterSeconds: seconds(1).meta({ description: "Counted from the alert's start.", example: 300 }),
  channels: TargetNames.meta({ example: ['sms'] }),
  repeatSeconds: seconds(limits.shortestRepeatSeconds)
    .optional()
    .describe("Repeats end a day after the alert's start."),
  to: z
    .string()
    .trim()
    .toLowerCase()
    .refine((to) => isAudience(to) || Id.safeParse(to).success, "must be oncall, next, everyone or a member's id")
    .optional()
    .meta({
      description: "In a team, whose channels: `oncall`, `next`, `everyone` or a member's id.",
      example: 'oncall',
    }),
});
export type Step = z.infer<typeof Step>;

export const Escalation = z.union([Step, z.array(Step).max(limits.escalationSteps)]);
export type Escalation = z.infer<typeof Escalation>;

/** In order of time. A step without channels is none. */
export const stepsOf = (escalation: Escalation | null | undefined): Step[] =>
  escalation
    ? [escalation]
        .flat()
        .filter(({ channels }) => channels.length > 0)
        .sort((a, b) => a.afterSeconds - b.afterSeconds)
    : [];

export const AlertState = z.enum(['firing', 'acknowledged', 'resolved']);
export type AlertState = z.infer<typeof AlertState>;

export const AlertStatus = z
  .object({
    id: Id,
    messageId: Id.describe('Its latest occurrence.'),
    state: AlertState,
    isTracked: z
      .boolean()
      .describe('False for a key that only reports progress, which is never among the open alerts.'),
    mustAcknowledge: z.boolean(),
    firedAt: Timestamp,
    acknowledgedAt: Timestamp.nullable(),
    snoozedUntil: Timestamp.nullable(),
    resolvedAt: Timestamp.nullable(),
    nextStep: z.object({ dueAt: Timestamp, channels: z.array(z.string()), to: z.string().optional() }).nullable(),
    acknowledgedBy: Id.nullish(),
    holder: z
      .object({ userId: Id, name: z.string(), note: z.string().nullable() })
      .optional()
      .describe('In a team, who has acknowledged it or, while it is firing, been handed it.'),
    isHeld: z.boolean().optional().describe('Its team has muted its source. If still firing when that ends, it pages.'),
  })
  .meta({ id: 'Alert' });
export type AlertStatus = z.infer<typeof AlertStatus>;

export const RuleName = z.object({ id: Id, name: z.string().describe('May be empty.'), position: z.int() });
export type RuleName = z.infer<typeof RuleName>;

export function splitTargetName(name: string) {
  const [channel = '', instanceCode] = name.split(':');
  return { channel, instanceCode };
}
