import { type ApiKey, createKey, listKeys, NewApiKey, revokeKey } from '@multipush/contract/api-keys';
import { listMessages } from '@multipush/contract/inbox';
import { type Scope, SCOPES } from '@multipush/contract/route';
import { curlTo } from '@multipush/contract/samples';
import { listTokens } from '@multipush/contract/tokens';
import { useController } from 'react-hook-form';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useAtMostOnce } from '../api/use-at-most-once.ts';
import { useDestructive } from '../forms/actions.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useTimeText } from '../i18n/time.ts';
import { usePublicUrl } from '../server/use-server-info.ts';
import { usePhoneKeyWords } from './phone-words.ts';
import { useKeyWords } from './words.ts';

/** A key's use is not announced. */
const REFRESH_MS = 30_000;

export const useKeys = () =>
  useRouteQuery('keys', listKeys, {}, { select: ({ items }) => items, refetchInterval: REFRESH_MS });

/** Whether a key that is a phone is connected, ready to show. */
export function usePhoneState(keyId: string) {
  const isConnected = useKeys().data?.some((key) => key.id === keyId && key.isConnected) ?? false;
  return { isConnected, label: usePhoneKeyWords()(isConnected ? 'connected' : 'away') };
}

/** One row of the list, ready to show. */
export function useKeyRow({ id, name, scopes, isPhone, last4, lastUsedAt }: ApiKey) {
  const t = useKeyWords();
  const time = useTimeText();
  const phone = usePhoneState(id);
  const lastUse = lastUsedAt ? t('lastUsed', { when: time.full(lastUsedAt) }) : t('neverUsed');
  const revocation = useRouteMutation(revokeKey, { refreshes: ['keys'] });
  return {
    facts: [`••••${last4}`, ...scopes.map((scope) => t(scope))].join(' · '),
    lastUse: isPhone ? [phone.label, ...(phone.isConnected ? [] : [lastUse])].join(' · ') : lastUse,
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
export function useKeyForm({ isPhone = false } = {}) {
  const t = useKeyWords();
  const phoneText = usePhoneKeyWords();
  const url = usePublicUrl();
  const once = useAtMostOnce();
  const { data: made, mutateAsync: create } = useRouteMutation(createKey, { refreshes: ['keys'], gcTime: 0 });
  const form = useSchemaForm(NewApiKey, {
    defaultValues: { name: isPhone ? phoneText('defaultName') : '', scopes: ['read'], isPhone },
  });
  const phone = useController({ control: form.control, name: 'isPhone' }).field;
  const { field, fieldState } = useController({ control: form.control, name: 'scopes' });

  // A phone has to read, so each of the two switches can move the other.
  function choose(scope: Scope, isChosen: boolean) {
    field.onChange(SCOPES.filter((each) => (each === scope ? isChosen : field.value.includes(each))));
    if (scope === 'read' && !isChosen) phone.onChange(false);
  }
  function togglePhone() {
    phone.onChange(!phone.value);
    choose('read', true);
  }

  return {
    form,
    choices: [
      ...SCOPES.map((scope) => {
        const isChosen = field.value.includes(scope);
        return { label: t(scope), hint: t(`${scope}Hint`), isChosen, toggle: () => choose(scope, !isChosen) };
      }),
      {
        label: phoneText('isPhone'),
        hint: phoneText('isPhoneHint'),
        isChosen: phone.value === true,
        toggle: togglePhone,
      },
    ],
    scopesError: fieldState.error && t('needsScope'),
    submit: form.submit((body) => once(body, (headers) => create({ headers, body }))),
    created: made && {
      id: made.id,
      key: made.key,
      /** What a phone is to subscribe at. */
      ntfyUrl: made.isPhone ? `${url}/ntfy` : undefined,
      curl: curlTo((made.scopes.includes('read') ? listMessages : listTokens).path, { url, token: made.key }),
    },
  };
}
