import { useOutcomes } from '@multipush/client/sending/use-outcomes';
import type { Delivery } from '@multipush/contract/deliveries';
import { Icon, inkOf } from '../../ui/Icon.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { statusIcons } from './statusIcons.ts';

/** A line for each status. Only what needs attention is in colour. */
export function Outcomes({ deliveries }: { deliveries: Delivery[] }) {
  const outcomes = useOutcomes(deliveries);
  return (
    <Stack>
      {outcomes.map(({ status, tone, text }) => (
        <Stack key={status} row gap="xs">
          <Icon icon={statusIcons[status]} color={inkOf(tone)} size={14} />
          <Text
            variant="secondary"
            color={status === 'delivered' ? 'muted' : inkOf(tone)}
            numberOfLines={1}
            style={{ flex: 1 }}
          >
            {text}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
