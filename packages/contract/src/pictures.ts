import { z } from 'zod';
import { hostOf, isOnOwnNetwork, isTrusted } from './hosts.ts';
import { routesTagged } from './route.ts';
import type { ServerInfo } from './server.ts';
import { Id } from './text.ts';

const route = routesTagged('Files');

type Trust = Pick<ServerInfo, 'publicUrl' | 'trustedDomains'>;

/** Apart from its files, the server's own addresses can tell their author when they are fetched, as a heartbeat's does. */
export const tellsNobody = (url: string, { publicUrl, trustedDomains }: Trust) =>
  hostOf(url) === hostOf(publicUrl) ? url.startsWith(`${publicUrl}/f/`) : isTrusted(url, trustedDomains);

/** Any other host may be a stranger's, and must learn neither who reads the message nor when. */
export const needsCopy = (url: string, trust: Trust) => !isOnOwnNetwork(url) && !tellsNobody(url, trust);

export const addressOfCopy = (copiesUrl: string, messageId: string, url: string) =>
  `${copiesUrl}/${messageId}?url=${encodeURIComponent(url)}`;

export const getPictureCopies = route({
  method: 'GET',
  path: '/api/picture-copies',
  access: 'user',
  summary: "Get the address of the server's copies of your messages' pictures",
  reply: z.object({ url: z.string().describe('It works for one to two days.') }),
});

const picture = {
  method: 'GET',
  access: 'public',
  description: "It was fetched when the message arrived, so the picture's host learns nothing of this request.",
  reply: z.string().meta({ format: 'binary' }),
  replyType: 'image/*',
} as const;

export const downloadPictureByUrl = route({
  ...picture,
  path: '/p/:key/:messageId',
  summary: "Get the server's copy of a picture that one of your messages names",
  params: z.object({ key: z.string().describe('As `/api/picture-copies` gives it.'), messageId: Id }),
  query: z.object({ url: z.string() }),
  errors: ['file_not_found'],
});

export const downloadPicture = route({
  ...picture,
  path: '/p/:key',
  summary: "Get the server's copy of a picture, at the address that a channel was sent",
  params: z.object({ key: z.string() }),
  errors: ['file_not_found'],
});
