import { Group } from '@mantine/core';
import { usePages } from '@multipush/client/topics/use-pages';
import { type Act, listActs } from '@multipush/contract/operator';
import { History, SquareTerminal, UserRoundCog } from 'lucide-react';
import { IconTile } from '../../ui/IconTile.tsx';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Time } from '../../ui/Time.tsx';
import { useProviderWords } from './provider-words.ts';
import { useNameOf, useWords } from './words.ts';

export function ActLog() {
  const t = useWords();
  const acts = usePages('operator', listActs, {});
  return (
    <Section flush hint={t('logHint')}>
      <QueryState query={acts} empty={{ icon: History, title: t('emptyLog') }}>
        {(items) => items.map((act) => <ActRow key={act.id} {...act} />)}
      </QueryState>
      <LoadMore query={acts} />
    </Section>
  );
}

function ActRow({ action, isFromShell, operator, account, provider, createdAt }: Act) {
  const t = useWords();
  const nameOf = useNameOf();
  const providerName = useProviderWords();
  return (
    <Row
      leading={isFromShell ? <IconTile icon={SquareTerminal} tone="neutral" /> : <IconTile icon={UserRoundCog} />}
      title={t(`${action}Done`, { name: provider ? providerName(provider) : nameOf(account) })}
      subtitle={
        <Group justify="space-between" gap="0 12px">
          {isFromShell ? t('shell') : nameOf(operator)}
          <Time at={createdAt} as="full" />
        </Group>
      }
    />
  );
}
