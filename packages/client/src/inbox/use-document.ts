import { holdPictures, parseBody, type Source, toDocument } from '@multipush/render';
import { useMemo } from 'react';
import { create } from 'zustand';
import { defineWords } from '../i18n/words.ts';
import { isTrusted } from '../server/trusted-domains.ts';
import { useServerInfo } from '../server/use-server-info.ts';
import type { Scheme } from '../theme.ts';
import { useFrameLook } from './frame-look.ts';

const useWords = defineWords('held-pictures', {
  en: {
    held: 'Pictures are hidden: {{host}} would see your IP address.',
    heldOfMany: 'Pictures are hidden: {{host}} and other sites would see your IP address.',
    show: 'Show',
  },
  zh: {
    held: '图片已隐藏：{{host}} 会看到你的 IP 地址。',
    heldOfMany: '图片已隐藏：{{host}} 等网站会看到你的 IP 地址。',
    show: '显示',
  },
});

/** These have seen this device's address already, so they are not asked about again until it restarts. */
const useAllowed = create<{ hosts: string[] }>(() => ({ hosts: [] }));

export interface BodyProps extends Source {
  /** Otherwise a picture is fetched only from a trusted domain, or once the reader agrees. */
  isOwn?: boolean;
}

/** The page for a body's frame, and what to say of any pictures that it holds back. */
export function useDocument({ title, content, contentType, isOwn }: BodyProps, scheme: Scheme, fontScale?: number) {
  const t = useWords();
  const look = useFrameLook(scheme, fontScale);
  const trusted = useServerInfo().data?.trustedDomains;
  const allowed = useAllowed().hosts;

  const { html, hosts } = useMemo(() => {
    const whole = parseBody({ title, content, contentType });
    const mayFetch = ({ href, hostname }: URL) => allowed.includes(hostname) || isTrusted(href, trusted ?? []);
    const held = isOwn ? undefined : holdPictures(whole, mayFetch);
    return { html: toDocument(held?.body ?? whole, look), hosts: held?.hosts ?? [] };
  }, [title, content, contentType, isOwn, allowed, trusted, look]);

  return {
    html,
    held: hosts[0] && {
      text: t(hosts.length > 1 ? 'heldOfMany' : 'held', { host: hosts[0] }),
      label: t('show'),
      show: () => useAllowed.setState({ hosts: [...allowed, ...hosts] }),
    },
  };
}
