import { useInbox } from '@multipush/client/inbox/context';
import { useFindingWords } from '@multipush/client/inbox/finding-words';
import type { Several } from '@multipush/client/inbox/use-several';
import { useStar } from '@multipush/client/inbox/use-star';
import { useInboxWords } from '@multipush/client/inbox/words';
import { useTimeText } from '@multipush/client/i18n/time';
import { space } from '@multipush/client/theme';
import type { InboxItem } from '@multipush/contract/inbox';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Divider } from '../../ui/Divider.tsx';
import { EmptyState, type EmptyStateProps } from '../../ui/EmptyState.tsx';
import { PullToRefresh } from '../../ui/PullToRefresh';
import { Loading } from '../../ui/QueryState.tsx';
import { Menu } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';
import { MessageRow } from './MessageRow.tsx';
import { useChannelIcons } from './useChannelIcons.ts';
import { useDeleteItem } from './useDeleteItem.ts';

const NEAR_TOP = 40;

interface Props {
  items: InboxItem[];
  search?: string;
  several: Several;
  header?: ReactElement;
  empty: EmptyStateProps;
  isLoadingMore: boolean;
  isCutShort: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

export function MessageList(props: Props) {
  const { items, search, several, header, empty, isLoadingMore, isCutShort, loadMore, refetch } = props;
  const navigation = useAppNavigation();
  const colors = useColors();
  const time = useTimeText();
  const iconsOf = useChannelIcons();
  const [held, setHeld] = useState<InboxItem>();
  const [isAtTop, setAtTop] = useState(true);
  const list = useRef<FlashListRef<InboxItem>>(null);
  useScrollToTop(list);
  const refreshControl = <PullToRefresh onRefresh={refetch} />;

  return (
    <View style={{ flex: 1, backgroundColor: colors.surface }}>
      {items.length === 0 ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          {header}
          {isLoadingMore ? <Loading /> : <EmptyState {...empty} />}
        </ScrollView>
      ) : (
        <FlashList<InboxItem>
          ref={list}
          data={items}
          // A list that shrank while it was covered asks once more for the rows that it had.
          keyExtractor={(item: InboxItem | undefined, index) => item?.id ?? String(index)}
          renderItem={({ item }) =>
            item && (
              <MessageRow
                item={item}
                icons={iconsOf(item)}
                time={time.short(item.createdAt)}
                search={search}
                isSelected={several.ticked?.has(item.id)}
                onPress={() =>
                  several.ticked
                    ? several.toggle(item.id)
                    : navigation.navigate('MessageDetail', { messageId: item.id })
                }
                onHold={() => (several.ticked ? several.toggle(item.id) : setHeld(item))}
              />
            )
          }
          ItemSeparatorComponent={RowDivider}
          ListHeaderComponent={header}
          ListFooterComponent={isCutShort ? CutShort : isLoadingMore ? Loading : RowDivider}
          onEndReached={loadMore}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          // At the top an arrival comes into view. Further down it must not move what is being read.
          maintainVisibleContentPosition={{ disabled: isAtTop }}
          onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < NEAR_TOP)}
        />
      )}
      {held && <RowMenu item={held} onSelect={() => several.toggle(held.id)} onClose={() => setHeld(undefined)} />}
    </View>
  );
}

const RowDivider = () => <Divider inset="tile" />;

function CutShort() {
  return (
    <Text variant="secondary" color="muted" centered style={{ padding: space.lg }}>
      {useInboxWords()('cutShort')}
    </Text>
  );
}

function RowMenu({ item, onSelect, onClose }: { item: InboxItem; onSelect: () => void; onClose: () => void }) {
  const t = useInboxWords();
  const inbox = useInbox();
  const remove = useDeleteItem(item);
  const markRead = { title: t('markRead'), icon: Check, onPress: () => inbox.markRead(item.id) };
  const { label, toggle } = useStar(item);
  const star = { title: label, icon: Star, onPress: toggle };
  const select = { title: useFindingWords()('select'), icon: SquareCheck, onPress: onSelect };
  return <Menu title={item.title} items={[!item.readAt && markRead, star, select, remove]} onClose={onClose} />;
}
