import { getAlertTimeline } from '@multipush/contract/alerts';
import type { SendStory } from '@multipush/contract/deliveries';
import { alertTones } from '../alerting/alert-state.ts';
import { useRouteQuery } from '../api/queries.ts';
import { type TargetLike, useTargetLook } from '../channels/use-targets.ts';
import { useExplanation } from '../i18n/reasons.ts';
import { useTimeText } from '../i18n/time.ts';
import { useAudienceName } from '../teams/audiences.ts';
import type { Tone } from '../theme.ts';
import { useDeliveryWords } from './delivery-words.ts';
import { statusTones } from './status.ts';
import { type AlertStory, alertTimelineOf, type EventKind, timelineOf } from './timeline.ts';

const tones: Record<EventKind, Tone> = {
  ...statusTones,
  ...alertTones,
  fired: 'danger',
  reopened: 'danger',
  handed_over: 'warning',
  sent: 'accent',
  due: 'neutral',
  fallback: 'warning',
  escalationPending: 'warning',
  escalated: 'warning',
  escalationCancelled: 'neutral',
  shown: 'success',
  read: 'accent',
};

/** Words names such as `['sms', 'webhook:db']` as `SMS, Webhook · db`, each once. */
export function useTargetsText() {
  const t = useDeliveryWords();
  const lookOf = useTargetLook();
  return (targets: TargetLike[]) => [...new Set(targets.map((target) => lookOf(target).label))].join(t('comma'));
}

/** A time in a story: to the second, and with its date if that is not the day of the send. */
export function useStoryTime({ createdAt }: Pick<SendStory, 'createdAt'>) {
  const { date, clock } = useTimeText();
  return (at: string) => (date(at) === date(createdAt) ? clock(at) : `${date(at)} ${clock(at)}`);
}

export const useAlertStory = (messageId: string) =>
  useRouteQuery('deliveries', getAlertTimeline, { params: { id: messageId } });

const WAYS: Partial<Record<string, 'byRead' | 'byDelete' | 'byNotification' | 'byHand' | 'byCall'>> = {
  read: 'byRead',
  delete: 'byDelete',
  app: 'byNotification',
  hand: 'byHand',
  voice: 'byCall',
};

/** The story of a send or of an alert in order, ready to show. */
export function useTimeline(story: SendStory | AlertStory) {
  const t = useDeliveryWords();
  const explain = useExplanation();
  const targetsText = useTargetsText();
  const audience = useAudienceName(story.alert?.nextStep?.to);
  const isOfSend = 'items' in story;
  const timeText = useStoryTime({ createdAt: isOfSend ? story.createdAt : story.alert.firedAt });
  const events = isOfSend ? timelineOf(story) : alertTimelineOf(story);
  return events.map((event) => {
    const { kind, at, targets = [], device = '', people, unrung, via, cause, rule, remark, reason, attempt } = event;
    const { text, detail } = explain(reason, remark) ?? {};
    const details = [
      kind === 'escalationPending' && audience,
      people?.join(' → '),
      unrung?.join(t('comma')),
      via && t(WAYS[via] ?? 'byLink', { target: targetsText([via]) }),
      cause && cause !== 'requested' && t(cause),
      rule && t(rule.name ? 'byNamedRule' : 'byNumberedRule', rule),
      attempt && t('attemptTook', attempt),
      text,
      detail,
    ];
    return {
      kind,
      tone: tones[kind],
      time: at && timeText(at),
      text: t(`${kind}Event`, { target: targetsText(targets), device }),
      detail: details.filter(Boolean).join(' · '),
    };
  });
}
