import { Button, Group, Input, Stack } from '@mantine/core';
import { useCommonWords } from '@multipush/client/i18n/common';
import type { TestSend } from '@multipush/client/sending/use-test-send';
import { useInboxWords } from '@multipush/client/inbox/words';
import { useSendingWords } from '@multipush/client/sending/words';
import type { SendToken } from '@multipush/contract/tokens';
import { ChevronDown, Plus, Send, X } from 'lucide-react';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Banner } from '../../ui/Banner.tsx';
import { SelectField, TextAreaField, TextField } from '../../ui/fields.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { verbatim } from '../../ui/inputKinds.ts';
import { Section } from '../../ui/Section.tsx';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';
import { FileFields } from '../files/FileFields.tsx';
import { AlertFields, ChannelsField } from './RoutingFields.tsx';

export function TestSendForm({ flow, tokens }: { flow: TestSend; tokens: SendToken[] }) {
  const t = useSendingWords();
  const common = useCommonWords();
  const [showsMore, setShowsMore] = useState(false);
  const { control, formState } = flow.form;
  useDiscardGuard(formState);
  return (
    <FormProvider {...flow.form}>
      <form noValidate onSubmit={flow.send}>
        <Section title={useInboxWords()('message')}>
          {tokens.length > 1 && (
            <SelectField
              control={control}
              name="tokenId"
              label={t('token')}
              data={tokens.map(({ id, name }) => ({ value: id, label: name }))}
              onValue={flow.chooseToken}
            />
          )}
          <TextField control={control} name="title" label={t('messageTitle')} />
          <TextAreaField control={control} name="content" label={t('body')} description={t('bodyHint')} rows={4} />
          <ChannelsField />
          <Group gap="lg" align="start">
            <TextField
              control={control}
              name="instanceCode"
              label={t('instanceCode')}
              description={t('instanceCodeHint')}
              flex="1 1 200px"
              {...verbatim}
            />
            <TextField
              control={control}
              name="url"
              label={t('url')}
              description={t('urlHint')}
              inputMode="url"
              flex="1 1 200px"
              {...verbatim}
            />
          </Group>
          <ParamFields flow={flow} />
          <FileFields files={flow.files} />
          {showsMore && (
            <>
              <TextField
                control={control}
                name="key"
                label={t('key')}
                description={t('keyHint')}
                autoFocus
                {...verbatim}
              />
              <TextField control={control} name="tags" label={t('tags')} description={t('tagsHint')} {...verbatim} />
              <TextField control={control} name="answers" label={t('answers')} description={t('answersHint')} />
              <TextField control={control} name="delayMinutes" label={t('delay')} inputMode="decimal" />
              <AlertFields />
            </>
          )}
          <Banner tone="danger" text={formState.errors.root?.message} />
          <Group>
            <Button type="submit" loading={formState.isSubmitting} leftSection={<Send size={15} />}>
              {t('send')}
            </Button>
            {!showsMore && (
              <Button
                variant="subtle"
                title={t('moreHint')}
                rightSection={<ChevronDown size={15} />}
                onClick={() => setShowsMore(true)}
              >
                {common('more')}
              </Button>
            )}
          </Group>
        </Section>
      </form>
    </FormProvider>
  );
}

function ParamFields({ flow }: { flow: TestSend }) {
  const t = useSendingWords();
  const input = (label: string) => ({
    control: flow.form.control,
    'aria-label': label,
    placeholder: label,
    ...verbatim,
  });
  return (
    <Input.Wrapper label={t('params')} labelElement="div">
      <Stack gap="sm">
        {flow.paramRows.map(({ id }, index) => (
          <Group key={id} wrap="nowrap" align="start">
            <TextField name={`params.${index}.name`} flex={1} {...input(t('paramName', { number: index + 1 }))} />
            <TextField name={`params.${index}.value`} flex={1} {...input(t('paramValue', { number: index + 1 }))} />
            <IconButton
              icon={X}
              label={t('removeParam', { number: index + 1 })}
              onClick={() => flow.removeParam(index)}
            />
          </Group>
        ))}
        <Group>
          <Button
            size="xs"
            variant="default"
            leftSection={<Plus size={14} />}
            disabled={!flow.canAddParam}
            onClick={flow.addParam}
          >
            {t('addParam')}
          </Button>
        </Group>
      </Stack>
    </Input.Wrapper>
  );
}
