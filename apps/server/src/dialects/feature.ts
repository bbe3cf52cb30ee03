import type { Api } from '../http/api.ts';
import type { Parts } from '../parts.ts';

export function addDialects(_api: Api, _parts: Parts) {}
