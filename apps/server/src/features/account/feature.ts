import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { addWebLogin } from '../web-login/routes.ts';
import { addOidc } from './oidc.ts';
import { withProviders } from './parts.ts';
import { schedulePurges } from './purge.ts';
import { addAccountRoutes, addProviderSignIn } from './routes.ts';

export function addAccount(api: Api, shared: Parts) {
  const parts = withProviders(shared);
  addProviderSignIn(api, parts);
  addOidc(api, parts);
  addAccountRoutes(api, parts);
  addWebLogin(api, parts);
  schedulePurges(parts);
}
