import { floatingShadow, radius, space } from '@multipush/client/theme';
import { type ReactNode, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Overlay } from './Overlay.tsx';
import { Rise } from './Rise.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
  /** They stay in sight while the rest scrolls. */
  buttons: ReactNode;
  children?: ReactNode;
}

/** Open for as long as it is rendered. For a yes or no, call `confirm` instead. */
export function Dialog({ title, message, onClose, buttons, children }: Props) {
  const styles = useStyles();
  const [shownHeight, setShownHeight] = useState(Infinity);
  const [wholeHeight, setWholeHeight] = useState(0);
  const scrolls = wholeHeight > shownHeight + 1;
  return (
    <Overlay label={title} position="center" onClose={onClose}>
      <Rise style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          tabIndex={scrolls ? 0 : undefined}
          onLayout={({ nativeEvent }) => setShownHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_, height) => setWholeHeight(height)}
        >
          <Stack gap="sm">
            <Text role="heading" aria-level={2} variant="heading" balanced>
              {title}
            </Text>
            {message ? (
              <Text color="muted" style={styles.message}>
                {message}
              </Text>
            ) : null}
          </Stack>
          {children}
        </ScrollView>
        <View style={[styles.buttons, scrolls && styles.ruled]}>{buttons}</View>
      </Rise>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  dialog: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  content: { padding: space.xl, paddingBottom: space.xs, gap: space.lg },
  // Keeps one word or character from ending it on a line of its own.
  message: Platform.select<object>({ web: { textWrap: 'pretty' }, default: {} }),
  buttons: { padding: space.xl, paddingTop: space.md, borderTopWidth: 1, borderColor: 'transparent' },
  ruled: { borderColor: colors.border },
}));
