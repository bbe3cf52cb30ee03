import { Button } from '@mantine/core';
import { useAddMethod, useRemoveMethod } from '@multipush/client/account/use-account';
import type { AddressKind } from '@multipush/client/account/use-code-proof';
import { useAccountWords } from '@multipush/client/account/words';
import { useServerInfo } from '@multipush/client/server/use-server-info';
import { type Proof, SignInMethod } from '@multipush/contract/account';
import { Apple, Building2, Mail, MessageCircle, Phone } from 'lucide-react';
import { useDisclosure } from '@mantine/hooks';
import { useUser } from '../../state/session.ts';
import { confirm } from '../../ui/confirm.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { toast, useOutcome } from '../../ui/toast.tsx';
import { ProofDialog } from './ProofDialog.tsx';
import { useWords } from './words.ts';

const icons = { email: Mail, phone: Phone, apple: Apple, wechat: MessageCircle, oidc: Building2 };

const isAddress = (method: SignInMethod): method is AddressKind => method === 'email' || method === 'phone';

export function Methods() {
  const t = useAccountWords();
  // An operator's code links an email address even on a server without mail.
  const known = ['email', ...useUser().methods, ...(useServerInfo().data?.signInMethods ?? [])];
  return (
    <Section flush title={t('methods')} hint={t('methodsHint')}>
      {SignInMethod.options.map((method) => known.includes(method) && <MethodRow key={method} method={method} />)}
    </Section>
  );
}

function MethodRow({ method }: { method: SignInMethod }) {
  const t = useAccountWords();
  const own = useWords();
  const tell = useOutcome();
  const user = useUser();
  const adding = useAddMethod();
  const removal = useRemoveMethod();
  const [isLinking, linking] = useDisclosure();
  const named = { method: t(method) };
  const isLinked = user.methods.includes(method);
  const linkTitle = t(isLinked ? 'changeMethod' : 'linkMethod', named);

  async function link(proof: Proof) {
    await adding.mutateAsync({ body: { proof } });
    toast(t('methodLinked', named));
    linking.close();
  }

  async function unlink() {
    const question = {
      title: t('unlinkTitle', named),
      message: t('unlinkHint'),
      confirmLabel: t('unlink'),
      destructive: true,
    };
    if (await confirm(question)) tell(removal.mutateAsync({ params: { method } }), t('methodUnlinked', named));
  }

  return (
    <Row
      leading={<IconTile icon={icons[method]} tone={isLinked ? 'accent' : 'neutral'} />}
      title={t(method)}
      subtitle={isAddress(method) ? (user[method] ?? t('notLinked')) : isLinked ? t('linked') : own('linkInApp')}
      trailing={
        <>
          {isLinked && user.methods.length > 1 && (
            <Button variant="subtle" color="danger" aria-label={t('unlinkMethod', named)} onClick={unlink}>
              {t('unlink')}
            </Button>
          )}
          {isAddress(method) && (
            <Button variant="default" aria-label={linkTitle} onClick={linking.open}>
              {isLinked ? own('change') : t('link')}
            </Button>
          )}
          {isAddress(method) && isLinking && (
            <ProofDialog
              title={linkTitle}
              submitLabel={t('link')}
              purpose="add_method"
              kind={method}
              onProof={link}
              onClose={linking.close}
            />
          )}
        </>
      }
    />
  );
}
