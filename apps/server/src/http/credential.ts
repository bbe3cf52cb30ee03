import type { FastifyRequest } from 'fastify';
import { readQuery } from './body.ts';

/** As ntfy's clients give one: as Bearer, as Basic's password or else its user, or either of those within `?auth=`. */
export function readCredential(request: FastifyRequest) {
  const inQuery = Buffer.from(readQuery(request, { isLossy: true }).auth?.toString() ?? '', 'base64').toString();
  const [scheme = '', value = ''] = (request.headers.authorization ?? inQuery).trim().split(/\s+/);
  if (scheme.toLowerCase() !== 'basic') return value || undefined;
  const [user, password] = Buffer.from(value, 'base64').toString().split(':');
  return password?.trim() || user || undefined;
}
