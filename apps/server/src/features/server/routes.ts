import { sql } from 'kysely';
import * as routes from '@multipush/contract/server';
import { trustOf } from '../../files/picture-address.ts';
import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { offeredMethods } from '../sign-in/offered.ts';
import { storedWebPushKeys } from '../devices/web-push-keys.ts';

const OK = { status: 'ok' } as const;

export function addServerInfo(
  api: Api,
  parts: Pick<Parts, 'db' | 'preparedDb' | 'vault' | 'settings' | 'push' | 'email' | 'sms'>,
) {
  const { preparedDb, settings, push } = parts;
  let webPushKey = settings.push.WEB_PUSH_PUBLIC_KEY;

  api.on(routes.getServerInfo, async () => ({
    product: 'multipush' as const,
    ...trustOf(settings),
    mailInPort: settings.mailIn.MAIL_IN_PORT ?? null,
    signInMethods: offeredMethods(parts),
    oidcName: settings.account.OIDC_NAME ?? null,
    pushProviders: push.providers,
    webPushKey: (webPushKey ??= (await storedWebPushKeys(parts)).publicKey),
    sentryDsn: settings.monitor.SENTRY_APP_DSN ?? settings.monitor.SENTRY_DSN ?? null,
  }));

  api.on(routes.checkHealth, () => OK);

  api.on(routes.checkReadiness, async () => {
    // A standby or a read-only database refuses even an update of nothing.
    await sql`update inboxes set seq = seq where false`.execute(preparedDb);
    return OK;
  });
}
