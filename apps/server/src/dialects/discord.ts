import type { FastifyRequest } from 'fastify';
import { DiscordMessage, discordRoutes, type DiscordEmbed } from '@multipush/contract/dialects/discord';
import { literalMarkdown } from '@multipush/render';
import { readUpload } from '../features/send/upload.ts';
import { isRecord, parseJson } from '../http/decode.ts';
import { currentTime } from '../outside/clock.ts';
import type { Parts } from '../parts.ts';
import type { Upload } from '../send/uploads.ts';
import type { Dialect } from './shared/dialect.ts';
import { picturesAt } from './shared/files.ts';
import type { Incoming } from './shared/fit.ts';
import { bold, linkOrText, plain } from './shared/html.ts';
import { readObject, readParameter, readPath } from './shared/read.ts';
import { chooseType, paragraphs } from './shared/robot.ts';

type Needs = Pick<Parts, 'clock' | 'send' | 'withUpload'>;

const INVALID_WEBHOOK_TOKEN = 50027;

const isMultipart = ({ mediaType }: FastifyRequest) => mediaType === 'multipart/form-data';

async function readFields({ send: { ownerOf } }: Needs, request: FastifyRequest, upload: Upload) {
  if (!isMultipart(request)) return readObject(request);
  const body = await readUpload(request, upload, { userId: await ownerOf(readPath(request).token ?? ''), ownerOf });
  return body?.kind === 'form' ? body.fields : {};
}

const writeEmbed = ({ author, title, url, description, fields = [], footer }: DiscordEmbed, isHeading: boolean) =>
  paragraphs(
    literalMarkdown(author?.name ?? ''),
    title && !isHeading ? bold(linkOrText(title, url)) : '',
    description,
    ...fields.map(({ name, value }) => [bold(plain(name)), value].filter(Boolean).join('\n')),
    literalMarkdown(footer?.text ?? ''),
  );

function describe(payload: unknown): Incoming {
  const { content, embeds = [] } = DiscordMessage.parse(isRecord(payload) ? payload : {});
  const heading = embeds.find(({ title }) => title);
  return {
    title: heading?.title,
    content: paragraphs(content, ...embeds.map((embed) => writeEmbed(embed, embed === heading))),
    contentType: 'markdown',
    url: heading?.url,
    attachments: picturesAt(...embeds.map(({ image }) => image?.url)),
  };
}

export const discord = (needs: Needs): Dialect => ({
  routes: discordRoutes,
  streamsBody: isMultipart,

  answer: (request, send) =>
    needs.withUpload(async (upload) => {
      const { webhook } = readPath(request);
      if (request.method === 'GET') return { id: webhook, type: 1, name: 'Multipush', avatar: null };

      const fields = await readFields(needs, request, upload);
      const payload = typeof fields.payload_json === 'string' ? parseJson(fields.payload_json) : fields;
      const message = describe(payload);
      const files = upload.files.length > 0 ? upload.files : undefined;
      const { id, stored } = await send(
        files || message.attachments ? { ...message, files } : chooseType({ message }, undefined, payload),
      );
      if (!files && !/^(true|1)$/i.test(readParameter(request, 'wait') ?? '')) return undefined;
      return { id, type: 0, webhook_id: webhook, content: stored.content, timestamp: currentTime(needs.clock) };
    }),

  refusal: ({ code, message, retryAfter }) => ({
    body: { code: code === 'invalid_token' ? INVALID_WEBHOOK_TOKEN : 0, message, retry_after: retryAfter },
  }),
});
