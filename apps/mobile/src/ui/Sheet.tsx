import { useCommonWords } from '@multipush/client/i18n/common';
import { floatingShadow, size, space } from '@multipush/client/theme';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton.tsx';
import { Overlay } from './Overlay.tsx';
import { Rise } from './Rise.tsx';
import { Row, type RowProps } from './Row.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

interface Props {
  title: string;
  onClose: () => void;
  /** For fields and prose. Rows bring their own padding. */
  padded?: boolean;
  children: ReactNode;
}

/** Rises from the bottom, and is open for as long as it is rendered. */
export function Sheet({ title, onClose, padded, children }: Props) {
  const styles = useStyles();
  const common = useCommonWords();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <Rise style={[styles.sheet, { paddingBottom: bottom + space.sm }]}>
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} color="muted" label={common('close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padded && styles.padded}>
          {children}
        </ScrollView>
      </Rise>
    </Overlay>
  );
}

/** A sheet of actions. Choosing one closes it; a `false` in the list is skipped. */
export function Menu({ items, ...sheet }: Pick<Props, 'title' | 'onClose'> & { items: (RowProps | false)[] }) {
  return (
    <Sheet {...sheet}>
      {items.map(
        (item) =>
          item && (
            <Row
              key={item.title}
              chevron={false}
              {...item}
              onPress={() => {
                sheet.onClose();
                item.onPress?.();
              }}
            />
          ),
      )}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '88%',
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingVertical: space.sm,
  },
  title: { flex: 1, marginVertical: space.sm },
  padded: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm, gap: space.lg },
}));
