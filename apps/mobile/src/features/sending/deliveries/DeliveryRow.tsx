import { useCommonWords } from '@multipush/client/i18n/common';
import { useDeliveryWords } from '@multipush/client/sending/delivery-words';
import { statusTones } from '@multipush/client/sending/status';
import { type ShownDelivery, useDelivery } from '@multipush/client/sending/use-delivery';
import { IfMayChange } from '@multipush/client/teams/acting';
import { space } from '@multipush/client/theme';
import type { DeliveryDetail, SendStory } from '@multipush/contract/deliveries';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Button } from '../../../ui/Button.tsx';
import { ChannelIcon } from '../../../ui/ChannelIcon.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { statusIcons } from '../statusIcons.ts';

export function DeliveryRow({ delivery, story }: { delivery: DeliveryDetail; story: SendStory }) {
  const t = useDeliveryWords();
  const shown = useDelivery(delivery, story);
  const { status, target, icon, remark, facts } = shown;

  return (
    <Stack row gap="md" align="flex-start" role="group" aria-label={target} testID="delivery" style={styles.row}>
      <ChannelIcon name={icon} tone={status === 'failed' ? 'danger' : 'accent'} />
      <Stack grow style={styles.words}>
        <Stack row wrap gap="xs">
          <Text strong style={styles.label}>
            {target}
          </Text>
          <Stack aria-live="polite">
            <Badge label={t(status)} tone={statusTones[status]} icon={statusIcons[status]} />
          </Stack>
        </Stack>
        {remark && (
          <Text variant="secondary" color={status === 'failed' ? 'danger' : 'muted'} selectable>
            {remark.text}
          </Text>
        )}
        {remark?.hint ? <Text variant="secondary">{remark.hint}</Text> : null}
        {[remark?.detail, facts].filter(Boolean).map((line) => (
          <Text key={line} variant="caption" color="muted" tabular selectable>
            {line}
          </Text>
        ))}
        <IfMayChange>{shown.canRetry && <Remedies channel={delivery.channel} {...shown} />}</IfMayChange>
      </Stack>
    </Stack>
  );
}

function Remedies({ channel, target, canSetUp, retry, isRetrying, retryError }: ShownDelivery & { channel: string }) {
  const t = useDeliveryWords();
  const common = useCommonWords();
  const navigation = useAppNavigation();
  return (
    <Stack gap="sm" style={styles.remedies}>
      <Stack row wrap gap="sm">
        <Button
          variant="secondary"
          icon={RotateCw}
          label={common('retry')}
          aria-label={t('retryTarget', { target })}
          busy={isRetrying}
          onPress={retry}
        />
        {canSetUp && (
          <Button
            variant="neutral"
            label={t('setUp')}
            aria-label={t('setUpTarget', { target })}
            onPress={() => navigation.navigate('Channel', { type: channel })}
          />
        )}
      </Stack>
      <ErrorText>{retryError}</ErrorText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { gap: 2, marginTop: -2 },
  label: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  remedies: { marginTop: 6 },
});
