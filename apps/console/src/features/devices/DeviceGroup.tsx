import { Button, Group, Stack, Text } from '@mantine/core';
import { useOtherChannels } from '@multipush/client/push/use-other-channels';
import type { RingStatus } from '@multipush/client/push/use-ring';
import { usePushWords } from '@multipush/client/push/words';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { chooseTeam } from '@multipush/client/teams/acting';
import { Banner } from '../../ui/Banner.tsx';
import classes from './DeviceGroup.module.css';

/** A device's row, and under it how its test push went or why it cannot ring. */
export function DeviceGroup({ name, status, children }: { name?: string; status?: RingStatus; children: ReactNode }) {
  return (
    <div role="group" aria-label={name} className={classes.device}>
      {children}
      {status && (
        <Stack gap="sm" px="lg" pb="md">
          <Banner {...status} />
          {status.tone === 'warning' && <OtherChannels />}
        </Stack>
      )}
    </div>
  );
}

function OtherChannels() {
  const t = usePushWords();
  return (
    <Group gap="sm" className={classes.offer}>
      <Text size="sm" c="dimmed">
        {t('otherChannels')}
      </Text>
      <Group gap="xs">
        {useOtherChannels().map(({ type, name }) => (
          <Button
            key={type}
            component={Link}
            to={`/channels/${type}`}
            onClick={() => chooseTeam()}
            size="xs"
            variant="default"
          >
            {name}
          </Button>
        ))}
      </Group>
    </Group>
  );
}
