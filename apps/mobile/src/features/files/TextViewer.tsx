import { useFileText } from '@multipush/client/files/use-attachments';
import { useFileWords } from '@multipush/client/files/words';
import { space } from '@multipush/client/theme';
import { FlashList } from '@shopify/flash-list';
import Download from 'lucide-react-native/icons/download';
import { Linking } from 'react-native';
import { FullScreen } from '../../ui/FullScreen.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Text } from '../../ui/Text.tsx';
import { fileIcons } from './icons.ts';

/** A text file over the whole screen. It is open for as long as it is rendered. */
export function TextViewer({ name, url, onClose }: { name: string; url: string; onClose: () => void }) {
  const t = useFileWords();
  const download = <IconButton icon={Download} label={t('download')} onPress={() => Linking.openURL(url)} />;
  return (
    <FullScreen title={name} actions={download} onClose={onClose}>
      <QueryState query={useFileText(url)} empty={{ icon: fileIcons.text, tone: 'neutral', title: t('emptyText') }}>
        {(blocks) => (
          <FlashList
            data={blocks}
            tabIndex={0}
            contentContainerStyle={{ padding: space.lg }}
            renderItem={({ item }) => (
              <Text variant="caption" mono selectable>
                {item}
              </Text>
            )}
          />
        )}
      </QueryState>
    </FullScreen>
  );
}
