import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import type { Settings } from '../../settings/settings.ts';
import { addWebLogin } from '../web-login/routes.ts';
import { addOidc } from './oidc.ts';
import { withProviders } from './parts.ts';
import { schedulePurges } from './purge.ts';
import { addAccountRoutes, addProviderSignIn } from './routes.ts';

export function providerMethods({ account }: Settings) {
  const appIds = {
    apple: account.APPLE_BUNDLE_ID,
    wechat: account.WECHAT_SIGN_IN_APP_ID,
    oidc: account.OIDC_CLIENT_ID,
  };
  return (['apple', 'wechat', 'oidc'] as const).filter((method) => appIds[method]);
}

export function addAccount(api: Api, shared: Parts) {
  const parts = withProviders(shared);
  addProviderSignIn(api, parts);
  addOidc(api, parts);
  addAccountRoutes(api, parts);
  addWebLogin(api, parts);
  schedulePurges(parts);
}
