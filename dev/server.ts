import type { BuiltPages } from '@multipush/server/http/pages';
import { connectOutside, type Outside } from '@multipush/server/outside/outside';
import { createService, type Service } from '@multipush/server/service';
import { readSettings, type Environment } from '@multipush/server/settings/settings';
import { localPush } from './local-push.ts';
import type { StandIns } from './stand-ins.ts';

const DEV_SETTINGS = {
  SECRET_KEY: 'for development only, and known to everyone',
  SIGN_UP: 'open',
  OUTBOUND_ALLOW_CIDRS: '127.0.0.0/8,::1/128',
  LOG_LEVEL: 'warn',
};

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
  const service: Service = createService(
    settings,
    { ...(await connectOutside(settings)), push, email, sms, ...others },
    pages,
  );
  return service;
}
