import { radius, size } from '@multipush/client/theme';
import { useSubscription } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import type { Topic } from '@multipush/contract/topics';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { makeStyles } from '../../ui/theme.ts';

function useToggle(topic: Topic, onLeftForGood?: () => void) {
  const t = useTopicWords();
  const { isSubscribed, toggle } = useSubscription(topic, onLeftForGood);
  return { isSubscribed, label: t(isSubscribed ? 'subscribed' : 'subscribe'), onPress: toggle };
}

export function SubscribeButton({ topic, onLeftForGood }: { topic: Topic; onLeftForGood: () => void }) {
  const { isSubscribed, ...action } = useToggle(topic, onLeftForGood);
  // An owner's main action is Broadcast.
  const inviting = topic.isOwner ? 'secondary' : 'primary';
  return <Button {...action} variant={isSubscribed ? 'neutral' : inviting} icon={isSubscribed ? Check : Plus} />;
}

/** The small one at the end of a row. */
export function SubscribeToggle({ topic }: { topic: Topic }) {
  const t = useTopicWords();
  const styles = useStyles();
  const { isSubscribed, label, onPress } = useToggle(topic);
  return (
    <Pressable
      role="switch"
      aria-checked={isSubscribed}
      aria-label={t('subscribeTo', { name: topic.name })}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, isSubscribed && styles.subscribed]}>
        <Text variant="secondary" strong centered color={isSubscribed ? 'muted' : 'accent'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  pill: {
    minWidth: 64,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.accentTint,
    backgroundColor: colors.accentTint,
  },
  subscribed: { borderColor: colors.border, backgroundColor: colors.surface },
}));
