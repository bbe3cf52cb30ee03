import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useAccountOidcReturn } from '@multipush/client/account/use-deletion';
import { useMethod, useShownMethods } from '@multipush/client/account/use-methods';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { isProvider, type SignInMethod } from '@multipush/contract/account';
import { Apple, Building2, Mail, MessageCircle, Phone } from 'lucide-react';
import { changeUser } from '../../state/session.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { OidcButton } from '../sign-in/OidcButton.tsx';
import { PasswordRow } from './PasswordRow.tsx';
import { ProofDialog } from './ProofDialog.tsx';
import { useWords } from './words.ts';

const icons = { email: Mail, phone: Phone, apple: Apple, wechat: MessageCircle, oidc: Building2 };

export function Methods() {
  const t = useAccountWords();
  const user = useUser();
  useAccountOidcReturn(() => changeUser(null));
  return (
    <Section flush title={t('methods')} hint={t('methodsHint')}>
      {useShownMethods(user).map((method) => (
        <MethodRow key={method} method={method} />
      ))}
      {(user.email ?? user.phone) && <PasswordRow />}
    </Section>
  );
}

function MethodRow({ method }: { method: SignInMethod }) {
  const t = useAccountWords();
  const own = useWords();
  const row = useMethod(useUser(), method);
  const [isLinking, linking] = useDisclosure();
  const needsApp = !row.isLinked && (method === 'apple' || method === 'wechat');
  const linkButton = { variant: 'default', 'aria-label': row.linkTitle, children: row.linkLabel };

  return (
    <Row
      leading={<IconTile icon={icons[method]} tone={row.isLinked ? 'accent' : 'neutral'} />}
      title={row.name}
      subtitle={needsApp ? own('linkInApp') : row.status}
      trailing={
        <>
          {row.mayUnlink && (
            <Button variant="subtle" color="danger" aria-label={row.unlinkTitle} onClick={row.unlink}>
              {t('unlink')}
            </Button>
          )}
          {method === 'oidc' && !row.isLinked && <OidcButton intent="link" {...linkButton} />}
          {!isProvider(method) && <Button {...linkButton} onClick={linking.open} />}
          {!isProvider(method) && isLinking && (
            <ProofDialog
              title={row.linkTitle}
              submitLabel={row.linkLabel}
              purpose="add_method"
              kind={method}
              suggested={row.unconfirmed}
              onProof={(proof) => row.link(proof).then(linking.close)}
              onClose={linking.close}
            />
          )}
        </>
      }
    />
  );
}
