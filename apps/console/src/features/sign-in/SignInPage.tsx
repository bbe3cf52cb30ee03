import { Box, Button, Divider, Flex, Stack, Text, Title } from '@mantine/core';
import { privacyPolicy } from '@multipush/client/consent/policy';
import { useLocalized } from '@multipush/client/i18n/words';
import { useSignOutReason } from '@multipush/client/sign-in/use-sign-out-reason';
import { useSignInWords } from '@multipush/client/sign-in/words';
import { changeSettings, useSettings } from '../../state/settings.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Doorway } from '../../ui/Doorway.tsx';
import { OidcSignIn } from './OidcSignIn.tsx';
import { PolicyLink } from './PolicyLink.tsx';
import { QrSignIn } from './QrSignIn.tsx';
import { SignInForm } from './SignInForm.tsx';
import { useWords } from './words.ts';

export default function SignInPage() {
  const t = useWords();
  const signIn = useSignInWords();
  const localized = useLocalized();
  const { consentAt } = useSettings();
  const reason = useSignOutReason();

  return (
    <Doorway
      title={signIn('title')}
      hint={signIn('tagline')}
      wide={Boolean(consentAt)}
      footer={consentAt && <PolicyLink />}
    >
      {reason && (
        <Box mb="xl">
          <Banner text={reason} />
        </Box>
      )}
      {consentAt ? (
        <Flex direction={{ base: 'column', sm: 'row' }} gap="xxl">
          <Stack flex={1} gap="lg">
            <Title order={2}>{t('byAccount')}</Title>
            <OidcSignIn consentAt={consentAt} />
            <SignInForm consentAt={consentAt} />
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
          <PolicyLink />
          <Button onClick={() => changeSettings({ consentAt: new Date().toISOString() })}>{t('agree')}</Button>
        </Stack>
      )}
    </Doorway>
  );
}
