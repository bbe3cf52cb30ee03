import { cancelScheduled, listScheduled, type ScheduledSend } from '@multipush/contract/scheduled';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive } from '../forms/actions.ts';
import { useTimeText } from '../i18n/time.ts';
import { defineWords } from '../i18n/words.ts';

export const useScheduledWords = defineWords('scheduled', {
  en: {
    title: 'Scheduled',
    next: 'Next at {{time}}',
    empty: 'Nothing is scheduled',
    emptyHint: 'A send with sendAt or delaySeconds waits here until its time.',
    cancel: 'Cancel send',
    cancelNamed: 'Cancel “{{title}}”',
    cancelTitle: 'Cancel this send?',
    cancelHint: '“{{title}}” will not go out.',
    keep: 'Keep it',
    cancelled: 'Send cancelled',
    withToken_one: '{{hint}} Its 1 scheduled send will be cancelled.',
    withToken_other: '{{hint}} Its {{count}} scheduled sends will be cancelled.',
  },
  zh: {
    title: '定时消息',
    next: '下一条：{{time}}',
    empty: '没有定时消息',
    emptyHint: '带 sendAt 或 delaySeconds 的消息会在这里等待发送。',
    cancel: '取消发送',
    cancelNamed: '取消“{{title}}”',
    cancelTitle: '取消这条定时消息？',
    cancelHint: '“{{title}}”将不会发出。',
    keep: '保留',
    cancelled: '已取消发送',
    withToken_other: '{{hint}}它的 {{count}} 条定时消息将被取消。',
  },
});

export const useScheduled = (options?: { subscribed: boolean }) =>
  useRouteQuery('scheduled', listScheduled, {}, { ...options, select: ({ items }) => items });

/** For the row that leads to the list. There is none while nothing waits. */
export function useScheduledSummary(options?: { subscribed: boolean }) {
  const t = useScheduledWords();
  const time = useTimeText();
  const sends = useScheduled(options).data;
  const next = sends?.[0];
  return next && { title: t('title'), subtitle: t('next', { time: time.minute(next.sendAt) }), count: sends.length };
}

export function useScheduledSend({ id, title, source, sendAt }: ScheduledSend) {
  const t = useScheduledWords();
  const { mutateAsync, isPending } = useRouteMutation(cancelScheduled, { refreshes: ['scheduled'] });
  const cancel = useDestructive({
    title: t('cancelTitle'),
    message: t('cancelHint', { title }),
    confirmLabel: t('cancel'),
    cancelLabel: t('keep'),
    doneText: t('cancelled'),
    act: () => mutateAsync({ params: { id } }),
  });
  const subtitle = `${useTimeText().full(sendAt)} · ${source}`;
  return { subtitle, cancel, cancelLabel: t('cancelNamed', { title }), isPending };
}

/** Adds to the warning before a token is revoked or replaced how many sends go with it. */
export function useHintWithScheduled(hint: string, isOfToken: (send: ScheduledSend) => unknown) {
  const t = useScheduledWords();
  const count = useScheduled().data?.filter(isOfToken).length;
  return count ? t('withToken', { hint, count }) : hint;
}
