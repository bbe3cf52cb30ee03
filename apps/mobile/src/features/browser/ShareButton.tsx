import { toast } from '@multipush/client/forms/toast';
import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Linking } from 'react-native';
import { usePlatform } from '../../platform/platform.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Menu } from '../../ui/Sheet.tsx';
import { useCopy } from '../../ui/useCopy.ts';
import { useWords } from './words.ts';

export function ShareButton({ url, title }: { url: string; title: string }) {
  const t = useWords();
  const copy = useCopy();
  const { wechat, share } = usePlatform();
  const [isOpen, setOpen] = useState(false);
  const { data: hasWeChat = false } = useQuery({
    queryKey: ['share', 'wechat'],
    queryFn: () => wechat?.isAvailable() ?? false,
    networkMode: 'always',
  });
  const sayItFailed = () => toast(t('shareFailed'), 'danger');

  const items = [
    hasWeChat && {
      title: t('shareToWeChat'),
      icon: MessageCircle,
      onPress: () => wechat?.shareLink({ url, title }).catch(sayItFailed),
    },
    share !== undefined && {
      title: t('shareElsewhere'),
      icon: Share,
      onPress: () => share({ url, title }).catch(sayItFailed),
    },
    { title: t('copyLink'), icon: Copy, onPress: () => copy(url) },
    { title: t('openOutside'), icon: ExternalLink, onPress: () => Linking.openURL(url).catch(sayItFailed) },
  ];
  return (
    <>
      <IconButton icon={Share} label={t('share')} onPress={() => setOpen(true)} />
      {isOpen && <Menu title={t('share')} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
