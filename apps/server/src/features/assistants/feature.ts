import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';

export function addAssistants(_api: Api, _parts: Parts) {}
