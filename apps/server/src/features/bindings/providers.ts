import type { TokenAccess } from '../../channels/access-token.ts';
import { clawBotApi } from '../../channels/clawbot/api.ts';
import { qqApi } from '../../channels/qq/api.ts';
import { qqBotIn } from '../../settings/qq.ts';
import { weChatApi } from '../../channels/wechat/api.ts';
import { officialAccountIn } from '../../settings/wechat.ts';
import type { Core } from '../../core.ts';
import { currentDate } from '../../outside/clock.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'vault' | 'settings' | 'providerHttp'>;

function accessFor({ db, clock, vault, providerHttp }: Needs, account: { url: string; appId: string; secret: string }) {
  const key = vault.digest('provider', account.url, account.appId, account.secret);
  const tokens: TokenAccess['tokens'] = {
    async load() {
      const stored = await db
        .selectFrom('providerTokens')
        .selectAll()
        .where('key', '=', key)
        .where('expiresAt', '>', currentDate(clock))
        .executeTakeFirst();
      return stored && { kind: 'token', value: vault.open(stored.sealedToken), renewAt: stored.expiresAt.getTime() };
    },

    save({ value, renewAt }) {
      const token = { sealedToken: vault.seal(value), expiresAt: new Date(renewAt) };
      return db
        .insertInto('providerTokens')
        .values({ key, ...token })
        .onConflict((conflict) => conflict.column('key').doUpdateSet(token))
        .execute();
    },
  };
  return { providerHttp, clock, tokens };
}

/** A provider without settings is undefined. */
export function connectProviders(core: Needs) {
  const { bindings: settings } = core.settings;
  const [account, bot] = [officialAccountIn(settings), qqBotIn(settings)];
  return {
    wechat: account && weChatApi(account, accessFor(core, account)),
    qq: bot && qqApi(bot, accessFor(core, bot)),
    clawbot: settings.CLAWBOT ? clawBotApi(core) : undefined,
  };
}
