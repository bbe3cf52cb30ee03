import { z } from 'zod';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, InstanceChannel } from './channel.ts';
import { notificationPictureOf } from './files.ts';
import { textOf, type TextFormat } from './letter.ts';
import { tapLinkOf, titleAndBody } from './notification.ts';
import { callRobot, serverAt, type Protocol } from './robot.ts';

/** Gotify sets no limit of its own, but its database may. */
const FORMAT: TextFormat = { flavor: 'markdown', limit: { max: 30_000, unit: 'bytes' }, without: ['title'] };
/** Its Android app makes a sound from 4, and pops up from 8. */
const PRIORITIES = { low: 2, normal: 5, high: 8, urgent: 10 };

const Accepted = z.object({ id: z.number() });
const Refused = z.object({ errorCode: z.number(), errorDescription: z.string() });

const protocol: Protocol = {
  name: 'Gotify',
  read(reply) {
    if (readJson(reply, Accepted)) return { accepted: true, code: reply.status };
    const said = readJson(reply, Refused);
    return said && { accepted: false, code: said.errorCode, text: said.errorDescription };
  },
  refusals: [{ codes: [401, 403], kind: 'rejected', reason: 'wrong_credential' }],
};

export const gotify = (needs: AdapterNeeds): InstanceChannel => ({
  type: 'gotify',
  setup: 'instances',
  icon: 'radio-tower',
  name: { en: 'Gotify', zh: 'Gotify' },
  description: { en: 'Posts to an application on your Gotify server.', zh: '发送到自建 Gotify 服务器上的应用。' },
  fields: [
    {
      name: 'url',
      kind: 'url',
      required: true,
      label: { en: 'Server URL', zh: '服务器地址' },
      placeholder: 'https://gotify.example.com',
      hint: { en: "The address of Gotify's web page.", zh: '即 Gotify 网页的地址。' },
    },
    {
      name: 'secret',
      kind: 'secret',
      required: true,
      label: { en: 'Application token', zh: '应用令牌' },
      hint: {
        en: "In Gotify, open Apps > Create Application. A client's token can't send.",
        zh: '在 Gotify 中打开 Apps > Create Application 获取。客户端令牌不能用于发送。',
      },
    },
  ],
  format: () => FORMAT,

  send(target, letter, signal) {
    const { title, body: message } = titleAndBody(letter.title, textOf(letter, FORMAT));
    const link = tapLinkOf(letter);
    const extras = {
      // A title that stands in for the body is plain text.
      'client::display': { contentType: title ? 'text/markdown' : 'text/plain' },
      'client::notification': { click: link && { url: link }, bigImageUrl: notificationPictureOf(letter) },
    };
    return callRobot(needs, protocol, target, {
      url: `${serverAt(target.url, /\/message$/)}/message`,
      headers: { 'x-gotify-key': target.secret ?? '' },
      json: { title, message, priority: PRIORITIES[letter.priority], extras },
      signal,
    });
  },
});
