import type { Language } from '@multipush/contract/text';
import { withUserLock } from '../../db/database.ts';
import { announceChange } from '../../live/announce.ts';
import type { Parts } from '../../parts.ts';
import { sendFromServer, type BatchNeeds } from '../../send/batch.ts';
import { NOTICE } from '../../send/notices.ts';
import { findUserBy, preferencesOf, type Identity } from '../sign-in/users.ts';

export type ReleaseNeeds = BatchNeeds & Pick<Parts, 'db' | 'worker'>;

const wordNotice = (language: Language, address: string) =>
  ({
    en: {
      title: 'An address was removed from your account',
      content: `You had not confirmed ${address}, and someone else has shown that it is theirs, so it no longer signs you in.\n\nAdd your own under Account > Sign-in methods, or ask the operator for a recovery link.`,
    },
    zh: {
      title: '一个登录地址已从你的账号移除',
      content: `你没有验证过 ${address}，而另一位用户已证明它属于自己，所以你不能再用它登录。\n\n请在“账号”的“登录方式”中添加你自己的地址，或向管理员索取恢复链接。`,
    },
  })[language];

/** For an address that this user has just proved: takes it from any other account that only typed it. */
export async function releaseTypedAddress(needs: ReleaseNeeds, proverId: string, address: Identity) {
  const holder = await findUserBy(needs.db, address);
  if (!holder || holder.isConfirmed || holder.id === proverId) return;
  await withUserLock(needs.db, holder.id, async (tx) => {
    const released = await tx
      .deleteFrom('signInMethods')
      .where((eb) => eb.and({ userId: holder.id, subject: address.value, isConfirmed: false }))
      .returning('kind')
      .executeTakeFirst();
    if (!released) return;
    const notice = wordNotice((await preferencesOf(tx, holder.id)).language, address.value);
    await sendFromServer(needs, tx, holder.id, { ...notice, contentType: 'text', priority: 'high' }, NOTICE);
    await announceChange(tx, [holder.id], 'account');
  });
  needs.worker.wake();
}
