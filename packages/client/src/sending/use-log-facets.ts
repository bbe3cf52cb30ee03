import { useChannels } from '../channels/use-channels.ts';
import { useLocalized } from '../i18n/words.ts';
import { useDeliveryWords } from './delivery-words.ts';
import { useLogWords } from './log-words.ts';
import { type LogFilter, PERIODS } from './use-sends.ts';
import { useTokens } from './use-tokens.ts';
import { useSendingWords } from './words.ts';

const STATUSES = ['failed', 'queued', 'delivered'] as const;

interface Facet {
  name: keyof LogFilter;
  label: string;
  options: { value: string; label: string }[];
}

/** What the send log can be narrowed by. Whatever `filter` names is among the options, even if it is gone. */
export function useLogFacets(filter: LogFilter): Facet[] {
  const t = useSendingWords();
  const logText = useLogWords();
  const statusText = useDeliveryWords();
  const localized = useLocalized();
  const tokens = useTokens().data;
  const all = useChannels().data ?? [];
  const channels = [...all.filter(({ state }) => state === 'ready'), ...all.filter(({ state }) => state !== 'ready')];
  const facets: Facet[] = [
    { name: 'period', label: logText('period'), options: PERIODS.map((value) => ({ value, label: logText(value) })) },
    { name: 'status', label: t('status'), options: STATUSES.map((value) => ({ value, label: statusText(value) })) },
    { name: 'tokenId', label: t('token'), options: (tokens ?? []).map(({ id, name }) => ({ value: id, label: name })) },
    {
      name: 'channel',
      label: t('channel'),
      options: channels.map(({ type, name }) => ({ value: type, label: localized(name) })),
    },
  ];
  return facets.map((facet) => {
    const value = filter[facet.name];
    if (!value || facet.options.some((option) => option.value === value)) return facet;
    const label = facet.name === 'tokenId' ? (tokens ? logText('revokedToken') : '…') : value;
    return { ...facet, options: [...facet.options, { value, label }] };
  });
}
