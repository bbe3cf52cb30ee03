import { DingTalkMessage, dingTalkRoutes } from '@multipush/contract/dialects/dingtalk';
import type { Dialect } from './shared/dialect.ts';
import { picturesAt } from './shared/files.ts';
import type { Incoming } from './shared/fit.ts';
import { inRow, linkOrText, list } from './shared/html.ts';
import { readObject, readParameter } from './shared/read.ts';
import { chooseType, ERRCODE_OK, errcodeRefusal, paragraphs } from './shared/robot.ts';

/** Grafana wraps its links so that DingTalk opens them outside the chat. */
const unwrap = (url?: string) => (url?.startsWith('dingtalk:') && URL.parse(url)?.searchParams.get('url')) || url;

function typesOf(message: DingTalkMessage): Record<string, Incoming> {
  const { text, markdown, link, actionCard: { btns = [], ...card } = {}, feedCard: { links = [] } = {} } = message;
  return {
    text: { content: text?.content, contentType: 'text' },
    markdown: { title: markdown?.title, content: markdown?.text, contentType: 'markdown' },
    link: {
      title: link?.title,
      content: link?.text,
      contentType: 'text',
      url: unwrap(link?.messageUrl),
      attachments: picturesAt(link?.picUrl),
    },
    actionCard: {
      title: card.title,
      content: paragraphs(card.text, inRow(btns.map(({ title, actionURL }) => linkOrText(title, unwrap(actionURL))))),
      contentType: 'markdown',
      url: unwrap(card.singleURL),
    },
    feedCard: {
      title: links[0]?.title,
      content: list(links.map(({ title, messageURL }) => linkOrText(title, unwrap(messageURL)))),
      contentType: 'html',
    },
  };
}

export const dingTalk = (): Dialect => ({
  routes: dingTalkRoutes,
  tokenOf: (request) => readParameter(request, 'access_token'),

  async answer(request, send) {
    const payload = await readObject(request);
    const message = DingTalkMessage.parse(payload);
    await send(chooseType(typesOf(message), message.msgtype, payload));
    return ERRCODE_OK;
  },

  refusal: errcodeRefusal({ wrongToken: 300005, tooFast: 130101, invalid: 40035 }),
});
