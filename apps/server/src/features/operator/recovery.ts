import { reasonSentence } from '@multipush/contract/reasons/word';
import type { Language } from '@multipush/contract/text';
import type { Core } from '../../core.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { withDeadline } from '../../outside/clock.ts';
import type { Email } from '../../outside/email/email-sender.ts';
import { sendFromServer, type BatchNeeds } from '../../send/batch.ts';
import { NOTICE } from '../../send/notices.ts';
import { createRecoveryLink } from '../sign-in/links.ts';
import { preferencesOf } from '../sign-in/users.ts';
import { findAccount } from './accounts.ts';
import { logAct } from './log.ts';

type Needs = BatchNeeds & Pick<Core, 'settings' | 'email' | 'background' | 'log'>;

const wordNotice = (language: Language, operator: string) =>
  ({
    en: {
      title: 'A recovery link was made for your account',
      content: `The operator ${operator} made a link that signs in to your Multipush account and sets a new password. It works once, within a day.\n\nIf you did not ask for it, ask them why, and look for a device that is not yours under Account.`,
    },
    zh: {
      title: '管理员为你的账号生成了恢复链接',
      content: `管理员 ${operator} 生成了一个恢复链接，可用它登录你的 Multipush 账号并设置新密码。链接一天内有效，只能使用一次。\n\n如果不是你申请的，请向管理员核实，并在“账号”中检查是否有陌生设备。`,
    },
  })[language];

async function mail({ clock, email, log }: Needs, notice: Email) {
  const outcome = await withDeadline(clock, async (signal) => email?.send(notice, signal));
  if (outcome && outcome.kind !== 'delivered') {
    log.warn({ reason: reasonSentence(outcome.reason) }, 'The notice of a recovery link could not be mailed');
  }
}

/** The link would let its maker read the account, so it is committed only together with a notice to the owner. */
export const recoverAccount = (needs: Needs, tx: Db, operatorId: string, accountId: string) =>
  withUserLock(tx, accountId, async (db) => {
    const { status, address, methods } = await findAccount(db, accountId);
    if (status !== 'active') throw new ApiError('account_inactive');
    const link = await createRecoveryLink({ ...needs, db }, accountId, operatorId);
    await logAct({ ...needs, db, operatorId }, 'create_recovery_link', { accountId });

    const { language } = await preferencesOf(db, accountId);
    const { title, content } = wordNotice(language, (await findAccount(db, operatorId)).address ?? operatorId);
    await sendFromServer(needs, db, accountId, { title, content, contentType: 'text', priority: 'high' }, NOTICE);
    // Whoever uses the link can delete the notice from the inbox, but not the mail.
    if (address && methods.includes('email')) {
      const mailing = mail(needs, { kind: 'notice', id: link.id, to: address, subject: title, text: content });
      needs.background.run('mailing a notice', mailing);
    }
    return link;
  });
