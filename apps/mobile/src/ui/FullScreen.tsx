import { useCommonWords } from '@multipush/client/i18n/common';
import { space } from '@multipush/client/theme';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton.tsx';
import { Overlay } from './Overlay.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

interface Props {
  title: string;
  /** IconButtons before Close. */
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole screen, and is open for as long as it is rendered. */
export function FullScreen({ title, actions, onClose, children }: Props) {
  const styles = useStyles();
  const common = useCommonWords();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clearOfBars = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <Overlay label={title} position="center" onClose={onClose}>
      <View style={[StyleSheet.absoluteFill, styles.cover, clearOfBars]}>
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {actions}
          <IconButton icon={X} color="muted" label={common('close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingStart: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  title: { flex: 1 },
}));
