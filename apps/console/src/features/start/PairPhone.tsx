import { Anchor, Button, Flex, Group, Stack, Text } from '@mantine/core';
import { useRouteMutation } from '@multipush/client/api/queries';
import { useOnline } from '@multipush/client/api/use-online';
import { useOutcome } from '@multipush/client/forms/actions';
import { useCommonWords } from '@multipush/client/i18n/common';
import { usePublicUrl } from '@multipush/client/server/use-server-info';
import { confirmPairing, declinePairing, groupDigits, pairingUrl } from '@multipush/contract/pairing';
import { Smartphone } from 'lucide-react';
import { Banner } from '../../ui/Banner.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { QrCode } from '../../ui/QrCode.tsx';
import { Awaiting } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { type Pairing, usePairing } from './usePairing.ts';
import { useWords } from './words.ts';

export function PairPhone({ onPaired }: { onPaired: () => void }) {
  const t = useWords();
  const query = usePairing(onPaired);
  // A code that cannot be followed is not worth scanning.
  const pairing = useOnline() && !query.error ? query.data : undefined;
  return (
    <Section>
      <Stack justify="center" mih={216} aria-live="polite">
        {!pairing && <Awaiting query={query} />}
        {pairing?.status === 'waiting' && <Code code={pairing.code} />}
        {pairing?.status === 'claimed' && <Question key={pairing.id} {...pairing} onAnswered={query.refetch} />}
        {(pairing?.status === 'confirmed' || pairing?.status === 'paired') && (
          <EmptyState icon={Smartphone} tone="success" title={t('confirmed')} hint={t('confirmedHint')} />
        )}
      </Stack>
    </Section>
  );
}

function Code({ code }: { code: string }) {
  const t = useWords();
  const publicUrl = usePublicUrl();
  const url = pairingUrl(publicUrl, code);
  const isLoopback = /^(localhost|127\.[\d.]+|\[::1\])$/.test(new URL(publicUrl).hostname);
  return (
    <Flex direction={{ base: 'column', sm: 'row' }} align="center" gap="xl">
      {/* A phone that has opened an invite cannot scan its own screen. */}
      <Stack hiddenFrom="xs" gap="xs" w="100%">
        <Button component="a" href={url} target="_blank" px="xs">
          {t('openHere')}
        </Button>
        <Text size="sm" c="dimmed">
          {t('openHereHint')}
        </Text>
      </Stack>
      <QrCode value={url} label={t('pairingQr')} />
      <Stack flex={1} gap="md" miw={0} align="start">
        {isLoopback ? <Banner text={t('unreachable', { url: publicUrl })} /> : <Text>{t('scanHint')}</Text>}
        <Stack gap="xs">
          <Text size="sm" c="dimmed">
            {t('typeHint', { url: `${publicUrl}/app` })}
          </Text>
          <Text component="code" ff="monospace" fz="h1" fw={600}>
            {groupDigits(code)}
          </Text>
        </Stack>
        <Anchor visibleFrom="xs" href={url} target="_blank" size="sm" py="xs">
          {t('openHere')}
        </Anchor>
      </Stack>
    </Flex>
  );
}

function Question({ id, phoneName, checkNumber, onAnswered }: Pairing & { onAnswered: () => unknown }) {
  const t = useWords();
  const common = useCommonWords();
  const tell = useOutcome();
  const confirming = useRouteMutation(confirmPairing, { onSettled: () => onAnswered() });
  const declining = useRouteMutation(declinePairing, { onSettled: () => onAnswered() });
  const request = { params: { id } };
  return (
    <Stack align="center" ta="center">
      <Text fw={600}>{t('pairQuestion', { name: phoneName ?? '' })}</Text>
      <Text component="code" ff="monospace" fz={40} lh={1} fw={700} c="accent">
        {checkNumber}
      </Text>
      <Text size="sm" c="dimmed">
        {t('pairQuestionHint')}
      </Text>
      <Group>
        <Button variant="default" loading={declining.isPending} onClick={() => tell(declining.mutateAsync(request))}>
          {t('decline')}
        </Button>
        <Button loading={confirming.isPending} onClick={() => tell(confirming.mutateAsync(request))}>
          {common('confirm')}
        </Button>
      </Group>
    </Stack>
  );
}
