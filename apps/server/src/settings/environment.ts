import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** compose.yaml reads the same file. */
const FOR_COMPOSE = 'POSTGRES_PASSWORD';

// Unlike process.loadEnvFile, the decoder drops the byte-order mark that Windows editors write.
const textOf = (file: string) => (existsSync(file) ? new TextDecoder().decode(readFileSync(file)) : '');

/** The environment wins over the file. */
export const loadEnvironment = (file = '.env'): Record<string, string | undefined> => ({
  ...parseEnv(textOf(file)),
  ...process.env,
});

/** Lines of the file that do not do what their writer probably meant. No value is quoted, as it may be a secret. */
export function slipsInEnvFile(settingNames: string[], file = '.env') {
  const text = textOf(file);
  const saved = parseEnv(text);
  const slips = Object.keys(saved)
    .filter((name) => /^\w{1,40}$/.test(name) && name !== FOR_COMPOSE && !settingNames.includes(name) && saved[name])
    .map((name) => `${name} in .env is ignored: docs/settings.md lists the settings`);
  for (const [, name = '', rest = ''] of text.matchAll(/^[ \t]*(?:export )?(\w+)(.*)/gm)) {
    if (!settingNames.includes(name)) continue;
    if (!(name in saved)) slips.push(`${name} in .env is ignored: write it as ${name}=value`);
    else if (/^\s*=\s*[^\s"'`#][^#]*(?<!\s)#/.test(rest))
      slips.push(`${name} in .env is cut at its #: put it in quotes`);
  }
  return slips;
}

export const basePathOf = (publicUrl: string) => new URL(publicUrl).pathname.replace(/\/+$/, '');
