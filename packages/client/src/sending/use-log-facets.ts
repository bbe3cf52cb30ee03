import { useChannels } from '../channels/use-channels.ts';
import { useLocalized } from '../i18n/words.ts';
import { useDeliveryWords } from './delivery-words.ts';
import type { LogFilter } from './use-sends.ts';
import { useTokens } from './use-tokens.ts';
import { useSendingWords } from './words.ts';

const STATUSES = ['failed', 'queued', 'delivered'] as const;

interface Facet {
  name: keyof LogFilter;
  label: string;
  options: { value: string; label: string }[];
}

/** What the send log can be narrowed by. */
export function useLogFacets(): Facet[] {
  const t = useSendingWords();
  const statusText = useDeliveryWords();
  const localized = useLocalized();
  const tokens = useTokens().data ?? [];
  const channels = useChannels().data ?? [];
  return [
    { name: 'status', label: t('status'), options: STATUSES.map((value) => ({ value, label: statusText(value) })) },
    { name: 'tokenId', label: t('token'), options: tokens.map(({ id, name }) => ({ value: id, label: name })) },
    {
      name: 'channel',
      label: t('channel'),
      options: channels.map(({ type, name }) => ({ value: type, label: localized(name) })),
    },
  ];
}
