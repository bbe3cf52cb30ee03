import { type MuteSource, useMute } from '@multipush/client/alerting/use-mutes';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useActingTeam } from '@multipush/client/teams/acting';
import { useTeamWords } from '@multipush/client/teams/words';
import { space } from '@multipush/client/theme';
import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Fragment } from 'react';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Divider } from '../../../ui/Divider.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';

export function MuteSheet({ source: { id, name }, onClose }: { source: MuteSource; onClose: () => void }) {
  const t = useAlertingWords();
  const teamWords = useTeamWords();
  const errorText = useErrorText();
  const { isMuted, status, spans, unmute } = useMute(id);
  const {
    mutate: choose,
    isPending,
    error,
  } = useMutation({ mutationFn: (choice: () => Promise<unknown>) => choice(), onSuccess: onClose });

  return (
    <Sheet title={t('muteSource', { name })} onClose={onClose}>
      <Stack gap="md" style={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}>
        <Text variant="secondary" color="muted">
          {useActingTeam() ? teamWords('maintenanceHint') : t('muteHint')}
        </Text>
        {isMuted && <Banner icon={BellOff} text={status} />}
        <ErrorText>{error && errorText(error)}</ErrorText>
        {isMuted && (
          <Button
            variant="secondary"
            icon={BellRing}
            label={t('unmute')}
            disabled={isPending}
            onPress={() => choose(unmute)}
          />
        )}
      </Stack>
      {spans.map(({ label, mute }) => (
        <Fragment key={label}>
          <Divider />
          <Row title={label} chevron={false} disabled={isPending} onPress={() => choose(mute)} />
        </Fragment>
      ))}
    </Sheet>
  );
}
