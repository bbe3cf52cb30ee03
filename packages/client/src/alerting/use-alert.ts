import { acknowledgeAlert, resolveAlert, snoozeAlert } from '@multipush/contract/alerts';
import type { InboxItem } from '@multipush/contract/inbox';
import type { AlertStatus } from '@multipush/contract/message';
import { useStore } from 'zustand';
import { type Subject, useRouteMutation } from '../api/queries.ts';
import { useOnline } from '../api/use-online.ts';
import { useDestructive, useOutcome } from '../forms/actions.ts';
import { useTimeText } from '../i18n/time.ts';
import { useInbox } from '../inbox/context.ts';
import { useTargetsText } from '../sending/use-timeline.ts';
import { useTeams } from '../teams/acting.ts';
import { useAudienceName } from '../teams/audiences.ts';
import { alertTones, shownStateOf } from './alert-state.ts';
import { useAlertWords } from './alert-words.ts';
import { useOccurrencePages } from './use-occurrences.ts';

/** The alert as it is now, which a kept body does not know. Nothing for mere progress, or for an earlier firing. */
export function useAlertOf({ id, alert: kept, createdAt }: InboxItem) {
  const isItsRow = (row: InboxItem) => row.id === id || (kept && row.alert?.id === kept.id);
  const synced = useStore(useInbox().store, ({ items }) => items?.find(isItsRow)?.alert);
  const fetched = useOccurrencePages(id).data?.[0]?.alert;
  const alert = synced ?? fetched ?? kept;
  return alert?.isTracked && (id === alert.messageId || createdAt >= alert.firedAt) ? alert : undefined;
}

/** An alert's state, its age and what comes next, ready to show. */
export function useAlertLook(alert: AlertStatus) {
  const { firedAt, nextStep, snoozedUntil, resolvedAt, holder, isHeld } = alert;
  const t = useAlertWords();
  const time = useTimeText();
  const targetsText = useTargetsText();
  const state = shownStateOf(alert);
  const audience = useAudienceName(nextStep?.to);
  const label = holder && state !== 'resolved' ? t(`${state}With`, { name: holder.name }) : t(state);
  const next =
    (isHeld ? t('held') : undefined) ??
    (nextStep &&
      t('nextStep', { target: audience ?? targetsText(nextStep.channels), time: time.minute(nextStep.dueAt) })) ??
    (snoozedUntil && t('ringsAgain', { time: time.minute(snoozedUntil) })) ??
    (resolvedAt && t('ended', { time: time.minute(resolvedAt) }));
  const started = t('started', { time: time.ago(firedAt) });
  return {
    state,
    tone: alertTones[state],
    label,
    note: state === 'resolved' ? null : holder?.note,
    age: time.age(firedAt),
    started,
    next,
  };
}

/** The team of a team's alert, if it has someone else to hand it to. */
export function useTeamToHandIn(badge: InboxItem['team']) {
  return useTeams({ enabled: Boolean(badge) }).data?.find(({ id, members }) => id === badge?.id && members.length > 1);
}

const SNOOZES = [
  ['quarterHour', 900],
  ['hour', 3600],
  ['fourHours', 4 * 3600],
  ['day', 24 * 3600],
] as const;

/** Unlike a read, none of these is queued: nobody may think that the paging has stopped before the server knows. */
export function useAlertActions(messageId: string) {
  const t = useAlertWords();
  const tell = useOutcome();
  const inbox = useInbox();
  const options = { refreshes: ['alerts', 'inbox'] satisfies Subject[], onSuccess: () => inbox.sync() };
  const acknowledging = useRouteMutation(acknowledgeAlert, options);
  const snoozing = useRouteMutation(snoozeAlert, options);
  const resolving = useRouteMutation(resolveAlert, options);
  const params = { id: messageId };

  return {
    isOffline: !useOnline(),
    isAcknowledging: acknowledging.isPending,
    isSnoozing: snoozing.isPending,
    isResolving: resolving.isPending,
    acknowledge: () => tell(acknowledging.mutateAsync({ params })),
    snoozes: SNOOZES.map(([name, seconds]) => ({
      label: t(name),
      snooze: () => tell(snoozing.mutateAsync({ params, body: { seconds } })),
    })),
    resolve: useDestructive({
      title: t('resolveTitle'),
      message: t('resolveHint'),
      confirmLabel: t('resolve'),
      destructive: false,
      act: () => resolving.mutateAsync({ params }),
    }),
  };
}
