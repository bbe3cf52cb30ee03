import { listSends } from '@multipush/contract/deliveries';
import { listRefusals, type SendToken } from '@multipush/contract/tokens';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useRouteQuery } from '../api/queries.ts';
import { useQueryFailure } from '../api/use-query-failure.ts';
import { matchesSearch } from '../forms/search.ts';
import { useCommonWords } from '../i18n/common.ts';
import { useLocalized } from '../i18n/words.ts';
import { useRefusalCause } from '../sending/use-refusals.ts';
import { maskedToken, useTokenSecret } from '../sending/use-tokens.ts';
import { useServerInfo } from '../server/use-server-info.ts';
import type { Tone } from '../theme.ts';
import type { Tool } from './catalogue.ts';
import { useToolWords } from './words.ts';

export interface ShownTool {
  id: string;
  name: string;
  also?: string;
  steps: string;
  /** `shown` has the token masked. `toCopy` holds the real one, once that has loaded. */
  settings: { label: string; shown: string; toCopy?: string }[];
}

const loadCatalogue = async () => (await import('./catalogue.ts')).catalogue;

const namesOf = ({ name, also }: Tool) => [name, also ?? name].flatMap(({ en, zh }) => [en, zh]);

/** The tools that this server can take, in groups. */
export function useTools(token: SendToken, search = '') {
  const localized = useLocalized();
  const catalogue = useQuery({
    queryKey: ['tools'],
    queryFn: loadCatalogue,
    staleTime: Infinity,
    networkMode: 'offlineFirst',
  });
  const server = useServerInfo();
  const secret = useTokenSecret(token);

  function show(tool: Tool): ShownTool[] {
    const { publicUrl: url = '', mailInPort = null } = server.data ?? {};
    const real = secret.data ? tool.settings({ url, mailInPort, token: secret.data }) : undefined;
    const settings = tool.settings({ url, mailInPort, token: maskedToken(token) })?.map(([label, shown], index) => ({
      label: typeof label === 'string' ? label : localized(label),
      shown,
      toCopy: real?.[index]?.[1],
    }));
    if (!settings || !matchesSearch(search, namesOf(tool))) return [];
    const { id, name, also, steps } = tool;
    return [{ id, name: localized(name), also: also && localized(also), steps: localized(steps), settings }];
  }

  const groups = catalogue.data?.map(({ name, tools }) => ({ name: localized(name), tools: tools.flatMap(show) }));
  return {
    data: server.data && groups?.filter(({ tools }) => tools.length > 0),
    error: catalogue.error ?? server.error ?? secret.error,
    refetch: () => Promise.all([catalogue.refetch(), server.refetch(), secret.refetch()]),
  };
}

/** A list's first item if it came after the screen opened, null if none has, and undefined until the list has loaded. */
function useNewItem<Item>(query: UseQueryResult<{ items: Item[] }>, orderOf: (item: Item) => string) {
  const [atFirst, setAtFirst] = useState<string>();
  const newest = query.data?.items[0];
  const order = newest ? orderOf(newest) : '';
  if (atFirst === undefined && query.isSuccess && query.isFetchedAfterMount) setAtFirst(order);
  if (atFirst === undefined) return undefined;
  return order > atFirst ? newest : null;
}

interface Progress {
  state: 'waiting' | 'arrived' | 'stuck';
  tone: Tone;
  text: string;
  messageId?: string;
}

/** What has come in with this token since the screen opened. */
export function useFirstMessage({ id }: SendToken): Progress {
  const t = useToolWords();
  const common = useCommonWords();
  const causeOf = useRefusalCause();
  const fresh = { refetchOnMount: 'always' } as const;
  const sends = useRouteQuery('deliveries', listSends, { query: { tokenId: id, limit: 1 } }, fresh);
  const refusals = useRouteQuery('tokens', listRefusals, { params: { id } }, fresh);
  const sent = useNewItem(sends, (send) => send.id);
  const refusal = useNewItem(refusals, ({ at }) => at);
  const failure = useQueryFailure(sends);

  if (sent) return { state: 'arrived', tone: 'success', text: t('arrived', { title: sent.title }), messageId: sent.id };
  if (failure) return { state: 'stuck', tone: 'warning', text: failure.summary };
  if (refusal) return { state: 'stuck', tone: 'danger', text: t('refused', { cause: causeOf(refusal) }) };
  const isWatching = sent === null && refusal === null;
  return { state: 'waiting', tone: 'accent', text: isWatching ? t('waiting') : common('loading') };
}
