import { radius, space } from '@multipush/client/theme';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

interface Props {
  title?: string;
  footer?: string;
  /** For fields and prose. Without it, the children are rows with hairlines between them. */
  padded?: boolean;
  children: ReactNode;
}

export function Group({ title, footer, padded, children }: Props) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title ? (
        <Text role="heading" aria-level={2} variant="secondary" color="muted" strong style={styles.aside}>
          {title}
        </Text>
      ) : null}
      <View style={[styles.group, padded && styles.padded]}>{padded ? children : divided(children)}</View>
      {footer ? (
        <Text variant="secondary" color="muted" style={styles.aside}>
          {footer}
        </Text>
      ) : null}
    </Stack>
  );
}

const divided = (rows: ReactNode) =>
  Children.toArray(rows).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));

const useStyles = makeStyles((colors) => ({
  group: { backgroundColor: colors.surface, borderRadius: radius.group, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.lg },
  aside: { paddingHorizontal: space.xs },
}));
