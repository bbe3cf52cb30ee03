import { Button, Stack, Text } from '@mantine/core';
import { hasCode } from '@multipush/client/api/api-error';
import { useApi } from '@multipush/client/api/context';
import { useRouteQuery } from '@multipush/client/api/queries';
import { privacyPolicy } from '@multipush/client/consent/policy';
import { useSchemaForm } from '@multipush/client/forms/use-schema-form';
import { useLocalized } from '@multipush/client/i18n/words';
import { CodeEntry } from '@multipush/client/sign-in/code-entry';
import { useSignInWords } from '@multipush/client/sign-in/words';
import { NewPassword } from '@multipush/contract/account';
import { describeLink, signInWithLink } from '@multipush/contract/links';
import type { ReplyOf } from '@multipush/contract/route';
import { signInToConsoleWithPassword } from '@multipush/contract/sign-in';
import { Unlink } from 'lucide-react';
import { Link, useNavigate } from 'react-router';
import { enter, useSession } from '../../state/session.ts';
import { changeSettings } from '../../state/settings.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Doorway } from '../../ui/Doorway.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { TextField } from '../../ui/fields.tsx';
import { inputKinds } from '../../ui/inputKinds.ts';
import { PasswordField } from '../../ui/PasswordField.tsx';
import { Awaiting } from '../../ui/QueryState.tsx';
import { PolicyLink } from './PolicyLink.tsx';
import { useSignInDetails } from './useSignInDetails.ts';
import { useWords } from './words.ts';

const Entry = CodeEntry.pick({ address: true }).extend({ password: NewPassword });

/** What a first-account, invite or recovery link opens. Opening it does not use it up, so a chat's preview cannot. */
export default function LinkPage({ secret }: { secret: string }) {
  const t = useWords();
  const signIn = useSignInWords();
  const query = useRouteQuery('server', describeLink, { body: { secret } }, { staleTime: Infinity });
  const link = query.data;
  if (link) {
    return (
      <Doorway
        title={t(link.purpose)}
        hint={link.teamName ? t('teamInviteHint', { name: link.teamName }) : t(`${link.purpose}Hint`)}
        footer={<PolicyLink />}
      >
        <LinkForm secret={secret} {...link} />
      </Doorway>
    );
  }

  const leave = (
    <Button component={Link} to="/" replace>
      {signIn('signIn')}
    </Button>
  );
  return (
    <Doorway title={signIn('title')} hint={signIn('tagline')}>
      {hasCode(query.error, 'link_expired', 'invalid_request') ? (
        <EmptyState icon={Unlink} title={t('linkExpired')} hint={t('linkExpiredHint')} action={leave} />
      ) : (
        <Awaiting query={query} />
      )}
    </Doorway>
  );
}

function LinkForm({ secret, purpose, address }: ReplyOf<typeof describeLink> & { secret: string }) {
  const t = useWords();
  const signIn = useSignInWords();
  const localized = useLocalized();
  const api = useApi();
  const navigate = useNavigate();
  const details = useSignInDetails();
  const { user } = useSession();
  const form = useSchemaForm(Entry, { defaultValues: { address: address ?? '', password: '' } });

  const submit = form.submit(
    async (entry) => {
      const consentAt = new Date().toISOString();
      const request = { body: { ...details, ...entry, consentAt, secret } };
      const answer = await api.call(signInWithLink, request).catch((error: unknown) => {
        if (!hasCode(error, 'link_expired')) throw error;
        // An earlier try whose answer was lost may have used the link, and then the password works.
        return api.call(signInToConsoleWithPassword, request).catch(() => Promise.reject(error));
      });
      changeSettings({ consentAt });
      enter(answer);
      await navigate('/', { replace: true });
    },
    { address_taken: 'address' },
  );

  return (
    <form noValidate onSubmit={submit}>
      <Stack gap="lg">
        <Banner tone="accent" text={user && t('replacesSignIn')} />
        <TextField
          control={form.control}
          name="address"
          label={signIn('emailOrPhone')}
          description={!address && t('addressHint')}
          readOnly={Boolean(address)}
          autoFocus={!address}
          {...inputKinds.emailOrPhone}
        />
        <PasswordField isNew control={form.control} name="password" autoFocus={Boolean(address)} />
        <Text size="sm" c="dimmed">
          {localized(privacyPolicy.summary)}
        </Text>
        <Banner tone="danger" text={form.formState.errors.root?.message} />
        <Button type="submit" loading={form.formState.isSubmitting}>
          {t(purpose === 'recovery' ? 'recover' : 'create')}
        </Button>
      </Stack>
    </form>
  );
}
