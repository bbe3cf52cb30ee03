import { useLocalized } from '@multipush/client/i18n/words';
import { useUnreadCount } from '@multipush/client/inbox/context';
import { useInboxWords } from '@multipush/client/inbox/words';
import { radius, space } from '@multipush/client/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.tsx';
import { Text } from '../ui/Text.tsx';
import { makeStyles } from '../ui/theme.ts';
import type { Tab } from './routes.ts';

export function TabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: Record<string, Tab | undefined> }) {
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const tab = tabs[name];
        const choose = () => {
          // Lists listen for this to scroll back to their top.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          tab && (
            <TabButton
              key={key}
              tab={tab}
              isChosen={state.index === index}
              count={name === 'Inbox' ? unreadCount : 0}
              onPress={choose}
            />
          )
        );
      })}
    </View>
  );
}

function TabButton({
  tab,
  isChosen,
  count,
  onPress,
}: {
  tab: Tab;
  isChosen: boolean;
  count: number;
  onPress: () => void;
}) {
  const styles = useStyles();
  const t = useInboxWords();
  const label = useLocalized()(tab.label);
  const amount = count > 99 ? '99+' : count;
  const ink = isChosen ? 'accent' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={isChosen}
      aria-label={count > 0 ? `${label}, ${t('unreadCount', { count: amount })}` : label}
      onPress={onPress}
      style={styles.tab}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.pad, pressed && styles.pressed, isChosen && styles.chosen]}>
            <Icon icon={tab.icon} color={ink} />
          </View>
          <Text variant="caption" color={ink} strong={isChosen} numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
          {count > 0 && (
            <View style={styles.count}>
              <Text variant="caption" color="onAccent" strong tabular allowFontScaling={false}>
                {amount}
              </Text>
            </View>
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: 6 },
  pad: { width: 52, height: 28, borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: colors.subtle },
  chosen: { backgroundColor: colors.accentTint },
  count: {
    position: 'absolute',
    top: space.xs,
    start: '50%',
    marginStart: 5,
    minWidth: 18,
    padding: 1,
    paddingHorizontal: 5,
    alignItems: 'center',
    borderRadius: 9,
    backgroundColor: colors.accent,
  },
}));
