import { Button, Group } from '@mantine/core';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { useDocs } from '@multipush/client/sending/use-docs';
import { maskedToken, useRegenerateToken, useRevokeToken } from '@multipush/client/sending/use-tokens';
import { useActingWords, useMayChange } from '@multipush/client/teams/acting';
import type { SendToken } from '@multipush/contract/tokens';
import { ExternalLink, Lock, Pencil } from 'lucide-react';
import { useNavigate } from 'react-router';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Section } from '../../ui/Section.tsx';
import { Detail } from '../../ui/Split.tsx';
import { MoveMenu } from '../teams/MoveMenu.tsx';
import { ConnectTool } from './ConnectTool.tsx';
import { Refusals } from './Refusals.tsx';
import { Samples } from './Samples.tsx';
import { TokenSecret } from './TokenSecret.tsx';

export function TokenPane({ token, onEdit }: { token: SendToken; onEdit: () => void }) {
  const t = useTokenWords();
  const navigate = useNavigate();
  const { samples, referenceUrl, openApiUrl } = useDocs(token);
  const regeneration = useRegenerateToken(token);
  const revocation = useRevokeToken(token, () => navigate('/tokens', { replace: true }));

  const actingWords = useActingWords();
  if (!useMayChange())
    return (
      <Detail title={token.name}>
        <EmptyState icon={Lock} title={maskedToken(token)} hint={actingWords('adminsOnly')} />
      </Detail>
    );

  const link = (href: string, label: string) => (
    <Button component="a" href={href} target="_blank" variant="default" rightSection={<ExternalLink size={14} />}>
      {label}
    </Button>
  );

  return (
    <Detail
      title={token.name}
      actions={
        <>
          <MoveMenu kind="token" source={token} />
          <Button variant="default" px="md" leftSection={<Pencil size={15} />} onClick={onEdit}>
            {t('editToken')}
          </Button>
        </>
      }
    >
      <Section title={t('token')} hint={t('tokenHint')}>
        <TokenSecret token={token} />
        <Group>
          <Button variant="default" loading={regeneration.isPending} onClick={regeneration.regenerate}>
            {t('regenerate')}
          </Button>
          <Button variant="subtle" color="danger" loading={revocation.isPending} onClick={revocation.revoke}>
            {t('revoke')}
          </Button>
        </Group>
      </Section>
      <Refusals token={token} />
      <ConnectTool token={token} />
      {(['script', 'assistant'] as const).map((group) => (
        <Section key={group} title={t(group)}>
          <Samples samples={samples.filter((sample) => sample.group === group)} />
        </Section>
      ))}
      <Group>
        {link(referenceUrl, t('reference'))}
        {link(openApiUrl, t('openApi'))}
      </Group>
    </Detail>
  );
}
