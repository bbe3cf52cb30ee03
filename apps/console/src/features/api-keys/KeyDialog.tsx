import { Checkbox, Input, Stack, Text } from '@mantine/core';
import { usePhoneKeyWords } from '@multipush/client/api-keys/phone-words';
import { useKeyForm, usePhoneState } from '@multipush/client/api-keys/use-keys';
import { useKeyWords } from '@multipush/client/api-keys/words';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { SecretDialog } from '../../ui/SecretDialog.tsx';

export function KeyDialog({ isPhone, onClose }: { isPhone?: boolean; onClose: () => void }) {
  const t = useKeyWords();
  const { form, choices, scopesError, submit, created } = useKeyForm({ isPhone });

  if (created) {
    return (
      <SecretDialog
        title={t('created')}
        hint={t('shownOnce')}
        secret={created.key}
        copyLabel={t('copyKey')}
        onClose={onClose}
      >
        {created.ntfyUrl ? (
          <PhoneSetUp keyId={created.id} url={created.ntfyUrl} />
        ) : (
          <Input.Wrapper labelElement="div" label={t('tryIt')}>
            <CodeBlock code={created.curl}>
              <CopyButton label={t('copyCurl')} text={created.curl} />
            </CodeBlock>
          </Input.Wrapper>
        )}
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
          {choices.map(({ label, hint, isChosen, toggle }) => (
            <Checkbox key={label} label={label} description={hint} checked={isChosen} onChange={toggle} />
          ))}
        </Stack>
      </Input.Wrapper>
    </FormDialog>
  );
}

function PhoneSetUp({ keyId, url }: { keyId: string; url: string }) {
  const t = usePhoneKeyWords();
  const { isConnected, label } = usePhoneState(keyId);
  return (
    <Stack gap="sm">
      <Text fw={600}>{t('setUp')}</Text>
      <Text size="sm">{t('steps')}</Text>
      <CodeBlock code={url}>
        <CopyButton label={t('copyServer')} text={url} />
      </CodeBlock>
      <Text role="status" size="sm" fw={600} c={isConnected ? 'success' : 'dimmed'}>
        {label}
      </Text>
    </Stack>
  );
}
