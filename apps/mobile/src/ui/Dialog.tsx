import { floatingShadow, radius, space } from '@multipush/client/theme';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Overlay } from './Overlay.tsx';
import { Rise } from './Rise.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
  /** Its fields and buttons. */
  children: ReactNode;
}

/** Open for as long as it is rendered. For a yes or no, call `confirm` instead. */
export function Dialog({ title, message, onClose, children }: Props) {
  const styles = useStyles();
  return (
    <Overlay label={title} position="center" onClose={onClose}>
      <Rise style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack gap="sm">
            <Text role="heading" aria-level={2} variant="heading" balanced>
              {title}
            </Text>
            {message ? <Text color="muted">{message}</Text> : null}
          </Stack>
          {children}
        </ScrollView>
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
  content: { padding: space.xl, gap: space.lg },
}));
