import { Box, Button, Divider, Grid, Stack, Text } from '@mantine/core';
import { toast } from '@multipush/client/forms/toast';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useRuleForm } from '@multipush/client/rules/use-rule-form';
import { useRulePreview } from '@multipush/client/rules/use-rule-preview';
import { type ListedRule, useDeleteRule } from '@multipush/client/rules/use-rules';
import { useRuleWords } from '@multipush/client/rules/words';
import { FormProvider } from 'react-hook-form';
import { TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { PriorityField } from '../../ui/PriorityField.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { ChannelsField, LadderField, TargetsField } from '../sending/RoutingFields.tsx';
import { RuleField } from './RuleField.tsx';

export function RuleDialog({ rule, onClose }: { rule?: ListedRule; onClose: () => void }) {
  const t = useRuleWords();
  const common = useCommonWords();
  const { form, conditionFields, chooseActions, sets, save } = useRuleForm(rule);
  const submit = save(() => {
    onClose();
    toast(common('saved'));
  });
  return (
    <FormDialog
      wide
      title={t(rule ? 'editRule' : 'newRule')}
      form={form}
      onSubmit={submit}
      onClose={onClose}
      otherActions={rule && <DeleteButton rule={rule} onDeleted={onClose} />}
    >
      <FormProvider {...form}>
        <Grid gap="xl">
          <Grid.Col span={{ base: 12, sm: 7 }}>
            <Stack gap="lg">
              <TextField control={form.control} name="name" label={t('name')} data-autofocus />
              {conditionFields.map((field) => (
                <RuleField key={field.name} field={field} />
              ))}
              <Divider />
              <RuleField field={chooseActions} />
              {sets('channels') && <ChannelsField />}
              {sets('priority') && <PriorityField control={form.control} name="priority" />}
              {sets('fallback') && (
                <TargetsField name="fallback" label={t('fallback')} description={t('fallbackHint')} />
              )}
              {sets('escalate') && <LadderField emptyHint={t('noStepsHint')} />}
            </Stack>
          </Grid.Col>
          <Grid.Col span={{ base: 12, sm: 5 }}>
            {/* Stays under the header while a condition far down is typed. */}
            <Box pos="sticky" top={60}>
              <Preview ruleId={rule?.id} />
            </Box>
          </Grid.Col>
        </Grid>
      </FormProvider>
    </FormDialog>
  );
}

function Preview({ ruleId }: { ruleId?: string }) {
  const t = useRuleWords();
  const query = useRulePreview(ruleId);
  return (
    <Section flush title={t('preview')} hint={query.data?.more}>
      <QueryState query={query}>
        {({ summary, rows }) => (
          <>
            <Text role="status" size="sm" c="dimmed" px="lg" py="md">
              {summary}
            </Text>
            {rows.map(({ id, title, warning, ...row }) => (
              <Row
                key={id}
                {...row}
                title={
                  <Text inherit truncate>
                    {title}
                  </Text>
                }
              >
                <Text size="sm" c="warning">
                  {warning}
                </Text>
              </Row>
            ))}
          </>
        )}
      </QueryState>
    </Section>
  );
}

function DeleteButton({ rule, onDeleted }: { rule: ListedRule; onDeleted: () => void }) {
  const { remove, isPending } = useDeleteRule(rule, onDeleted);
  return (
    <Button variant="light" color="danger" loading={isPending} onClick={remove}>
      {useCommonWords()('delete')}
    </Button>
  );
}
