import { Text } from '@mantine/core';
import { useTimeText } from '@multipush/client/i18n/time';

export function Time({ at, as = 'short' }: { at: string; as?: keyof ReturnType<typeof useTimeText> }) {
  const time = useTimeText();
  return (
    <Text component="time" dateTime={at} title={time.full(at)} size="xs" c="dimmed">
      {time[as](at)}
    </Text>
  );
}
