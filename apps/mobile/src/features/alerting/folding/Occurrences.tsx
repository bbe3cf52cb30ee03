import { useOccurrences } from '@multipush/client/alerting/use-occurrences';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { useStoryTime } from '@multipush/client/sending/use-timeline';
import { radius } from '@multipush/client/theme';
import type { KeptMessage } from '@multipush/contract/inbox';
import { View } from 'react-native';
import { Button } from '../../../ui/Button.tsx';
import { Divider } from '../../../ui/Divider.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles } from '../../../ui/theme.ts';
import { Occurrence } from './Occurrence.tsx';

/** Every send that shares this message's inbox row. Draws nothing for a message that stands alone. */
export function Occurrences({ message }: { message: KeptMessage }) {
  const t = useAlertingWords();
  const styles = useStyles();
  const query = useOccurrences(message);
  const timeText = useStoryTime(message);
  const { count } = query.data?.[0] ?? message;
  if (count < 2) return null;

  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={3} variant="secondary" color="muted" strong>
        {t('occurrenceCount', { count })}
      </Text>
      <QueryState query={query}>
        {(items) => (
          <View role="list" aria-label={t('occurrences')} style={styles.list}>
            {items.map((item, index) => (
              <View key={item.id} role="listitem">
                {index > 0 && <Divider inset="none" />}
                <Occurrence
                  item={item}
                  kept={[message, ...(message.earlier ?? [])].find(({ id }) => id === item.id)}
                  time={timeText(item.createdAt)}
                />
              </View>
            ))}
          </View>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t('showEarlier')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.control, overflow: 'hidden' },
}));
