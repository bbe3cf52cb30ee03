import { useCommonWords } from '@multipush/client/i18n/common';
import { radius, size, space } from '@multipush/client/theme';
import { limits } from '@multipush/contract/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { INPUT_FONT_SIZE } from './TextField.tsx';
import { makeStyles, useColors } from './theme.ts';

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}) {
  const styles = useStyles();
  const colors = useColors();
  const common = useCommonWords();
  return (
    <View style={styles.box}>
      <Icon icon={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={limits.title}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && <IconButton icon={X} color="muted" label={common('clearSearch')} onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.subtle,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    fontSize: INPUT_FONT_SIZE,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
