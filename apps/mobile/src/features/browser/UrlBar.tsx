import { useCommonWords } from '@multipush/client/i18n/common';
import { radius, space } from '@multipush/client/theme';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator, View } from 'react-native';
import type { PageState } from '../../platform/platform.ts';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { makeStyles, useColors } from '../../ui/theme.ts';
import { useWords } from './words.ts';

/** The host is never cut short, because its end is what says whose site this is. */
export function UrlBar({ page, isLoading, onReload }: { page: PageState; isLoading: boolean; onReload: () => void }) {
  const t = useWords();
  const common = useCommonWords();
  const styles = useStyles();
  const colors = useColors();
  const host = URL.canParse(page.url) ? new URL(page.url).host : '';
  const isSecure = /^https:/i.test(page.url);
  return (
    <View style={styles.bar}>
      <Stack grow style={styles.address}>
        <Text role="heading" variant="secondary" strong>
          {page.hasLeftUnseen ? t('redirected') : host}
        </Text>
        <Stack row gap="xs">
          {!page.hasLeftUnseen && (
            <View role="img" aria-label={t(isSecure ? 'secure' : 'insecure')}>
              <Icon icon={isSecure ? Lock : LockOpen} color={isSecure ? 'muted' : 'warning'} size={12} />
            </View>
          )}
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.url}>
            {page.hasLeftUnseen ? t('via', { host }) : page.url}
          </Text>
        </Stack>
      </Stack>
      {isLoading && <ActivityIndicator aria-label={common('loading')} color={colors.accent} />}
      <IconButton icon={RotateCw} color="muted" label={t('reload')} onPress={onReload} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.subtle,
  },
  address: { paddingVertical: space.xs },
  url: { flex: 1 },
}));
