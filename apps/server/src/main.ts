import { loadEnvironment, slipsInEnvFile } from './settings/environment.ts';
import { builtPages, checkAppBuild } from './http/pages.ts';
import { createLog } from './log.ts';
import { connectOutside } from './outside/outside.ts';
import { serve } from './serve.ts';
import { createService } from './service.ts';
import { readSettings, settingNames } from './settings/settings.ts';
import { runEntry } from './settings/startup-error.ts';
import { startupWarnings } from './startup-warnings.ts';
import { spawnWorker } from './thread/spawn.ts';

await runEntry(async () => {
  for (const slip of slipsInEnvFile(settingNames)) createLog('warn', process.stdout).warn(slip);
  const environment = loadEnvironment();
  const settings = readSettings(environment);
  checkAppBuild(builtPages, settings.PUBLIC_URL);
  const service = createService(settings, await connectOutside(settings), builtPages, spawnWorker(environment));
  const port = await serve(service);

  const { log } = service.parts;
  for (const warning of await startupWarnings(service.parts)) log.warn(warning);
  log.info({ host: settings.HOST, port }, `Multipush is ready at ${settings.PUBLIC_URL}`);
});
