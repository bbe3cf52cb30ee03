import { hostOf, isTrusted } from '@multipush/contract/hosts';
import { getPictureProxy, needsProxy, throughProxy } from '@multipush/contract/pictures';
import type { ServerInfo } from '@multipush/contract/server';
import { useCallback, useState } from 'react';
import { create } from 'zustand';
import { useRouteQuery } from '../api/queries.ts';
import { defineWords } from '../i18n/words.ts';
import { useServerInfo } from '../server/use-server-info.ts';

const useWords = defineWords('held-pictures', {
  en: {
    held: 'Pictures are hidden: {{hosts}} would see your IP address.',
    notFetched: "The server can't fetch a picture. If this device does, {{hosts}} will see your IP address.",
    andOthers: '{{host}} and other sites',
    show: 'Show',
  },
  zh: {
    held: '图片已隐藏：显示后你的 IP 地址会暴露给 {{hosts}}。',
    notFetched: '服务器无法获取图片。若改由本机加载，你的 IP 地址会暴露给 {{hosts}}。',
    andOthers: '{{host}} 等网站',
    show: '显示',
  },
});

const HOURLY = { staleTime: 3_600_000, refetchInterval: 3_600_000, refetchIntervalInBackground: true };

export const usePictureProxy = () => useRouteQuery('server', getPictureProxy, {}, HOURLY);

/** These have seen this device's address already, so they are not asked about again until it restarts. */
const useAllowed = create<{ hosts: string[] }>(() => ({ hosts: [] }));

/** Apart from its files, the server's own addresses can tell their author when they are fetched, as a heartbeat's does. */
const tellsNobody = (url: string, { publicUrl, trustedDomains }: ServerInfo) =>
  hostOf(url) === hostOf(publicUrl) ? url.startsWith(`${publicUrl}/f/`) : isTrusted(url, trustedDomains);

export type Pictures = ReturnType<typeof usePictures>;

/**
 * Where this device gets the pictures that a message names by address. The server fetches those of the reader's own
 * sends. Anyone else's wait for the reader to agree, which also hides that they were read.
 */
export function usePictures({ isOwn }: { isOwn?: boolean }) {
  const t = useWords();
  const server = useServerInfo().data;
  const { data: proxy, isLoading } = usePictureProxy();
  const allowed = useAllowed().hosts;
  const [failed, setFailed] = useState<string[]>([]);

  /** Gives nothing for a picture that is held back. */
  const addressOf = useCallback(
    (url: string) => {
      if (!URL.canParse(url)) return undefined;
      if (allowed.includes(hostOf(url))) return url;
      if (!isOwn) return server && tellsNobody(url, server) ? url : undefined;
      return needsProxy(url, server?.trustedDomains ?? []) ? proxy && throughProxy(proxy.url, url) : url;
    },
    [allowed, isOwn, server, proxy],
  );

  function mayShowDirectly(url: string) {
    const address = addressOf(url);
    return address ? address !== url && failed.includes(address) : URL.canParse(url) && !(isOwn && isLoading);
  }

  return {
    addressOf,
    failed,
    noteFailure: (address: string) => setFailed((known) => (known.includes(address) ? known : [...known, address])),

    /** Offers to fetch from their own hosts those of these pictures that do not show. */
    offerOf: (urls: string[]) => {
      const [host, ...others] = new Set(urls.filter(mayShowDirectly).map(hostOf));
      if (!host) return undefined;
      return {
        text: t(isOwn ? 'notFetched' : 'held', { hosts: others.length > 0 ? t('andOthers', { host }) : host }),
        action: { label: t('show'), onPress: () => useAllowed.setState({ hosts: [...allowed, host, ...others] }) },
      };
    },
  };
}
