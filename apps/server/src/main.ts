import cluster from 'node:cluster';
import { createLog } from './log.ts';
import { runProcesses } from './processes.ts';
import { loadEnvironment, slipsInEnvFile } from './settings/environment.ts';
import { readSettings, settingNames } from './settings/settings.ts';
import { runEntry } from './settings/startup-error.ts';

await runEntry(async () => {
  if (cluster.isPrimary) for (const slip of slipsInEnvFile(settingNames)) createLog('warn', process.stdout).warn(slip);
  const settings = readSettings(loadEnvironment());
  if (cluster.isPrimary && settings.PROCESSES > 1) return runProcesses(settings);
  // A process that only starts others has no need to load the service.
  const { startProduction } = await import('./production.ts');
  await startProduction(settings, { isLast: (cluster.worker?.id ?? 1) === settings.PROCESSES });
});
