import { size, space } from '@multipush/client/theme';
import type { Topic } from '@multipush/contract/topics';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles } from '../../../ui/theme.ts';
import { categoryIcons } from '../icons.ts';
import { SubscribeToggle } from '../Subscribe.tsx';
import { TopicFacts } from '../TopicFacts.tsx';

const USUAL_TOGGLE_WIDTH = 96;

/** The toggle is outside the part that opens the topic, as a screen reader cannot reach a control inside another. */
export function TopicRow({ topic, hasToggle }: { topic: Topic; hasToggle: boolean }) {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const [isPressed, setPressed] = useState(false);
  const [toggleWidth, setToggleWidth] = useState(USUAL_TOGGLE_WIDTH);
  const summary = topic.reason ?? topic.description;
  return (
    <View testID="topic" style={isPressed && styles.pressed}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('TopicDetail', { topicId: topic.id })}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        style={styles.opener}
      >
        <IconTile icon={categoryIcons[topic.category]} />
        <Stack grow gap="xs" style={styles.words}>
          <View style={hasToggle && { marginEnd: toggleWidth, minHeight: size.tile, justifyContent: 'center' }}>
            <Text strong>{topic.name}</Text>
          </View>
          {summary !== '' && (
            <Text variant="secondary" color={topic.reason ? 'danger' : 'muted'} numberOfLines={2}>
              {summary}
            </Text>
          )}
          <TopicFacts topic={topic} />
        </Stack>
      </Pressable>
      {hasToggle && (
        <View style={styles.toggle} onLayout={({ nativeEvent }) => setToggleWidth(nativeEvent.layout.width)}>
          <SubscribeToggle topic={topic} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pressed: { backgroundColor: colors.subtle },
  opener: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    userSelect: 'none',
  },
  words: { marginTop: -2 },
  toggle: {
    position: 'absolute',
    top: space.md - (size.target - size.tile) / 2,
    end: space.lg,
    paddingStart: space.sm,
  },
}));
