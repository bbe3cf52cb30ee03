import type { FastifyRequest } from 'fastify';
import { WeComMessage, weComRoutes } from '@multipush/contract/dialects/wecom';
import { bearerToken } from '../http/body.ts';
import type { Parts } from '../parts.ts';
import type { Dialect } from './shared/dialect.ts';
import { picturesAt } from './shared/files.ts';
import type { Incoming } from './shared/fit.ts';
import { asLines, bold, fact, inRow, linkOrText, paragraph, plain } from './shared/html.ts';
import { readObject, readParameter } from './shared/read.ts';
import { chooseType, ERRCODE_OK, errcodeRefusal } from './shared/robot.ts';

function fromCard(card: WeComMessage['template_card'] = {}): Incoming {
  const { vertical_content_list: sections = [], horizontal_content_list: facts = [], jump_list: links = [] } = card;
  return {
    title: card.main_title?.title,
    content: [
      paragraph(plain(card.main_title?.desc), plain(card.quote_area?.quote_text), plain(card.sub_title_text)),
      ...[card.emphasis_content, ...sections].map((each) => paragraph(bold(plain(each?.title)), plain(each?.desc))),
      paragraph(asLines(facts.map(({ keyname = '', value }) => fact(keyname, value)))),
      paragraph(inRow(links.map(({ title, url }) => linkOrText(title, url)))),
    ].join(''),
    contentType: 'html',
    url: card.card_action?.url,
    attachments: picturesAt(card.card_image?.url),
  };
}

function typesOf(message: WeComMessage): Record<string, Incoming> {
  const { articles = [] } = message.news ?? {};
  return {
    text: { content: message.text?.content, contentType: 'text' },
    markdown: { content: message.markdown?.content, contentType: 'markdown' },
    markdown_v2: { content: message.markdown_v2?.content, contentType: 'markdown' },
    news: {
      title: articles[0]?.title,
      content: articles
        .map(({ title, url, description }, at) => paragraph(at > 0 ? linkOrText(title, url) : '', plain(description)))
        .join(''),
      contentType: 'html',
      url: articles[0]?.url,
      attachments: picturesAt(...articles.map(({ picurl }) => picurl)),
    },
    template_card: fromCard(message.template_card),
  };
}

const tokenOf = (request: FastifyRequest) => readParameter(request, 'key') ?? bearerToken(request);

export const weCom = (parts: Pick<Parts, 'send' | 'withUpload'>): Dialect => ({
  routes: weComRoutes,
  tokenOf,

  async answer(request, send) {
    const payload = await readObject(request);
    const message = WeComMessage.parse(payload);
    const picture = message.msgtype === 'image' && message.image?.base64;
    if (picture) {
      await parts.withUpload(async (upload) => {
        await upload.add(await parts.send.ownerOf(tokenOf(request) ?? ''), {}, [Buffer.from(picture, 'base64')]);
        await send({ contentType: 'text', files: upload.files });
      });
    } else {
      await send(chooseType(typesOf(message), message.msgtype, payload));
    }
    return ERRCODE_OK;
  },

  refusal: errcodeRefusal({ wrongToken: 93000, tooFast: 45009, invalid: 40008 }),
});
