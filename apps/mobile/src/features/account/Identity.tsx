import { useAccountWords } from '@multipush/client/account/words';
import { useTimeText } from '@multipush/client/i18n/time';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useUser } from '../../state/user.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';

export function Identity() {
  const t = useAccountWords();
  const time = useTimeText();
  const { email, phone, methods, createdAt, isReviewer } = useUser();
  return (
    <Stack row gap="md">
      <IconTile icon={UserRound} />
      <Stack grow>
        <Text selectable strong>
          {email ?? phone ?? t('signedInWith', { method: t(methods.includes('apple') ? 'apple' : 'wechat') })}
        </Text>
        <Stack row wrap gap="sm">
          <Text variant="secondary" color="muted">
            {t('since', { date: time.date(createdAt) })}
          </Text>
          {isReviewer && <Badge tone="accent" icon={ShieldCheck} label={t('reviewer')} />}
        </Stack>
      </Stack>
    </Stack>
  );
}
