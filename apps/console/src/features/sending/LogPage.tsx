import { Button, NativeSelect, SimpleGrid } from '@mantine/core';
import { useLogFacets } from '@multipush/client/sending/use-log-facets';
import { useRetryAllFailed } from '@multipush/client/sending/use-retry-all';
import { hasFailures, type LogFilter, PERIODS, useSendLog } from '@multipush/client/sending/use-sends';
import { useSendingWords } from '@multipush/client/sending/words';
import { useMayChange } from '@multipush/client/teams/acting';
import { listSends } from '@multipush/contract/deliveries';
import { RotateCw, ScrollText, SearchX } from 'lucide-react';
import { useParams, useSearchParams } from 'react-router';
import { z } from 'zod';
import { useShellWords } from '../../shell/words.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Split } from '../../ui/Split.tsx';
import { SCHEDULED, ScheduledLink, ScheduledPane } from './Scheduled.tsx';
import { SendRow } from './SendRow.tsx';
import { StoryPane } from './StoryPane.tsx';
import { useWords } from './words.ts';

const Filter = listSends.query
  .omit({ before: true, limit: true, since: true })
  .extend({ period: z.enum(PERIODS).optional() })
  .catch({});

export function LogPage() {
  const t = useSendingWords();
  const own = useWords();
  const { id } = useParams();
  const [search, setSearch] = useSearchParams();
  const filter = Filter.parse(Object.fromEntries(search));
  const log = useSendLog(filter);

  const narrow = (name: string, value: string) =>
    setSearch(Object.entries({ ...filter, [name]: value }).filter(([, chosen]) => chosen));
  const facets = useLogFacets(filter).map(({ name, label, options }) => (
    <NativeSelect
      key={name}
      size="xs"
      label={label}
      data={[{ value: '', label: t('all') }, ...options]}
      value={filter[name] ?? ''}
      onChange={({ target }) => narrow(name, target.value)}
    />
  ));
  const empty =
    Object.keys(filter).length > 0
      ? {
          icon: SearchX,
          title: t('noMatch'),
          action: (
            <Button variant="light" onClick={() => setSearch()}>
              {t('showAll')}
            </Button>
          ),
        }
      : { icon: ScrollText, title: t('empty'), hint: t('emptyHint') };

  return (
    <Split
      title={useShellWords()('log')}
      actions={useMayChange() && hasFailures(filter, log.data) && <RetryAll filter={filter} />}
      filters={
        <SimpleGrid cols={2} spacing="sm">
          {facets}
        </SimpleGrid>
      }
      list={
        <>
          <ScheduledLink isCurrent={id === SCHEDULED} />
          <QueryState query={log} empty={empty}>
            {(sends) => sends.map((send) => <SendRow key={send.id} send={send} isCurrent={send.id === id} />)}
          </QueryState>
          <LoadMore query={log} />
        </>
      }
    >
      {id === SCHEDULED ? (
        <ScheduledPane />
      ) : id ? (
        <StoryPane key={id} id={id} />
      ) : (
        <EmptyState icon={ScrollText} title={own('pick')} hint={own('pickHint')} />
      )}
    </Split>
  );
}

function RetryAll({ filter }: { filter: LogFilter }) {
  const { label, isBusy, retryAll } = useRetryAllFailed(filter);
  return (
    <Button variant="light" px="md" leftSection={<RotateCw size={15} />} loading={isBusy} onClick={retryAll}>
      {label}
    </Button>
  );
}
