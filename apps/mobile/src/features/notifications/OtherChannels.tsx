import { useOtherChannels } from '@multipush/client/push/use-other-channels';
import { usePushWords } from '@multipush/client/push/words';
import { chooseTeam } from '@multipush/client/teams/acting';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';

export function OtherChannels({ onChoose }: { onChoose?: () => void }) {
  const t = usePushWords();
  const navigation = useAppNavigation();

  function open(type: string) {
    onChoose?.();
    chooseTeam();
    navigation.navigate('Channel', { type });
  }

  return (
    <Stack gap="sm">
      <Text variant="secondary" color="muted">
        {t('otherChannels')}
      </Text>
      <Stack row wrap gap="sm">
        {useOtherChannels().map(({ type, name }) => (
          <Stack key={type} style={{ flexGrow: 1 }}>
            <Button variant="secondary" label={name} onPress={() => open(type)} />
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}
