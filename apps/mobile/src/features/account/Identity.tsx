import { useIdentity } from '@multipush/client/account/use-methods';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { useTimeText } from '@multipush/client/i18n/time';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { Badge } from '../../ui/Badge.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';

export function Identity() {
  const t = useAccountWords();
  const time = useTimeText();
  const user = useUser();
  const { name, role } = useIdentity(user);
  return (
    <Stack row gap="md">
      <IconTile icon={UserRound} />
      <Stack grow>
        <Text selectable strong>
          {name}
        </Text>
        <Stack row wrap gap="sm">
          <Text variant="secondary" color="muted">
            {t('since', { date: time.date(user.createdAt) })}
          </Text>
          {role !== undefined && <Badge tone="accent" icon={ShieldCheck} label={role} />}
        </Stack>
      </Stack>
    </Stack>
  );
}
