import { type ApiKey, createKey, listKeys, NewApiKey, revokeKey } from '@multipush/contract/api-keys';
import { listMessages } from '@multipush/contract/inbox';
import { SCOPES } from '@multipush/contract/route';
import { curlTo } from '@multipush/contract/samples';
import { listTokens } from '@multipush/contract/tokens';
import { useController } from 'react-hook-form';
import { useApi } from '../api/context.ts';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useAtMostOnce } from '../api/use-at-most-once.ts';
import { useDestructive } from '../forms/actions.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useTimeText } from '../i18n/time.ts';
import { useServerInfo } from '../server/use-server-info.ts';
import { useKeyWords } from './words.ts';

/** A key's use is not announced. */
const REFRESH_MS = 30_000;

export const useKeys = () =>
  useRouteQuery('keys', listKeys, {}, { select: ({ items }) => items, refetchInterval: REFRESH_MS });

/** One row of the list, ready to show. */
export function useKeyRow({ id, name, scopes, last4, lastUsedAt }: ApiKey) {
  const t = useKeyWords();
  const time = useTimeText();
  const revocation = useRouteMutation(revokeKey, { refreshes: ['keys'] });
  return {
    facts: [`••••${last4}`, ...scopes.map((scope) => t(scope))].join(' · '),
    lastUse: lastUsedAt ? t('lastUsed', { when: time.full(lastUsedAt) }) : t('neverUsed'),
    isRevoking: revocation.isPending,
    revoke: useDestructive({
      title: t('revokeTitle', { name }),
      message: t('revokeHint'),
      confirmLabel: t('revoke'),
      doneText: t('revoked'),
      act: () => revocation.mutateAsync({ params: { id } }),
    }),
  };
}

/** Once `created` is set, the screen shows the key in place of the form. */
export function useKeyForm() {
  const t = useKeyWords();
  const { serverUrl } = useApi();
  const url = useServerInfo().data?.publicUrl ?? serverUrl;
  const once = useAtMostOnce();
  const { data: made, mutateAsync: create } = useRouteMutation(createKey, { refreshes: ['keys'], gcTime: 0 });
  const form = useSchemaForm(NewApiKey, { defaultValues: { name: '', scopes: ['read'] } });
  const { field, fieldState } = useController({ control: form.control, name: 'scopes' });

  return {
    form,
    scopes: SCOPES.map((scope) => {
      const isChosen = field.value.includes(scope);
      const toggle = () =>
        field.onChange(isChosen ? field.value.filter((each) => each !== scope) : [...field.value, scope]);
      return { label: t(scope), hint: t(`${scope}Hint`), isChosen, toggle };
    }),
    scopesError: fieldState.error && t('needsScope'),
    submit: form.submit((body) => once(body, (headers) => create({ headers, body }))),
    created: made && {
      key: made.key,
      curl: curlTo((made.scopes.includes('read') ? listMessages : listTokens).path, { url, token: made.key }),
    },
  };
}
