import { space } from '@multipush/client/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from './Header.tsx';
import { PullToRefresh } from './PullToRefresh';
import { makeStyles, useColors } from './theme.ts';

interface Props {
  /** Without one, the screen has no header. */
  title?: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view below the content and above the keyboard, for the main action. */
  footer?: ReactNode;
  /** Turn it off for a list that scrolls itself; the gutter goes with it. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  background?: 'ground' | 'surface';
  children: ReactNode;
}

export function Screen({ title, actions, footer, scroll = true, onRefresh, background = 'ground', children }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const clearOfBars = {
    paddingTop: top,
    paddingBottom: isAboveTabBar ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors[background] }]}>
      <View style={[styles.fill, clearOfBars]}>
        {title !== undefined && <Header title={title} actions={actions} />}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl, gap: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
