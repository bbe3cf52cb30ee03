import { downloadExport, startExport } from '@multipush/contract/export';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { createBodyBudget } from '../../http/body-budget.ts';
import { currentDate, dateIn, MINUTE } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { isSameSecret } from '../../vault.ts';
import { archiveOf } from './archive.ts';
import { contentsOf } from './contents.ts';

const LINK_LIFE = 5 * MINUTE;
/** Each holds a few megabytes. One more cuts off the oldest, so that stalled downloads lock nobody out. */
const AT_ONCE = { total: 8, perUser: 2, perStranger: 0 };

/** A browser saves a download straight to disk only from a link, which can carry no header. */
export function addExport(api: Api, parts: Pick<Parts, 'db' | 'vault' | 'clock' | 'settings' | 'files' | 'report'>) {
  const { db, vault, clock, settings, report } = parts;
  const downloads = createBodyBudget(AT_ONCE);
  const keyOf = (...claims: string[]) => [...claims, vault.digest('export', ...claims)].join('.');

  /** The device's own account, or a team of which its user is still an admin. */
  async function accountOf(key: string) {
    const [deviceId = '', accountId = '', end = ''] = key.split('.');
    if (!isSameSecret(key, keyOf(deviceId, accountId, end)) || Number(end) <= clock.now())
      throw new ApiError('link_expired');
    const admins = db
      .selectFrom('teamMembers')
      .select('userId')
      .where((eb) => eb.and({ teamId: accountId, role: 'admin' }));
    await db
      .selectFrom('devices')
      .innerJoin('users', 'users.id', 'userId')
      .select('userId')
      .where((eb) => eb.and({ 'devices.id': deviceId, status: 'active', disabledAt: null }))
      .where((eb) => eb('userId', '=', accountId).or('userId', 'in', admins))
      .executeTakeFirstOrThrow(orFail('link_expired'));
    return accountId;
  }

  api.on(startExport, ({ deviceId, userId }) => {
    const expiresAt = dateIn(clock, LINK_LIFE);
    const key = keyOf(deviceId, userId, String(expiresAt.getTime()));
    return { url: settings.PUBLIC_URL + downloadExport.path.replace(':key', key), expiresAt };
  });

  api.raw(downloadExport, async ({ request, reply }) => {
    const userId = await accountOf(downloadExport.params.parse(request.params).key);
    const madeAt = currentDate(clock);
    const folder = `multipush-${madeAt.toISOString().slice(0, 10)}`;
    const onFault = (error: unknown) => report(error, 'exporting an account');
    const archive = await archiveOf(contentsOf(parts, userId), { folder, madeAt, onFault });

    const place = downloads.hold({ id: userId, isStranger: false });
    place.signal.addEventListener('abort', () => reply.raw.destroy());
    place.growTo(1);
    const headers = { 'content-disposition': `attachment; filename="${folder}.tar.gz"`, 'cache-control': 'no-store' };
    return reply.type(downloadExport.replyType).headers(headers).send(archive.once('close', place.release));
  });
}
