import { Checkbox, Input, Stack } from '@mantine/core';
import { useKeyForm } from '@multipush/client/api-keys/use-keys';
import { useKeyWords } from '@multipush/client/api-keys/words';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { SecretDialog } from '../../ui/SecretDialog.tsx';

export function KeyDialog({ onClose }: { onClose: () => void }) {
  const t = useKeyWords();
  const { form, scopes, scopesError, submit, created } = useKeyForm();

  if (created) {
    return (
      <SecretDialog
        title={t('created')}
        hint={t('shownOnce')}
        secret={created.key}
        copyLabel={t('copyKey')}
        onClose={onClose}
      >
        <Input.Wrapper labelElement="div" label={t('tryIt')}>
          <CodeBlock code={created.curl}>
            <CopyButton label={t('copyCurl')} text={created.curl} />
          </CodeBlock>
        </Input.Wrapper>
      </SecretDialog>
    );
  }

  return (
    <FormDialog title={t('newKey')} form={form} submitLabel={t('create')} onSubmit={submit} onClose={onClose}>
      <TextField
        data-autofocus
        control={form.control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
      />
      <Input.Wrapper role="group" aria-label={t('scopes')} labelElement="div" label={t('scopes')} error={scopesError}>
        <Stack gap="md" my="xs">
          {scopes.map(({ label, hint, isChosen, toggle }) => (
            <Checkbox key={label} label={label} description={hint} checked={isChosen} onChange={toggle} />
          ))}
        </Stack>
      </Input.Wrapper>
    </FormDialog>
  );
}
