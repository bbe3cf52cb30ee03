import { toast } from '@multipush/client/forms/toast';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useRuleForm } from '@multipush/client/rules/use-rule-form';
import { useRulePreview } from '@multipush/client/rules/use-rule-preview';
import { type ListedRule, useDeleteRule } from '@multipush/client/rules/use-rules';
import { useRuleWords } from '@multipush/client/rules/words';
import { FormProvider } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Group } from '../../ui/Group.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { FormField } from '../../ui/TextField.tsx';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';
import { LadderField, PriorityField, TargetsField } from '../sending/RoutingFields.tsx';
import { RuleField } from './RuleField.tsx';

export function RuleEditorScreen({ route }: ScreenProps<'RuleEditor'>) {
  const { rule } = route.params;
  const t = useRuleWords();
  const common = useCommonWords();
  const { form, conditionFields, chooseActions, sets, save } = useRuleForm(rule);
  const { isDirty, isSubmitting, errors } = form.formState;
  const leave = useDiscardGuard(isDirty);
  const submit = save(() => {
    leave();
    toast(common('saved'));
  });

  const footer = (
    <>
      <ErrorText>{errors.root?.message ?? (errors.match && t('checkConditions'))}</ErrorText>
      <Button label={common('save')} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen title={t(rule ? 'editRule' : 'newRule')} footer={footer}>
      <FormProvider {...form}>
        <Group padded>
          <FormField control={form.control} name="name" label={t('name')} />
        </Group>
        <Group padded>
          {conditionFields.map((field) => (
            <RuleField key={field.name} field={field} />
          ))}
        </Group>
        <Group padded>
          <RuleField field={chooseActions} />
          {sets('channels') && <TargetsField name="channels" label={t('channels')} />}
          {sets('priority') && <PriorityField />}
          {sets('fallback') && <TargetsField name="fallback" label={t('fallback')} hint={t('fallbackHint')} />}
          {sets('escalate') && <LadderField emptyHint={t('noStepsHint')} />}
        </Group>
        <Preview ruleId={rule?.id} />
      </FormProvider>
      {rule && <DeleteButton rule={rule} onDeleted={() => leave()} />}
    </Screen>
  );
}

function Preview({ ruleId }: { ruleId?: string }) {
  const t = useRuleWords();
  const query = useRulePreview(ruleId);
  return (
    <Group padded title={t('preview')} footer={query.data?.more}>
      <QueryState query={query}>
        {({ summary, rows }) => (
          <Stack gap="md">
            <Text role="status" variant="secondary" strong>
              {summary}
            </Text>
            {rows.map(({ id, title, subtitle, warning }) => (
              <Stack key={id}>
                <Text numberOfLines={2}>{title}</Text>
                <Text variant="secondary" color={warning ? 'warning' : 'muted'}>
                  {warning ?? subtitle}
                </Text>
              </Stack>
            ))}
          </Stack>
        )}
      </QueryState>
    </Group>
  );
}

function DeleteButton({ rule, onDeleted }: { rule: ListedRule; onDeleted: () => void }) {
  const { remove, isPending } = useDeleteRule(rule, onDeleted);
  return <Button variant="danger" label={useCommonWords()('delete')} busy={isPending} onPress={remove} />;
}
