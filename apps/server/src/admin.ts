import { commands } from './admin/commands.ts';
import { openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { loadEnvironment } from './settings/environment.ts';
import { checkSecretKey } from './features/server/key-check.ts';
import { createLog } from './log.ts';
import { systemClock } from './outside/clock.ts';
import { readSettings } from './settings/settings.ts';
import { runEntry, StartupError } from './settings/startup-error.ts';
import { createVault } from './vault.ts';

const usage = [
  'Usage: npm run admin -- COMMAND',
  ...Object.entries(commands).map(
    ([name, command]) => `${name} ${command?.argument ?? ''}`.padEnd(26) + command?.summary,
  ),
].join('\n  ');

await runEntry(async () => {
  const [name = '', ...words] = process.argv.slice(2);
  // A phone number is often typed with spaces and without quotes.
  const argument = words.join(' ');
  const command = commands[name];
  if (!command?.run || Boolean(command.argument) !== Boolean(argument)) throw new StartupError(usage);

  const settings = readSettings(loadEnvironment());
  const log = createLog('warn', process.stderr);
  await migrate(settings.DATABASE_URL, log);
  await using db = openDatabase(settings.DATABASE_URL, log);
  const needs = { settings, db, clock: systemClock, vault: createVault(settings.SECRET_KEY) };
  await checkSecretKey(needs);
  console.log(await command.run(needs, argument));
});
