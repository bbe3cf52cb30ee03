import { hostOf } from '@multipush/contract/hosts';
import type { BuiltPages } from '@multipush/server/http/pages';
import { createGuardedHttp } from '@multipush/server/outside/http/guarded-http';
import type { Http } from '@multipush/server/outside/http/http';
import { connectOutside, type Outside } from '@multipush/server/outside/outside';
import { createService, type Service } from '@multipush/server/service';
import { readSettings, type Environment } from '@multipush/server/settings/settings';
import { localPush } from './local-push.ts';
import { PICTURE_HOST, type StandIns } from './stand-ins.ts';

const DEV_SETTINGS = {
  SECRET_KEY: 'for development only, and known to everyone',
  SIGN_UP: 'open',
  OUTBOUND_ALLOW_CIDRS: '127.0.0.0/8,::1/128',
  LOG_LEVEL: 'warn',
};

function withPictureHost(real: Http): Http {
  const local = createGuardedHttp({ allowCidrs: ['127.0.0.1/32'], resolve: async () => ['127.0.0.1'] });
  return {
    request: (request) => (hostOf(String(request.url)) === PICTURE_HOST ? local : real).request(request),
    close: () => local.close().then(() => real.close()),
  };
}

/** The service of src/main.ts, with the stand-ins handed in. */
export async function createDevService(
  environment: Environment,
  standIns: StandIns,
  { pages, ...others }: Partial<Outside> & { pages?: BuiltPages } = {},
) {
  const { email, sms, pushes } = standIns;
  const settings = readSettings({ ...DEV_SETTINGS, ...environment, ...standIns.settings });
  const push = localPush(
    () => service.parts.db,
    ({ deviceId, payload }) =>
      pushes.push({ to: `device ${deviceId.slice(-6)}`, text: JSON.stringify(payload, null, 2) }),
  );
  const outside = await connectOutside(settings);
  const service: Service = createService(
    settings,
    { ...outside, push, email, sms, publicHttp: withPictureHost(outside.publicHttp), ...others },
    pages,
  );
  return service;
}
