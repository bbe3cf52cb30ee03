import { useOutcomes } from '@multipush/client/sending/use-outcomes';
import type { Delivery } from '@multipush/contract/deliveries';
import { Icon, inkOf } from '../../ui/Icon.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { statusIcons } from './statusIcons.ts';

/** The targets of each status, within `lines` if given. Only what needs attention is in colour. */
export function Outcomes({ deliveries, lines }: { deliveries: Delivery[]; lines?: number }) {
  const outcomes = useOutcomes(deliveries);
  return (
    <Stack>
      {outcomes.map(({ status, tone, text }) => (
        <Stack key={text} row gap="xs">
          <Icon icon={statusIcons[status]} color={inkOf(tone)} size={14} />
          <Text
            variant="secondary"
            color={status === 'delivered' ? 'muted' : inkOf(tone)}
            numberOfLines={lines}
            style={{ flex: 1, minWidth: 0 }}
          >
            {text}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
