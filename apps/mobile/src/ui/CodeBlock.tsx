import { radius, size, space } from '@multipush/client/theme';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

interface Props {
  children: string;
  /** For a token or an address, which should be seen whole. Otherwise lines keep their shape and scroll. */
  wrap?: boolean;
  /** Inside the block's end, such as an IconButton. */
  trailing?: ReactNode;
}

export function CodeBlock({ children, wrap, trailing }: Props) {
  const styles = useStyles();
  const code = (
    <Text selectable mono variant="secondary" style={[styles.code, wrap && styles.wrapped]}>
      {children}
    </Text>
  );
  return (
    <View style={styles.block}>
      {wrap ? (
        code
      ) : (
        <ScrollView horizontal tabIndex={0}>
          {code}
        </ScrollView>
      )}
      {trailing}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  block: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.subtle,
  },
  code: { padding: space.md },
  wrapped: { flex: 1 },
}));
