import { Divider, Text, Title } from '@mantine/core';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { useTokenForm } from '@multipush/client/sending/use-token-form';
import type { SendToken } from '@multipush/contract/tokens';
import { FormProvider } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { AlertFields, ChannelsField } from '../sending/RoutingFields.tsx';

export function TokenDialog({ token, onClose }: { token?: SendToken; onClose: () => void }) {
  const t = useTokenWords();
  const navigate = useNavigate();
  const { form, save } = useTokenForm(token);
  const submit = save(({ id }) => {
    onClose();
    void navigate(`/tokens/${id}`);
  });
  return (
    <FormDialog title={t(token ? 'editToken' : 'newToken')} form={form} onSubmit={submit} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('name')} description={t('nameHint')} data-autofocus />
      <Divider />
      <div>
        <Title order={3}>{t('defaults')}</Title>
        <Text size="sm" c="dimmed">
          {t('defaultsHint')}
        </Text>
      </div>
      <FormProvider {...form}>
        <ChannelsField />
        <AlertFields />
      </FormProvider>
    </FormDialog>
  );
}
