import { Group } from '@mantine/core';
import { useMethodNames } from '@multipush/client/account/use-methods';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { useDebounced } from '@multipush/client/forms/use-debounced';
import { useTimeText } from '@multipush/client/i18n/time';
import { usePages } from '@multipush/client/topics/use-pages';
import { type Account, listAccounts } from '@multipush/contract/operator';
import { keepPreviousData } from '@tanstack/react-query';
import { Ban, SearchX, Trash, UserRound } from 'lucide-react';
import { z } from 'zod';
import { IconTile } from '../../ui/IconTile.tsx';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { SearchInput } from '../../ui/SearchInput.tsx';
import { Section } from '../../ui/Section.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { useAddressFilter } from '../../ui/useAddressFilter.ts';
import { AccountMenu } from './AccountMenu.tsx';
import { Invites } from './Invites.tsx';
import { polled } from './polled.ts';
import { useNameOf, useWords } from './words.ts';

const Filter = z.object({ search: z.string() }).partial();

export function Accounts() {
  const t = useWords();
  const [{ search = '' }, narrow] = useAddressFilter(Filter);
  const query = { search: useDebounced(search.trim()) };
  const accounts = usePages('operator', listAccounts, { query }, { ...polled, placeholderData: keepPreviousData });
  const finder = (
    <Group w={{ base: '100%', xs: 260 }}>
      <SearchInput label={t('search')} value={search} onChange={(typed) => narrow({ search: typed })} />
    </Group>
  );
  return (
    <>
      <Invites />
      <Section flush title={t('accounts')} actions={finder}>
        <QueryState query={accounts} empty={{ icon: SearchX, title: t('noAccounts'), hint: t('noAccountsHint') }}>
          {(items) => items.map((account) => <AccountRow key={account.id} account={account} />)}
        </QueryState>
        <LoadMore query={accounts} />
      </Section>
    </>
  );
}

function AccountRow({ account }: { account: Account }) {
  const { id, address, methods, status, isOperator, isReviewer, createdAt, lastSeenAt } = account;
  const t = useWords();
  const roleText = useAccountWords();
  const time = useTimeText();
  const methodName = useMethodNames();
  const name = useNameOf()(account);
  const isOwn = useUser().id === id;
  const facts = [
    !address && methods.map(methodName).join(', '),
    t('joined', { when: time.date(createdAt) }),
    lastSeenAt ? t('lastSeen', { when: time.relative(lastSeenAt) }) : t('signedOut'),
  ];
  return (
    <Row
      leading={<IconTile icon={UserRound} tone={status === 'active' ? 'accent' : 'neutral'} />}
      title={
        <Group gap="2px 8px">
          {name}
          {isOwn && <ToneBadge>{t('you')}</ToneBadge>}
          {(isOperator || isReviewer) && (
            <ToneBadge tone="accent">{roleText(isOperator ? 'operator' : 'reviewer')}</ToneBadge>
          )}
          {status !== 'active' && (
            <ToneBadge tone="danger" icon={status === 'disabled' ? Ban : Trash}>
              {t(status)}
            </ToneBadge>
          )}
        </Group>
      }
      subtitle={<Group gap="0 12px">{facts.map((fact) => fact && <span key={fact}>{fact}</span>)}</Group>}
      trailing={<AccountMenu account={account} name={name} isOwn={isOwn} />}
    />
  );
}
