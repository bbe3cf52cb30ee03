import { useTargetLook } from '@multipush/client/channels/use-targets';
import { useTimeText } from '@multipush/client/i18n/time';
import { shownStatusOf } from '@multipush/client/sending/status';
import { useSendingWords } from '@multipush/client/sending/words';
import { space } from '@multipush/client/theme';
import type { SendSummary } from '@multipush/contract/deliveries';
import Rss from 'lucide-react-native/icons/rss';
import { Pressable } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { ChannelIcon } from '../../../ui/ChannelIcon.tsx';
import { Divider } from '../../../ui/Divider.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles } from '../../../ui/theme.ts';
import { Outcomes } from '../Outcomes.tsx';

export function SendRow({ send: { id, title, createdAt, topicId, deliveries } }: { send: SendSummary }) {
  const t = useSendingWords();
  const time = useTimeText();
  const lookOf = useTargetLook();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const failed = deliveries.find((delivery) => shownStatusOf(delivery) === 'failed');
  const leading = failed ?? deliveries[0];

  return (
    <Pressable
      role="button"
      testID="send"
      onPress={() => navigation.navigate('DeliveryDetail', { messageId: id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Stack row gap="md" align="flex-start" style={styles.content}>
        {leading ? (
          <ChannelIcon name={lookOf(leading).icon} tone={failed ? 'danger' : 'accent'} />
        ) : (
          <IconTile icon={Rss} />
        )}
        <Stack grow style={styles.words}>
          <Stack row gap="sm">
            <Text numberOfLines={1} style={styles.fill}>
              {title}
            </Text>
            <Text variant="caption" color="muted" tabular>
              {time.short(createdAt)}
            </Text>
          </Stack>
          {topicId !== null && (
            <Text variant="secondary" color="muted">
              {t('broadcast')}
            </Text>
          )}
          <Outcomes deliveries={deliveries} lines={1} />
        </Stack>
      </Stack>
      <Divider inset="tile" />
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.subtle },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { marginTop: -2 },
  fill: { flex: 1 },
}));
