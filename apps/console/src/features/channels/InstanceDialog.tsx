import { Button, Group, Input, Stack } from '@mantine/core';
import { type InstanceEditor, useInstanceForm } from '@multipush/client/channels/use-instance-form';
import { useRequestPreview } from '@multipush/client/channels/use-request-preview';
import { useChannelWords } from '@multipush/client/channels/words';
import { toast } from '@multipush/client/forms/toast';
import { useCommonWords } from '@multipush/client/i18n/common';
import type { ChannelInfo } from '@multipush/contract/channels';
import type { Instance } from '@multipush/contract/instances';
import { ChevronDown } from 'lucide-react';
import { Banner } from '../../ui/Banner.tsx';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { SelectField, SwitchField, TextAreaField, TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { inputKinds, verbatim } from '../../ui/inputKinds.ts';
import { Loading } from '../../ui/QueryState.tsx';
import { Revealed } from '../../ui/Revealed.tsx';

interface Props {
  channel: ChannelInfo;
  instance?: Instance;
  onClose: () => void;
}

export function InstanceDialog({ channel, instance, onClose }: Props) {
  const t = useChannelWords();
  const common = useCommonWords();
  const editor = useInstanceForm(channel, instance);
  const { form, advanced, testResult, isDefaultFixed } = editor;
  const save = editor.save(() => {
    toast(common('saved'));
    onClose();
  });

  return (
    <FormDialog
      title={editor.title}
      form={form}
      onSubmit={save}
      onClose={onClose}
      otherActions={
        <Button variant="light" loading={editor.isTesting} onClick={editor.test}>
          {t('test')}
        </Button>
      }
    >
      <Banner text={editor.problem} />
      <TextField control={form.control} name="name" label={t('name')} data-autofocus onValue={editor.onNameChange} />
      <TextField control={form.control} name="code" label={t('code')} description={editor.codeHint} {...verbatim} />
      {[...editor.fields, ...(advanced.isOpen ? advanced.fields : [])].map((field) => (
        <Field key={field.path} editor={editor} field={field} />
      ))}
      {advanced.isOpen && <Preview editor={editor} />}
      {!advanced.isOpen && advanced.fields.length > 0 && (
        <Button
          variant="default"
          justify="space-between"
          rightSection={<ChevronDown size={16} />}
          onClick={advanced.open}
        >
          {t('customRequest')}
        </Button>
      )}
      <SwitchField
        control={form.control}
        name="isDefault"
        label={t('default')}
        description={editor.defaultHint}
        disabled={isDefaultFixed}
      />
      {testResult && (
        <Revealed>
          <Banner tone={testResult.ok ? 'success' : 'danger'} text={testResult.text} />
        </Revealed>
      )}
    </FormDialog>
  );
}

function Preview({ editor }: { editor: InstanceEditor }) {
  const label = useChannelWords()('preview');
  const { request, fault } = useRequestPreview(editor);
  return (
    <Input.Wrapper role="group" aria-label={label} labelElement="div" label={label}>
      <Banner text={fault} />
      {request ? <CodeBlock wraps code={request} /> : !fault && <Loading />}
    </Input.Wrapper>
  );
}

function Field({ editor, field }: { editor: InstanceEditor; field: InstanceEditor['fields'][number] }) {
  const t = useChannelWords();
  const { control, getValues } = editor.form;
  const input = { control, name: field.path, label: field.label, description: field.hint };
  const canRemove = field.isKept && !field.required;
  if (field.choices) return <SelectField {...input} data={field.choices} />;
  if (field.kind === 'lines')
    return <TextAreaField {...input} {...inputKinds.source} placeholder={field.placeholder} />;
  return (
    <Stack gap="sm">
      <TextField
        {...input}
        {...verbatim}
        placeholder={field.placeholder}
        inputMode={field.kind === 'url' ? 'url' : 'text'}
        rightSection={field.isGenerated && <CopyButton label={t('copySecret')} text={getValues('secret')} />}
      />
      {(field.canGenerate || canRemove) && (
        <Group>
          {field.canGenerate && (
            <Button size="xs" variant="default" onClick={editor.generateSecret}>
              {t('generateSecret')}
            </Button>
          )}
          {canRemove && (
            <Button size="xs" variant="default" onClick={editor.removeSecret}>
              {t('removeSecret')}
            </Button>
          )}
        </Group>
      )}
    </Stack>
  );
}
