import { builtPages, checkAppBuild } from './http/pages.ts';
import { connectOutside } from './outside/outside.ts';
import { serve } from './serve.ts';
import { createService } from './service.ts';
import type { Settings } from './settings/settings.ts';
import { startupWarnings } from './startup-warnings.ts';

/** Serves with the real outside services. Of several processes, only the last to start speaks to the operator. */
export async function startProduction(settings: Settings, { isLast }: { isLast: boolean }) {
  checkAppBuild(builtPages, settings.PUBLIC_URL);
  const service = createService(settings, await connectOutside(settings), builtPages);
  const port = await serve(service);
  if (!isLast) return;

  const { log } = service.parts;
  for (const warning of await startupWarnings(service.parts)) log.warn(warning);
  log.info({ host: settings.HOST, port }, `Multipush is ready at ${settings.PUBLIC_URL}`);
}
