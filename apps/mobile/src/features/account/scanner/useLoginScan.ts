import { useApi } from '@multipush/client/api/context';
import { useCommonWords } from '@multipush/client/i18n/common';
import { cancelWebLogin, confirmWebLogin, scanWebLogin, webLoginIdIn } from '@multipush/contract/web-login';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { confirm } from '../../../ui/confirm.tsx';
import { toast } from '../../../ui/toast.tsx';
import { useScannerWords } from './words.ts';

/** Turns what the camera reads, many times a second, into one question about each code. */
export function useLoginScan(onDone: () => void) {
  const t = useScannerWords();
  const common = useCommonWords();
  const api = useApi();
  const [isForeign, setForeign] = useState(false);
  const progress = useRef({ lastText: '', isBusy: false });

  const login = useMutation({
    async mutationFn(id: string) {
      const code = { params: { id } };
      const browser = await api.call(scanWebLogin, code);
      if (
        await confirm({ title: t('question', browser), message: t('questionHint'), confirmLabel: common('confirm') })
      ) {
        await api.call(confirmWebLogin, code);
        toast(t('signedIn', browser));
      } else {
        // If this is lost, the code expires by itself.
        api.call(cancelWebLogin, code).catch(() => undefined);
      }
    },
    onError: () => (progress.current.isBusy = false),
  });

  function handle(text: string) {
    const id = webLoginIdIn(text);
    progress.current = { lastText: text, isBusy: id !== undefined };
    setForeign(id === undefined);
    if (id) login.mutate(id, { onSuccess: onDone });
    else login.reset();
  }

  return {
    isForeign,
    isBusy: login.isPending,
    error: login.error,
    retry: () => handle(progress.current.lastText),
    onScan: (text: string) => {
      if (!progress.current.isBusy && text !== progress.current.lastText) handle(text);
    },
  };
}
