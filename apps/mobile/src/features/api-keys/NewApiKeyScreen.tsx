import { usePhoneKeyWords } from '@multipush/client/api-keys/phone-words';
import { useKeyForm, usePhoneState } from '@multipush/client/api-keys/use-keys';
import { useKeyWords } from '@multipush/client/api-keys/words';
import { useCommonWords } from '@multipush/client/i18n/common';
import Copy from 'lucide-react-native/icons/copy';
import { Button } from '../../ui/Button.tsx';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Submit } from '../../ui/FormSheet.tsx';
import { Group } from '../../ui/Group.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { FormField } from '../../ui/TextField.tsx';
import { useCopy } from '../../ui/useCopy.ts';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';

export function NewApiKeyScreen() {
  const t = useKeyWords();
  const common = useCommonWords();
  const { form, choices, scopesError, submit, created } = useKeyForm();
  const { isDirty } = form.formState;
  const leave = useDiscardGuard(isDirty && !created);

  if (created) {
    return (
      <Screen title={t('created')}>
        <Group padded>
          <Text>{t('shownOnce')}</Text>
          <Copyable wrap label={t('copyKey')} text={created.key} />
        </Group>
        {created.ntfyUrl ? (
          <PhoneSetUp keyId={created.id} url={created.ntfyUrl} />
        ) : (
          <Group padded title={t('tryIt')}>
            <Copyable label={t('copyCurl')} text={created.curl} />
          </Group>
        )}
        {/* Not in the footer, where a second tap on Create key would land on it. */}
        <Button label={common('done')} onPress={() => leave()} />
      </Screen>
    );
  }

  return (
    <Screen title={t('newKey')} footer={<Submit form={form} submitLabel={t('create')} onSubmit={submit} />}>
      <Group padded>
        <FormField control={form.control} name="name" label={t('name')} placeholder={t('namePlaceholder')} />
      </Group>
      <Group title={t('scopes')}>
        {choices.map(({ label, hint, isChosen, toggle }) => (
          <SwitchRow key={label} title={label} subtitle={hint} value={isChosen} onChange={toggle} />
        ))}
      </Group>
      <ErrorText>{scopesError}</ErrorText>
    </Screen>
  );
}

function PhoneSetUp({ keyId, url }: { keyId: string; url: string }) {
  const t = usePhoneKeyWords();
  return (
    <Group padded title={t('setUp')} footer={usePhoneState(keyId).label}>
      <Text>{t('steps')}</Text>
      <Copyable wrap label={t('copyServer')} text={url} />
    </Group>
  );
}

function Copyable({ label, text, wrap }: { label: string; text: string; wrap?: boolean }) {
  const copy = useCopy();
  return (
    <CodeBlock wrap={wrap} trailing={<IconButton icon={Copy} label={label} onPress={() => copy(text)} />}>
      {text}
    </CodeBlock>
  );
}
