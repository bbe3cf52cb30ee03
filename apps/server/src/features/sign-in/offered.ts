import type { Core } from '../../core.ts';
import { canSendCodesTo } from '../codes/codes.ts';

/** The sign-in methods that this server has the settings for. */
export function offeredMethods(needs: Pick<Core, 'settings' | 'email' | 'sms'>) {
  const { account } = needs.settings;
  const appIds = {
    apple: account.APPLE_BUNDLE_ID,
    wechat: account.WECHAT_SIGN_IN_APP_ID,
    oidc: account.OIDC_CLIENT_ID,
  };
  return [
    ...(['email', 'phone'] as const).filter((kind) => canSendCodesTo(needs, kind)),
    ...(['apple', 'wechat', 'oidc'] as const).filter((method) => appIds[method]),
  ];
}
