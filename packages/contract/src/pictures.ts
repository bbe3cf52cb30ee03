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

export const downloadPicture = route({
  method: 'GET',
  path: '/p/:key/:messageId',
  access: 'public',
  summary: "Get the server's copy of a picture that a message names",
  description: "It was fetched when the message arrived, so the picture's host learns nothing of this request.",
  params: z.object({
    key: z.string().describe('One in a notification or on a hosted page is for one message.'),
    messageId: Id,
  }),
  query: z.object({ url: z.string() }),
  reply: z.string().meta({ format: 'binary' }),
  replyType: 'image/*',
  errors: ['file_not_found'],
});
