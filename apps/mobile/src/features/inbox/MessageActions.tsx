import { type MuteSource, tagSource, useAlerting } from '@multipush/client/alerting/use-mutes';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useSourceActions } from '@multipush/client/inbox/use-actions';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { Message } from '@multipush/contract/inbox';
import { parseBody, toText } from '@multipush/render';
import BellOff from 'lucide-react-native/icons/bell-off';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Rss from 'lucide-react-native/icons/rss';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Menu } from '../../ui/Sheet.tsx';
import { useCopy } from '../../ui/useCopy.ts';
import { MuteButton } from '../alerting/silence/MuteButton.tsx';
import { MuteSheet } from '../alerting/silence/MuteSheet.tsx';
import { useDeleteItem } from './useDeleteItem.ts';
import { useOpenDeliveries } from './useOpenDeliveries.ts';

export function MessageActions({ message }: { message: Message }) {
  const { topicId, title } = message;
  // An earlier version cached messages without them.
  const tags = message.tags ?? [];
  const t = useInboxWords();
  const common = useCommonWords();
  const alerting = useAlertingWords();
  const navigation = useAppNavigation();
  const openDeliveries = useOpenDeliveries();
  const copy = useCopy();
  const remove = useDeleteItem(message, () => navigation.goBack());
  const { mutable, reportable, viewableTopicId } = useSourceActions(message);
  const [isOpen, setOpen] = useState(false);
  const [muting, setMuting] = useState<MuteSource>();

  const mutedIds = useAlerting().data?.tagMutes.map(({ tag }) => tagSource(tag).id);
  const tagMutes = tags.map(tagSource).map(({ id, name }) => {
    const look = mutedIds?.includes(id)
      ? ({ title: alerting('changeMute', { name }), icon: BellOff, tone: 'warning' } as const)
      : { title: alerting('muteSource', { name }), icon: Tag };
    return { ...look, onPress: () => setMuting({ id, name }) };
  });

  const origin = topicId
    ? viewableTopicId !== undefined && {
        title: t('viewTopic'),
        icon: Rss,
        onPress: () => navigation.navigate('TopicDetail', { topicId: viewableTopicId }),
      }
    : { title: t('deliveries'), icon: Send, onPress: () => openDeliveries(message) };

  return (
    <>
      {reportable && (
        <IconButton icon={Flag} label={t('report')} onPress={() => navigation.navigate('Report', reportable)} />
      )}
      {mutable && <MuteButton source={mutable} />}
      <IconButton icon={Copy} label={t('copyMessage')} onPress={() => copy(toText(parseBody(message)) || title)} />
      <IconButton icon={Ellipsis} label={common('more')} onPress={() => setOpen(true)} />
      {isOpen && <Menu title={title} items={[origin, ...tagMutes, remove]} onClose={() => setOpen(false)} />}
      {muting && <MuteSheet source={muting} onClose={() => setMuting(undefined)} />}
    </>
  );
}
