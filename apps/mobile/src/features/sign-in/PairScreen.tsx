import { useApi } from '@multipush/client/api/context';
import { useSchemaForm } from '@multipush/client/forms/use-schema-form';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useErrorText } from '@multipush/client/i18n/errors';
import { groupDigits, PairingCode, pairingIn } from '@multipush/contract/pairing';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { usePlatform } from '../../platform/platform.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { CodeField } from '../../ui/CodeField.tsx';
import { Group } from '../../ui/Group.tsx';
import { Masthead } from '../../ui/Masthead.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { QrScanner } from '../account/scanner/QrScanner.tsx';
import { usePairing } from './usePairing.ts';
import { useWords } from './words.ts';

const Entry = z.object({ code: PairingCode });

/** `openedCode` is that of a QR code which the phone's own camera opened. */
export function PairScreen({ openedCode = '', onClose }: { openedCode?: string; onClose: () => void }) {
  const t = useWords();
  const common = useCommonWords();
  const errorText = useErrorText();
  const { serverUrl } = useApi();
  const { mustInstallToRing } = usePlatform();
  const { claim, retry, isClaiming, awaited, error } = usePairing();
  const form = useSchemaForm(Entry, { defaultValues: { code: openedCode } });
  const submit = form.submit(({ code }) => claim({ serverUrl, code }));
  // The code is good once, so it is left for the installed app.
  const [isAdvising, setAdvising] = useState(Boolean(openedCode && mustInstallToRing));

  useEffect(() => {
    if (openedCode && !isAdvising) claim({ serverUrl, code: openedCode });
  }, [claim, serverUrl, openedCode, isAdvising]);

  if (isAdvising) return <InstallFirst code={openedCode} onStay={() => setAdvising(false)} />;
  // The camera and the field do not fit one small screen, and a failure may come from either.
  const footer = (
    <>
      {error && (
        <Banner tone="danger" text={errorText(error)} action={retry && { label: common('retry'), onPress: retry }} />
      )}
      <Button variant="neutral" label={common('cancel')} onPress={onClose} />
    </>
  );

  if (awaited) {
    const host = awaited.api.serverUrl.replace('https://', '');
    return (
      <Screen footer={footer}>
        <Masthead title={t('confirmThere')} text={t('confirmHint', { host })} />
        <Group padded>
          <Text mono strong centered color="accent" style={{ fontSize: 56, lineHeight: 88 }}>
            {awaited.checkNumber}
          </Text>
        </Group>
      </Screen>
    );
  }
  return (
    <Screen footer={footer}>
      <Masthead title={t('pair')} text={t('pairHint')} />
      <Scan isBusy={isClaiming} onFound={claim} />
      {serverUrl !== '' && (
        <Group padded>
          <CodeField
            control={form.control}
            name="code"
            label={t('code')}
            hint={t('codeHint')}
            autoComplete="off"
            enterKeyHint="go"
            onSubmitEditing={isClaiming ? undefined : submit}
          />
          <Button variant="secondary" label={t('continue')} busy={isClaiming} onPress={submit} />
        </Group>
      )}
    </Screen>
  );
}

function Scan({ isBusy, onFound }: { isBusy: boolean; onFound: ReturnType<typeof usePairing>['claim'] }) {
  const t = useWords();
  const [isScanning, setScanning] = useState(false);
  const [isForeign, setForeign] = useState(false);
  const lastText = useRef('');

  function onScan(text: string) {
    if (text === lastText.current) return;
    lastText.current = text;
    const found = pairingIn(text);
    setForeign(!found);
    if (found) onFound(found);
  }

  if (!isScanning) return <Button icon={ScanLine} label={t('scan')} onPress={() => setScanning(true)} />;
  return (
    <QrScanner onScan={onScan} isBusy={isBusy}>
      {isForeign && <Banner text={t('notPairing')} />}
    </QrScanner>
  );
}

function InstallFirst({ code, onStay }: { code: string; onStay: () => void }) {
  const t = useWords();
  return (
    <Screen footer={<Button variant="plain" label={t('stay')} onPress={onStay} />}>
      <Masthead title={t('install')} text={t('installHint')} />
      <Group>
        <Row icon={Share} title={t('share')} />
        <Row icon={Smartphone} title={t('open')} />
        <Row icon={ScanLine} title={t('pairThere')}>
          <Text selectable mono variant="heading" color="accent">
            {groupDigits(code)}
          </Text>
        </Row>
      </Group>
    </Screen>
  );
}
