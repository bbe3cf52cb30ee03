import { createHeartbeat, type Heartbeat, NewHeartbeat, updateHeartbeat } from '@multipush/contract/heartbeats';
import { TimeZone } from '@multipush/contract/text';
import { useState } from 'react';
import { z } from 'zod';
import { ApiError } from '../api/api-error.ts';
import { useWarnOfUnready } from '../channels/use-targets.ts';
import { useEditor } from '../forms/use-editor.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { escalationOf, Routing } from '../sending/routing.ts';
import { useHeartbeatWords } from './heartbeat-words.ts';
import { stepRowsOf } from './ladder.ts';
import { faultInSpan, secondsOf, Span, spanOf } from './span.ts';

export const ScheduleKind = z.enum(['period', 'cron']);

/** Holds both kinds of schedule, so that switching loses nothing. Only the chosen one is checked. */
const HeartbeatValues = Routing.extend({
  name: NewHeartbeat.shape.name,
  kind: ScheduleKind,
  period: Span,
  cron: z.string().normalize('NFKC'),
  timeZone: z.string().trim(),
  grace: Span,
}).superRefine(({ kind, period, timeZone, grace }, context) => {
  const report = (path: string[], message?: string) => message && context.addIssue({ code: 'custom', path, message });
  if (kind === 'period') report(['period', 'amount'], faultInSpan(period));
  else report(['timeZone'], TimeZone.safeParse(timeZone).error?.issues.at(-1)?.message);
  report(['grace', 'amount'], faultInSpan(grace));
});
export type HeartbeatValues = z.infer<typeof HeartbeatValues>;

type Settings = Pick<Heartbeat, Exclude<keyof NewHeartbeat, 'slug'>>;

const DAY_SECONDS = 86_400;
const BLANK: Settings = {
  name: '',
  schedule: { periodSeconds: DAY_SECONDS },
  graceSeconds: 1800,
  channels: [],
  priority: 'high',
  fallback: [],
  escalate: null,
  mustAcknowledge: false,
};

const valuesOf = (
  { name, schedule, graceSeconds, channels, priority, fallback, escalate, mustAcknowledge }: Settings,
  timeZone: string,
): HeartbeatValues => ({
  name,
  timeZone,
  ...('cron' in schedule
    ? { kind: 'cron', period: spanOf(DAY_SECONDS), ...schedule }
    : { kind: 'period', period: spanOf(schedule.periodSeconds), cron: '0 3 * * *' }),
  grace: spanOf(graceSeconds),
  channels: channels.length > 0 ? channels : ['app'],
  priority,
  fallback,
  steps: stepRowsOf(escalate),
  mustAcknowledge,
});

const bodyOf = ({ kind, period, cron, timeZone, grace, steps, ...rest }: HeartbeatValues): Settings => ({
  ...rest,
  schedule: kind === 'cron' ? { cron, timeZone } : { periodSeconds: secondsOf(period) },
  graceSeconds: secondsOf(grace),
  escalate: escalationOf({ steps }),
});

/** Edits a heartbeat, or makes a new one. A cron schedule starts out in the account's `timeZone`. */
export function useHeartbeatForm(heartbeat: Heartbeat | undefined, timeZone: string) {
  const t = useHeartbeatWords();
  const [defaultValues] = useState(valuesOf(heartbeat ?? BLANK, timeZone));
  const form = useSchemaForm(HeartbeatValues, { defaultValues });
  const store = useEditor({ create: createHeartbeat, update: updateHeartbeat, refreshes: ['alerting'] });
  const warnOfUnready = useWarnOfUnready();
  const opened = heartbeat && { id: heartbeat.id, body: bodyOf(defaultValues) };

  /** Makes the submit handler. */
  const save = (onSaved: (saved: Heartbeat) => void) =>
    form.submit(async (values) => {
      try {
        onSaved(await store(bodyOf(values), opened));
        warnOfUnready(values);
      } catch (error) {
        // Only the server reads cron, and its parser speaks English alone.
        if (!(error instanceof ApiError && error.field?.startsWith('schedule'))) throw error;
        form.setError('cron', { message: t('badExpression') }, { shouldFocus: true });
      }
    });

  return { form, save };
}
