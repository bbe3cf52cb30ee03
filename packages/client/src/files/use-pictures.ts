import { hostOf } from '@multipush/contract/hosts';
import { addressOfCopy, getPictureCopies, needsCopy, tellsNobody } from '@multipush/contract/pictures';
import { useCallback, useState } from 'react';
import { create } from 'zustand';
import { useRouteQuery } from '../api/queries.ts';
import { defineWords } from '../i18n/words.ts';
import { useServerInfo } from '../server/use-server-info.ts';

const useWords = defineWords('held-pictures', {
  en: {
    held: 'Pictures are hidden: {{hosts}} would see your IP address.',
    noCopy_one: 'The server has no copy of a picture. If this device fetches it, {{hosts}} will see your IP address.',
    noCopy_other:
      'The server has no copy of {{count}} pictures. If this device fetches them, {{hosts}} will see your IP address.',
    andOthers: '{{hosts}} and other sites',
    and: ' and ',
    comma: ', ',
    show: 'Show',
  },
  zh: {
    held: '图片已隐藏：显示后你的 IP 地址会暴露给 {{hosts}}。',
    noCopy_other: '服务器上没有图片的副本。若改由本机加载，你的 IP 地址会暴露给 {{hosts}}。',
    andOthers: '{{hosts}} 等网站',
    and: ' 和 ',
    comma: '、',
    show: '显示',
  },
});

const HOURLY = { staleTime: 3_600_000, refetchInterval: 3_600_000, refetchIntervalInBackground: true };

export const usePictureCopies = () => useRouteQuery('server', getPictureCopies, {}, HOURLY);

/** These have seen this device's address already, so they are not asked about again until it restarts. */
const useAllowed = create<{ hosts: string[] }>(() => ({ hosts: [] }));

const NO_TRUST = { publicUrl: '', trustedDomains: [] };

export type Pictures = ReturnType<typeof usePictures>;

/**
 * Where this device gets the pictures that a message names by address. The server has copies for the reader's own
 * sends, which `sendId` names. Anyone else's wait for the reader to agree.
 */
export function usePictures(sendId?: string) {
  const server = useServerInfo().data ?? NO_TRUST;
  const { data: copies, isLoading } = usePictureCopies();
  const allowed = useAllowed().hosts;
  const [failed, setFailed] = useState<string[]>([]);

  /** Gives nothing for a picture that is held back. */
  const addressOf = useCallback(
    (url: string, id = sendId) => {
      if (!URL.canParse(url)) return undefined;
      const isAllowed = allowed.includes(hostOf(url));
      if (!id) return isAllowed || tellsNobody(url, server) ? url : undefined;
      if (!needsCopy(url, server)) return url;
      const copy = copies && addressOfCopy(copies.url, id, url);
      return isAllowed && (!copy || failed.includes(copy)) ? url : copy;
    },
    [allowed, failed, sendId, server, copies],
  );

  /** Whether it does not show, and might if this device fetched it from its own host. */
  function isHidden(url: string) {
    const address = addressOf(url);
    return address ? address !== url && failed.includes(address) : URL.canParse(url) && !(sendId && isLoading);
  }

  return {
    addressOf,
    isHidden,
    failed,
    noteFailure: (address: string) => setFailed((known) => (known.includes(address) ? known : [...known, address])),
  };
}

export type Offer = ReturnType<typeof useOffer>;

/** One offer to fetch a message's hidden pictures from their own hosts. It names a host from its body and from its files. */
export function useOffer(inBody: string[], inFiles: string[], isOwnSend: boolean) {
  const t = useWords();
  const urls = [...new Set([...inBody, ...inFiles])];
  if (urls.length === 0) return undefined;

  const all = new Set(urls.map(hostOf));
  const named = [...new Set([...inBody.slice(0, 1), ...inFiles.slice(0, 1)].map(hostOf))];
  const hosts = all.size > named.length ? t('andOthers', { hosts: named.join(t('comma')) }) : named.join(t('and'));
  return {
    text: t(isOwnSend || inBody.length === 0 ? 'noCopy' : 'held', { hosts, count: urls.length }),
    action: { label: t('show'), onPress: () => useAllowed.setState((old) => ({ hosts: [...old.hosts, ...all] })) },
  };
}
