import { size, space } from '@multipush/client/theme';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from './theme.ts';

const insets = { none: 0, text: space.lg, tile: space.lg + size.tile + space.md };

/** A hairline that starts where the rows' text does. */
export function Divider({ inset = 'text' }: { inset?: keyof typeof insets }) {
  return <View style={[useStyles().line, { marginStart: insets[inset] }]} />;
}

const useStyles = makeStyles((colors) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
