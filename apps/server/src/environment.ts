import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** The environment wins over the file. */
export function loadEnvironment(file = '.env') {
  // Unlike process.loadEnvFile, the decoder drops the byte-order mark that Windows editors write.
  const saved = existsSync(file) ? parseEnv(new TextDecoder().decode(readFileSync(file))) : {};
  return { ...saved, ...process.env } as Record<string, string | undefined>;
}

export const basePathOf = (publicUrl: string) => new URL(publicUrl).pathname.replace(/\/+$/, '');
