import { ActionIcon, Menu } from '@mantine/core';
import { useRouteMutation } from '@multipush/client/api/queries';
import { useAtMostOnce } from '@multipush/client/api/use-at-most-once';
import { useOutcome } from '@multipush/client/forms/actions';
import { confirm } from '@multipush/client/forms/confirm';
import { type Account, changeAccount, createRecoveryLink } from '@multipush/contract/operator';
import { Ellipsis } from 'lucide-react';
import { LinkDialog } from './LinkDialog.tsx';
import { useWords } from './words.ts';

const CHANGES = {
  grant_operator: { isOperator: true },
  revoke_operator: { isOperator: false },
  grant_reviewer: { isReviewer: true },
  revoke_reviewer: { isReviewer: false },
  disable_account: { isDisabled: true },
  enable_account: { isDisabled: false },
};
type Change = keyof typeof CHANGES;

export function AccountMenu({ account, name, isOwn }: { account: Account; name: string; isOwn: boolean }) {
  const { id, status, isOperator, isReviewer } = account;
  const params = { id };
  const t = useWords();
  const tell = useOutcome();
  const once = useAtMostOnce();
  const changing = useRouteMutation(changeAccount, { refreshes: ['operator', 'account'] });
  const recovery = useRouteMutation(createRecoveryLink, { refreshes: ['operator'], gcTime: 0 });

  const ask = (action: Change | 'create_recovery_link') =>
    confirm({
      title: t(`${action}Title`, { name }),
      message: t(`${action}Hint`),
      confirmLabel: t(action),
      destructive: action === 'disable_account' || action === 'revoke_operator',
    });

  async function recover() {
    if (await ask('create_recovery_link')) tell(once(params, (headers) => recovery.mutateAsync({ params, headers })));
  }

  async function change(action: Change) {
    if (await ask(action)) tell(changing.mutateAsync({ params, body: CHANGES[action] }), t(`${action}Done`, { name }));
  }

  const item = (action: Change) => (
    <Menu.Item color={action === 'disable_account' ? 'danger' : undefined} onClick={() => change(action)}>
      {t(action)}
    </Menu.Item>
  );

  return (
    <>
      <Menu position="bottom-end">
        <Menu.Target>
          <ActionIcon
            variant="subtle"
            color="neutral"
            size={36}
            aria-label={t('manage', { name })}
            loading={changing.isPending || recovery.isPending}
          >
            <Ellipsis size={18} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          {status === 'active' && <Menu.Item onClick={recover}>{t('create_recovery_link')}</Menu.Item>}
          {item(isOperator ? 'revoke_operator' : 'grant_operator')}
          {!isOperator && item(isReviewer ? 'revoke_reviewer' : 'grant_reviewer')}
          {!isOwn && item(status === 'disabled' ? 'enable_account' : 'disable_account')}
        </Menu.Dropdown>
      </Menu>
      {recovery.data && (
        <LinkDialog title={t('recoveryLink', { name })} link={recovery.data} onClose={recovery.reset} />
      )}
    </>
  );
}
