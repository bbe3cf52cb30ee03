import { Button, Code, Group, Text } from '@mantine/core';
import { useUser } from '@multipush/client/account/user';
import { useRouteMutation, useRouteQuery } from '@multipush/client/api/queries';
import { useOutcome } from '@multipush/client/forms/actions';
import { useSchemaForm } from '@multipush/client/forms/use-schema-form';
import { useExplanation } from '@multipush/client/i18n/reasons';
import { listProviders, type Provider, type ProviderTest, testProvider } from '@multipush/contract/operator';
import {
  BellRing,
  Bug,
  CircleCheck,
  LogIn,
  type LucideIcon,
  Mail,
  MessageCircle,
  MessageSquareText,
  PhoneCall,
} from 'lucide-react';
import { useState } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { useProviderWords } from './provider-words.ts';

/** The server gives a provider 15 seconds, or 8 for each of two calls. */
const TEST_TIMEOUT_MS = 25_000;

const ICONS = { push: BellRing, mail_and_sms: Mail, chat: MessageCircle, sign_in: LogIn, monitoring: Bug };
const PHONE_ICONS: Partial<Record<Provider['id'], LucideIcon>> = {
  aliyun: MessageSquareText,
  tencent: MessageSquareText,
  twilio: MessageSquareText,
  'aliyun-voice': PhoneCall,
  'twilio-voice': PhoneCall,
};
const TONES = { sent: 'success', reached: 'success', no_device: 'warning', failed: 'danger' } as const;

export function Providers() {
  const t = useProviderWords();
  const providers = useRouteQuery('server', listProviders, {});
  return (
    <QueryState query={providers}>
      {({ items }) => (
        <>
          <Text size="sm" c="dimmed">
            {t('hint')}
          </Text>
          {[...new Set(items.map(({ kind }) => kind))].map((kind) => (
            <Section key={kind} flush title={t(kind)}>
              {items.map((provider) => provider.kind === kind && <ProviderRow key={provider.id} {...provider} />)}
            </Section>
          ))}
        </>
      )}
    </QueryState>
  );
}

function ProviderRow({ id, kind, isSetUp, missing, testsWith }: Provider) {
  const t = useProviderWords();
  const tell = useOutcome();
  const [isAsking, setAsking] = useState(false);
  const { data: outcome, isPending, mutateAsync } = useRouteMutation(testProvider, { timeoutMs: TEST_TIMEOUT_MS });
  const test = (body: { address?: string } = {}) => mutateAsync({ params: { provider: id }, body });
  const testLabel = t('testProvider', { name: t(id) });

  return (
    <>
      <Row
        leading={<IconTile icon={PHONE_ICONS[id] ?? ICONS[kind]} tone={isSetUp ? 'accent' : 'neutral'} />}
        title={
          <Group gap="2px 8px">
            {t(id)}
            <ToneBadge tone={isSetUp ? 'success' : 'neutral'} icon={isSetUp ? CircleCheck : undefined}>
              {t(isSetUp ? 'setUp' : 'notSetUp')}
            </ToneBadge>
          </Group>
        }
        subtitle={
          missing.length > 0 && (
            <Group gap={4}>
              {t(isSetUp ? 'wants' : 'needs')}
              {missing.map((setting) => (
                <Code key={setting}>{setting}</Code>
              ))}
            </Group>
          )
        }
        trailing={
          isSetUp && (
            <Button
              variant="light"
              aria-label={testLabel}
              loading={isPending}
              onClick={() => (testsWith ? setAsking(true) : tell(test()))}
            >
              {t('test')}
            </Button>
          )
        }
      >
        {isAsking && testsWith && (
          <AddressDialog title={testLabel} kind={testsWith} test={test} onClose={() => setAsking(false)} />
        )}
      </Row>
      {outcome && <TestResult {...outcome} />}
    </>
  );
}

function TestResult({ result, reason, error }: ProviderTest) {
  const t = useProviderWords();
  const { text = t(result), hint, detail } = useExplanation()(reason, error) ?? {};
  return <Banner flush tone={TONES[result]} text={[text, hint, detail].filter(Boolean).join('\n')} />;
}

interface AddressProps {
  title: string;
  kind: NonNullable<Provider['testsWith']>;
  test: (body: { address?: string }) => Promise<unknown>;
  onClose: () => void;
}

function AddressDialog({ title, kind, test, onClose }: AddressProps) {
  const t = useProviderWords();
  const form = useSchemaForm(testProvider.body, { defaultValues: { address: useUser()[kind] ?? '' } });
  const submit = form.submit((body) => test(body).then(onClose));
  return (
    <FormDialog title={title} form={form} submitLabel={t('send')} onSubmit={submit} onClose={onClose}>
      <TextField
        data-autofocus
        control={form.control}
        name="address"
        label={t(kind)}
        inputMode={kind === 'phone' ? 'tel' : 'email'}
      />
    </FormDialog>
  );
}
