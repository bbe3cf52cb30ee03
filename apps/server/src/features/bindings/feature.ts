import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';

export function addBindings(_api: Api, _parts: Parts) {
  return { async start() {}, async stop() {} };
}
