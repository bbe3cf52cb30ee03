import { Anchor, Button, Divider, Flex, Stack, Text, Title } from '@mantine/core';
import { privacyPolicy } from '@multipush/client/consent/policy';
import { useLocalized } from '@multipush/client/i18n/words';
import { useSignInWords } from '@multipush/client/sign-in/words';
import { useDisclosure } from '@mantine/hooks';
import { changeSettings, useSettings } from '../../state/settings.ts';
import { Doorway } from '../../ui/Doorway.tsx';
import { CodeSignIn } from './CodeSignIn.tsx';
import { PolicyDialog } from './PolicyDialog.tsx';
import { QrSignIn } from './QrSignIn.tsx';
import { useWords } from './words.ts';

export default function SignInPage() {
  const t = useWords();
  const signIn = useSignInWords();
  const localized = useLocalized();
  const { consentAt } = useSettings();
  const [isPolicyOpen, policy] = useDisclosure();
  const policyLink = (
    <Anchor component="button" size="sm" py="xs" onClick={policy.open}>
      {localized(privacyPolicy.title)}
    </Anchor>
  );

  return (
    <Doorway
      title={signIn('title')}
      hint={signIn('tagline')}
      wide={Boolean(consentAt)}
      footer={consentAt && policyLink}
    >
      {consentAt ? (
        <Flex direction={{ base: 'column', sm: 'row' }} gap="xxl">
          <Stack flex={1} gap="lg">
            <Title order={2}>{t('byCode')}</Title>
            <CodeSignIn consentAt={consentAt} />
          </Stack>
          <Divider orientation="vertical" visibleFrom="sm" />
          <Stack w={{ sm: 260 }} gap="lg" align="center">
            <Title order={2}>{t('byQr')}</Title>
            <QrSignIn />
          </Stack>
        </Flex>
      ) : (
        <Stack>
          <Text>{localized(privacyPolicy.summary)}</Text>
          <div>{policyLink}</div>
          <Button onClick={() => changeSettings({ consentAt: new Date().toISOString() })}>{t('agree')}</Button>
        </Stack>
      )}
      {isPolicyOpen && <PolicyDialog onClose={policy.close} />}
    </Doorway>
  );
}
