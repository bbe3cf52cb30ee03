import { z } from 'zod';
import { isOnOwnNetwork, isTrusted } from './hosts.ts';
import { routesTagged } from './route.ts';

const route = routesTagged('Files');

/** Any other host may be a stranger's, and must not see the reader's IP address. */
export const needsProxy = (url: string, trustedDomains: readonly string[]) =>
  !isOnOwnNetwork(url) && !isTrusted(url, trustedDomains);

export const throughProxy = (proxyUrl: string, url: string) => `${proxyUrl}?url=${encodeURIComponent(url)}`;

export const getPictureProxy = route({
  method: 'GET',
  path: '/api/picture-proxy',
  access: 'user',
  summary: 'Get the address at which the server fetches pictures for you',
  reply: z.object({ url: z.string().describe('It works for one to two days.') }),
});

export const fetchPicture = route({
  method: 'GET',
  path: '/p/:key',
  access: 'public',
  summary: 'Have the server fetch a picture',
  description: "The picture's host then sees the server's IP address, and not the reader's.",
  params: z.object({ key: z.string().describe('One in a notification or on a hosted page is for one picture.') }),
  query: z.object({ url: z.string() }),
  reply: z.string().meta({ format: 'binary' }),
  replyType: 'image/*',
  errors: ['file_not_found', 'rate_limited'],
});
