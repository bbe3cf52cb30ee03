import { useApi } from '@multipush/client/api/context';
import { confirm } from '@multipush/client/forms/confirm';
import { toast } from '@multipush/client/forms/toast';
import { useCommonWords } from '@multipush/client/i18n/common';
import { pairingIn } from '@multipush/contract/pairing';
import { cancelWebLogin, confirmWebLogin, scanWebLogin, webLoginIdIn } from '@multipush/contract/web-login';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useScannerWords } from './words.ts';

/** Turns what the camera reads, many times a second, into one question about each code. */
export function useLoginScan(onDone: () => void) {
  const t = useScannerWords();
  const common = useCommonWords();
  const api = useApi();
  const [mismatch, setMismatch] = useState<'notOurs' | 'alreadySignedIn'>();
  const progress = useRef({ lastText: '', isBusy: false });
  // A confirmation that got no answer may have gone through, so a retry repeats it and does not scan again.
  const agreed = useRef<{ id: string; clientInfo: string }>(undefined);

  async function ask(id: string) {
    const browser = await api.call(scanWebLogin, { params: { id } });
    const question = { title: t('question', browser), message: t('questionHint'), confirmLabel: common('confirm') };
    if (await confirm(question)) return { id, ...browser };
    // If this is lost, the code expires by itself.
    api.call(cancelWebLogin, { params: { id } }).catch(() => undefined);
    return undefined;
  }

  const login = useMutation({
    async mutationFn(id: string) {
      if (agreed.current?.id !== id) agreed.current = await ask(id);
      if (!agreed.current) return;
      await api.call(confirmWebLogin, { params: { id } });
      toast(t('signedIn', agreed.current));
    },
    onError: () => (progress.current.isBusy = false),
  });

  function handle(text: string) {
    const id = webLoginIdIn(text);
    progress.current = { lastText: text, isBusy: id !== undefined };
    setMismatch(id ? undefined : pairingIn(text) ? 'alreadySignedIn' : 'notOurs');
    if (id) login.mutate(id, { onSuccess: onDone });
    else login.reset();
  }

  return {
    mismatch,
    isBusy: login.isPending,
    error: login.error,
    retry: () => handle(progress.current.lastText),
    onScan: (text: string) => {
      if (!progress.current.isBusy && text !== progress.current.lastText) handle(text);
    },
  };
}
