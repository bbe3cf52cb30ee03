import { Address, Code } from '@multipush/contract/account';
import {
  type BindingProgress,
  enterBindingCode,
  getBindingProgress,
  removeBinding,
  startBinding,
} from '@multipush/contract/bindings';
import type { ChannelInfo } from '@multipush/contract/channels';
import { limits } from '@multipush/contract/limits';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { hasCode } from '../api/api-error.ts';
import { queryKeyOf, useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive } from '../forms/actions.ts';
import { useCountdown } from '../forms/use-countdown.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useLocalized } from '../i18n/words.ts';
import { useChannelWords } from './words.ts';

const POLL_MS = 2000;

export type Binding = ReturnType<typeof useBinding>;

/**
 * Binding any channel. `step` is `idle` until `start`, which takes `addressForm` where `addressKind` is set.
 * The server then leads: show `progress`, and at `enter_code` also `codeForm`, which `enterCode` submits.
 */
export function useBinding({ type, setup }: ChannelInfo, onBound: () => void) {
  const t = useChannelWords();
  const localized = useLocalized();
  const queryClient = useQueryClient();
  const request = { params: { channel: type } };
  const addressKind = setup === 'email' || setup === 'phone' ? setup : undefined;
  const addressForm = useSchemaForm(z.object({ address: Address.trim().min(addressKind ? 1 : 0) }), {
    defaultValues: { address: '' },
  });
  const codeForm = useSchemaForm(addressKind ? z.object({ code: Code }) : enterBindingCode.body, {
    defaultValues: { code: '' },
  });
  const resend = useCountdown();
  const [codeSentTo, setCodeSentTo] = useState<string>();

  async function keep(reply: BindingProgress) {
    const queryKey = queryKeyOf('channels', getBindingProgress, request);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, reply);
  }
  const begin = useRouteMutation(startBinding, { onSuccess: keep });
  const enter = useRouteMutation(enterBindingCode, { onSuccess: keep });

  const [phase, setPhase] = useState<'resuming' | 'idle' | 'started'>(addressKind ? 'resuming' : 'idle');
  const poll = useRouteQuery('channels', getBindingProgress, request, {
    enabled: ({ state }) => phase !== 'idle' && state.data?.step !== 'done',
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.step === 'waiting' && !hasCode(state.error, 'binding_not_found') && POLL_MS,
  });
  const progress = phase === 'started' ? poll.data : undefined;
  const step = progress && hasCode(poll.error, 'binding_not_found') ? 'expired' : (progress?.step ?? 'idle');

  // A code that was sent before the screen was left is still good.
  if (phase === 'resuming' && poll.data?.step === 'enter_code') setPhase('started');
  const sentTo = progress?.address;
  const { setValue } = addressForm;
  useEffect(() => {
    if (sentTo && codeSentTo === undefined) setValue('address', sentTo);
  }, [sentTo, codeSentTo, setValue]);

  const finish = useEffectEvent(() => {
    setPhase('idle');
    setCodeSentTo(undefined);
    addressForm.reset();
    onBound();
  });
  useEffect(() => {
    if (step === 'done') void queryClient.invalidateQueries({ queryKey: ['channels'] }).then(() => finish());
  }, [step, queryClient]);

  return {
    step,
    progress,
    /** What to do now or, once expired, why it is over. */
    instructions: progress?.step === step ? localized(progress.instructions) : t('expired'),
    addressKind,
    address: useWatch({ control: addressForm.control, name: 'address' }),
    addressForm,
    codeForm,
    resendIn: resend.secondsLeft,
    /** Also resends a code. A failure lands in `addressForm`'s errors. */
    start: addressForm.submit(
      async ({ address }) => {
        if (phase === 'resuming') setPhase('idle');
        const hasFreshCode = address === codeSentTo && resend.secondsLeft > 0;
        if (!hasFreshCode) {
          await begin.mutateAsync({ ...request, body: { address: address || undefined } });
          setCodeSentTo(address);
          if (addressKind) resend.start(limits.codeResendSeconds);
        }
        codeForm.reset();
        setPhase('started');
      },
      { invalid_address: 'address', country_not_allowed: 'address' },
    ),
    enterCode: codeForm.submit((body) => enter.mutateAsync({ ...request, body }).then(() => codeForm.reset()), {
      wrong_code: 'code',
    }),
    cancel: () => setPhase('idle'),
  } as const;
}

export function useUnbind({ type, name, setup }: ChannelInfo) {
  const t = useChannelWords();
  const channel = useLocalized()(name);
  const { mutateAsync, isPending } = useRouteMutation(removeBinding, { refreshes: ['channels'] });
  const unbind = useDestructive({
    title: t('unbindTitle', { channel }),
    message: t(setup === 'phone' ? 'unbindPhoneHint' : 'unbindHint'),
    confirmLabel: t('unbind'),
    doneText: t('unbound', { channel }),
    act: () => mutateAsync({ params: { channel: type } }),
  });
  return { unbind, isPending };
}
