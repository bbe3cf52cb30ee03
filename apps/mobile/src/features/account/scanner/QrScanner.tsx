import { confirm } from '@multipush/client/forms/confirm';
import { useCommonWords } from '@multipush/client/i18n/common';
import { focusManager, useMutation } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../../platform/platform.ts';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { Loading } from '../../../ui/QueryState.tsx';
import { Viewfinder, type ViewfinderProps } from './Viewfinder.tsx';
import { useScannerWords } from './words.ts';

/** Asks for the camera once. After a refusal it looks again, without asking, whenever the user returns to the app. */
function useCameraAccess() {
  const { loadScanner } = usePlatform();
  const {
    data,
    isError,
    mutate: check,
  } = useMutation({
    async mutationFn({ mayAsk }: { mayAsk: boolean }) {
      const scanner = await loadScanner();
      return { scanner, isAllowed: await scanner.isAllowed(mayAsk) };
    },
  });
  const isRefused = data?.isAllowed === false;

  useEffect(() => check({ mayAsk: true }), [check]);
  useEffect(
    () => focusManager.subscribe((isBack) => isBack && isRefused && check({ mayAsk: false })),
    [check, isRefused],
  );
  return { scanner: data?.scanner, isRefused, isMissing: isError, ask: () => check({ mayAsk: true }) };
}

/** The viewfinder, or why there can be none. */
export function QrScanner(props: ViewfinderProps) {
  const t = useScannerWords();
  const common = useCommonWords();
  const { scanner, isRefused, isMissing, ask } = useCameraAccess();
  const [hasFailed, setFailed] = useState(false);

  function retry() {
    setFailed(false);
    ask();
  }

  async function explainSettings() {
    if (await confirm({ title: t('inBrowser'), message: t('inBrowserHint'), confirmLabel: common('retry') })) retry();
  }

  if (isMissing || hasFailed) {
    const action = { label: common('retry'), onPress: retry };
    return (
      <EmptyState icon={CameraOff} tone="warning" title={t('noCamera')} hint={t('noCameraHint')} action={action} />
    );
  }
  if (!scanner) return <Loading />;
  if (isRefused) {
    const action = { label: t('settings'), onPress: scanner.openSettings ?? explainSettings };
    return <EmptyState icon={CameraOff} tone="warning" title={t('denied')} hint={t('deniedHint')} action={action} />;
  }
  return <Viewfinder {...props} Camera={scanner.Camera} onFail={() => setFailed(true)} />;
}
