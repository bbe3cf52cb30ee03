import { type Action, actionLimits, type Question } from '@multipush/contract/actions';
import { getMessage, type Message } from '@multipush/contract/inbox';
import { answerQuestion, callRequest } from '@multipush/contract/questions';
import { paragraph } from '@multipush/contract/text';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useOnline } from '../api/use-online.ts';
import { useOutcome } from '../forms/actions.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useExplanation } from '../i18n/reasons.ts';
import { useTimeText } from '../i18n/time.ts';
import { useInbox } from '../inbox/context.ts';
import { useGuardedReply } from './reply-guard.ts';
import { useQuestionState } from './use-question-state.ts';
import { useQuestionWords } from './words.ts';

/** A message's question and buttons as they are now, which a kept body does not know. One kept by 0.3 has neither. */
export function useActionsOf({ id, question: kept, actions = [] }: Pick<Message, 'id'> & Partial<Message>) {
  const synced = useStore(useInbox().store, ({ items }) => items?.find((row) => row.id === id)?.question);
  const enabled = kept?.answer === null || actions.some(({ request }) => request);
  const fetched = useRouteQuery('answers', getMessage, { params: { id } }, { enabled, gcTime: 0 }).data;
  return {
    question: [synced, fetched?.question].find((known) => known?.answer) ?? kept,
    actions: fetched?.actions ?? actions,
  };
}

export interface Asked {
  messageId: string;
  question: Question;
  actions: Action[];
}

/** Unlike a read, an answer is never queued: its sender could act on it hours after it was meant. */
export function useQuestion({ messageId, question, actions }: Asked) {
  const t = useQuestionWords();
  const time = useTimeText();
  const inbox = useInbox();
  const { state, tone, label } = useQuestionState(question);
  const form = useSchemaForm(z.object({ text: paragraph(actionLimits.text) }), { defaultValues: { text: '' } });
  const answering = useRouteMutation(answerQuestion, {
    refreshes: ['answers'],
    onSettled: () => void inbox.sync(),
  });
  const isOffline = !useOnline();
  const hasUnsentText = state === 'open' && form.formState.isDirty;
  useGuardedReply(hasUnsentText);

  function choice(label: string, action?: string) {
    const isBusy = answering.isPending && answering.variables.body?.action === action;
    return {
      label,
      action,
      isBusy,
      isDisabled: !isBusy && (isOffline || answering.isPending),
      choose: form.submit(({ text }) => answering.mutateAsync({ params: { id: messageId }, body: { action, text } })),
    };
  }

  const { answer, expiresAt, allowReply } = question;
  const buttons = actions.flatMap(({ id, label }) => (id ? choice(label, id) : []));
  const chosen = actions.find(({ id }) => id && id === answer?.action);
  const expiry = expiresAt && t(state === 'open' ? 'expires' : 'expiredAt', { time: time.minute(expiresAt) });
  return {
    state,
    tone,
    heading: chosen ? t('answeredWith', { label: chosen.label }) : label,
    time: answer ? [answer.name, time.full(answer.answeredAt)].filter(Boolean).join(' · ') : expiry,
    control: form.control,
    replyHint: buttons.length > 0 ? t('replyHint') : undefined,
    choices: allowReply ? [...buttons, choice(t('sendReply'))] : buttons,
    /** It outlasts the buttons, to say why an answer that came second was not taken. */
    error: form.formState.errors.root?.message,
    hasUnsentText,
    isOffline,
  };
}

export interface RequestButton {
  messageId: string;
  action: Action;
  index: number;
}

/** Longer than the server gives the call. */
const CALL_TIMEOUT_MS = 20_000;

export function useRequestButton({ messageId, action: { request, result }, index }: RequestButton) {
  const t = useQuestionWords();
  const time = useTimeText();
  const explain = useExplanation();
  const tell = useOutcome();
  const { mutateAsync, isPending } = useRouteMutation(callRequest, {
    refreshes: ['answers'],
    timeoutMs: CALL_TIMEOUT_MS,
  });
  const host = request?.host ?? '';

  function describe() {
    if (!result) return t('calls', { host });
    const { ok, status = 0, reason, calledAt } = result;
    const values = { host, status, time: time.minute(calledAt) };
    return reason
      ? t('unreached', { ...values, reason: explain(reason, null)?.text ?? '' })
      : t(ok ? 'succeeded' : 'refused', values);
  }

  return {
    note: describe(),
    tone: result && (result.ok ? ('success' as const) : ('danger' as const)),
    isBusy: isPending,
    isOffline: !useOnline(),
    call: () => tell(mutateAsync({ params: { id: messageId }, body: { index } })),
  };
}
