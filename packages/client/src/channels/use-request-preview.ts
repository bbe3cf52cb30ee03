import { type InstanceSettings, previewWebhook } from '@multipush/contract/instances';
import { keepPreviousData } from '@tanstack/react-query';
import { ApiError } from '../api/api-error.ts';
import { useRouteQuery } from '../api/queries.ts';
import { useQueryFailure } from '../api/use-query-failure.ts';
import { useDebounced } from '../forms/use-debounced.ts';
import type { InstanceEditor } from './use-instance-form.ts';
import { useChannelWords } from './words.ts';

/** The request that Test would make, or else what is in its way. The server writes it, as only it has the headers. */
export function useRequestPreview({ draft, fields, advanced }: InstanceEditor) {
  const t = useChannelWords();
  const url = draft.url || fields.find(({ path }) => path === 'url')?.placeholder;
  const body: InstanceSettings = JSON.parse(useDebounced(JSON.stringify({ ...draft, url })));
  const query = useRouteQuery('channels', previewWebhook, { body }, { placeholderData: keepPreviousData, gcTime: 0 });
  const { error } = query;
  const fault = useQueryFailure(query)?.summary;
  const label = [...fields, ...advanced.fields].find(
    ({ path }) => error instanceof ApiError && path === error.field,
  )?.label;
  if (fault) return { fault: label ? t('faultIn', { label, fault }) : fault };
  return { request: query.data?.request };
}
