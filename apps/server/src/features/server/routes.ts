import { sql } from 'kysely';
import * as routes from '@multipush/contract/server';
import type { Core } from '../../core.ts';
import type { Api } from '../../http/api.ts';
import { providerMethods } from '../account/feature.ts';
import { canSendCodesTo } from '../codes/codes.ts';

const OK = { status: 'ok' } as const;

export function addServerInfo(api: Api, core: Core) {
  const { preparedDb, settings, push } = core;
  const codeMethods = (['email', 'phone'] as const).filter((kind) => canSendCodesTo(core, kind));

  api.on(routes.getServerInfo, () => ({
    product: 'multipush' as const,
    publicUrl: settings.PUBLIC_URL,
    signInMethods: [...codeMethods, ...providerMethods(settings)],
    pushProviders: push.providers,
    webPushKey: settings.push.WEB_PUSH_PUBLIC_KEY ?? null,
    trustedDomains: [new URL(settings.PUBLIC_URL).hostname, ...settings.TRUSTED_DOMAINS],
    sentryDsn: settings.monitor.SENTRY_APP_DSN ?? settings.monitor.SENTRY_DSN ?? null,
  }));

  api.on(routes.checkHealth, () => OK);

  api.on(routes.checkReadiness, async () => {
    await sql`select`.execute(preparedDb);
    return OK;
  });
}
