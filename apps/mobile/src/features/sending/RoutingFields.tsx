import { useLadderWords } from '@multipush/client/alerting/ladder-words';
import { useLadder } from '@multipush/client/alerting/use-ladder';
import { useOfferedTargets } from '@multipush/client/channels/use-targets';
import { useChannelWords } from '@multipush/client/channels/words';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { Routing } from '@multipush/client/sending/routing';
import { useSendingWords } from '@multipush/client/sending/words';
import { useAudienceOptions, useAudienceWords } from '@multipush/client/teams/audiences';
import { space } from '@multipush/client/theme';
import { Priority } from '@multipush/contract/message';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Team } from '@multipush/contract/teams';
import { Button } from '../../ui/Button.tsx';
import { channelIcons } from '../../ui/ChannelIcon.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Choice } from '../../ui/ChoiceField.tsx';
import { Divider } from '../../ui/Divider.tsx';
import { Fieldset } from '../../ui/Fieldset.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Segmented } from '../../ui/Segmented.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { FormField } from '../../ui/TextField.tsx';

// These go inside the FormProvider of any form that has the Routing fields.

interface TargetsProps {
  name: 'channels' | 'fallback' | `steps.${number}.channels`;
  label: string;
  hint?: string;
}

export function TargetsField({ name, ...words }: TargetsProps) {
  const t = useChannelWords();
  const sendingWords = useSendingWords();
  const { field, fieldState } = useController<Routing, typeof name>({ name });
  const { value: chosen, onChange } = field;
  const { offered, warning, showAll } = useOfferedTargets(chosen);
  const whenEmpty = name === 'channels' && chosen.length === 0 ? sendingWords('noChannelsHint') : undefined;

  const toggle = (target: string) =>
    onChange(chosen.includes(target) ? chosen.filter((other) => other !== target) : [...chosen, target]);

  return (
    <Fieldset hint={whenEmpty} {...words} error={fieldState.error?.message}>
      <Stack row wrap gap="sm">
        {offered.map(({ value, label, icon, isUnready }) => (
          <Chip
            key={value}
            label={label}
            icon={icon && channelIcons[icon]}
            warns={isUnready}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
        {showAll && <Chip icon={Ellipsis} label={t('otherChannels')} onPress={showAll} />}
      </Stack>
      {warning && (
        <Text variant="secondary" color="warning">
          {warning}
        </Text>
      )}
    </Fieldset>
  );
}

export function PriorityField() {
  const t = useSendingWords();
  const priorityText = useInboxWords();
  const { value, onChange } = useController<Routing, 'priority'>({ name: 'priority' }).field;
  const options = Priority.options.map((priority) => ({ value: priority, label: priorityText(priority) }));
  return (
    <Fieldset label={t('priority')} hint={t('priorityHint')}>
      <Segmented label={t('priority')} options={options} value={value} onChange={onChange} />
    </Fieldset>
  );
}

/** Where a message goes if it fails, and if nobody acknowledges it. */
export function FallbackAndEscalationFields() {
  const t = useSendingWords();
  return (
    <>
      <TargetsField name="fallback" label={t('fallback')} hint={t('fallbackHint')} />
      <LadderField />
      <MustAcknowledgeField />
    </>
  );
}

export function LadderField({ emptyHint }: { emptyHint?: string }) {
  const t = useLadderWords();
  const { control, rows, canAdd, add, remove, applyPreset, team } = useLadder();
  const minutes = { control, inputMode: 'decimal' } as const;
  return (
    <Fieldset
      label={t('escalation')}
      hint={rows.length > 0 ? t('stepsHint') : (emptyHint ?? t(team ? 'teamHint' : 'hint'))}
    >
      {rows.map(({ id }, index) => {
        const nth = { number: index + 1 };
        return (
          <Stack key={id} role="group" aria-label={t('step', nth)} style={styles.step}>
            <Divider inset="none" />
            <Stack row style={styles.stepHeading}>
              <Text strong>{t('step', nth)}</Text>
              <IconButton icon={X} color="muted" label={t('remove', nth)} onPress={() => remove(index)} />
            </Stack>
            <Stack gap="md">
              <Stack row gap="sm" align="flex-start">
                <Stack grow>
                  <FormField {...minutes} name={`steps.${index}.afterMinutes`} label={t('after')} />
                </Stack>
                <Stack grow>
                  <FormField
                    {...minutes}
                    name={`steps.${index}.repeatMinutes`}
                    label={t('repeat')}
                    placeholder={t('once')}
                  />
                </Stack>
              </Stack>
              {team && <AudienceField team={team} index={index} />}
              <TargetsField name={`steps.${index}.channels`} label={t('sendTo')} />
            </Stack>
          </Stack>
        );
      })}
      {rows.length === 0 && !team && <Button variant="secondary" label={t('preset')} onPress={applyPreset} />}
      {canAdd && <Button variant="neutral" icon={Plus} label={t('add')} onPress={add} />}
    </Fieldset>
  );
}

function AudienceField({ team, index }: { team: Team; index: number }) {
  const { value = 'oncall', onChange } = useController<Routing, `steps.${number}.to`>({
    name: `steps.${index}.to`,
  }).field;
  return (
    <Choice
      label={useAudienceWords()('who')}
      options={useAudienceOptions(team, value)}
      value={value}
      onChange={onChange}
    />
  );
}

function MustAcknowledgeField() {
  const t = useLadderWords();
  const { value, onChange } = useController<Routing, 'mustAcknowledge'>({ name: 'mustAcknowledge' }).field;
  return (
    <Stack style={styles.edgeToEdge}>
      <SwitchRow title={t('mustAcknowledge')} subtitle={t('mustAcknowledgeHint')} value={value} onChange={onChange} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  step: { paddingBottom: space.sm },
  stepHeading: { justifyContent: 'space-between', marginEnd: -space.md },
  edgeToEdge: { marginHorizontal: -space.lg, marginVertical: -space.sm },
});
