import type { SendStory } from '@multipush/contract/deliveries';
import { type TargetLike, useTargetLook } from '../channels/use-targets.ts';
import { useExplanation } from '../i18n/reasons.ts';
import { useTimeText } from '../i18n/time.ts';
import type { Tone } from '../theme.ts';
import { useDeliveryWords } from './delivery-words.ts';
import { type EventKind, timelineOf } from './timeline.ts';

const tones: Record<EventKind, Tone> = {
  sent: 'accent',
  delivered: 'success',
  failed: 'danger',
  due: 'neutral',
  fallback: 'warning',
  escalationPending: 'warning',
  escalated: 'warning',
  escalationCancelled: 'neutral',
  shown: 'success',
  read: 'accent',
};

/** Words names such as `['sms', 'webhook:db']` as `SMS, Webhook · db`. */
export function useTargetsText() {
  const t = useDeliveryWords();
  const lookOf = useTargetLook();
  return (targets: TargetLike[]) => targets.map((target) => lookOf(target).label).join(t('comma'));
}

/** A time in a story: to the second, and with its date if that is not the day of the send. */
export function useStoryTime({ createdAt }: Pick<SendStory, 'createdAt'>) {
  const { date, clock } = useTimeText();
  return (at: string) => (date(at) === date(createdAt) ? clock(at) : `${date(at)} ${clock(at)}`);
}

/** A send's story in order, ready to show. */
export function useTimeline(story: SendStory) {
  const t = useDeliveryWords();
  const explain = useExplanation();
  const targetsText = useTargetsText();
  const timeText = useStoryTime(story);
  return timelineOf(story).map(({ kind, at, targets = [], device = '', remark, reason, attempt }) => {
    const { text, detail } = explain(reason, remark) ?? {};
    return {
      kind,
      tone: tones[kind],
      time: at && timeText(at),
      text: t(`${kind}Event`, { target: targetsText(targets), device }),
      detail: [attempt && t('attemptTook', attempt), text, detail].filter(Boolean).join(' · '),
    };
  });
}
