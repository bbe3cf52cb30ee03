import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { sendByPut, sendByQuery, sendFile, sendMessage, SendRequest } from '@multipush/contract/send';
import type { FileHandle } from '../../files/handles.ts';
import { ApiError, parseInput } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { isJson, type Body } from '../../http/body.ts';
import { receiveBody, releaseBody } from '../../http/receive.ts';
import { MAX_WARNINGS, unknownField } from '../../http/warnings.ts';
import type { Parts } from '../../parts.ts';
import { readSendFields, tokenOutsideBody } from './fields.ts';
import { readUpload } from './upload.ts';
import { awaitFirstResults } from './wait.ts';

type Needs = Pick<Parts, 'db' | 'clock' | 'send' | 'withUpload' | 'report' | 'hub'>;

const CompiledRequest = z.compile(SendRequest, { strict: true });

async function sendFields(
  send: Parts['send'],
  request: FastifyRequest,
  earlyToken?: string,
  body?: Body,
  files?: FileHandle[],
) {
  const { fields, strays, doubts } = readSendFields(request, body);
  const token = earlyToken ?? fields.token;
  if (typeof token !== 'string') throw new ApiError('invalid_token');
  if (!earlyToken) await send.ownerOf(token);

  const warnings = (files ? strays.filter(([name]) => name !== 'filename') : strays)
    .slice(0, MAX_WARNINGS)
    .map(([name]) => unknownField(name));
  if (warnings.length > 0 && (fields.title ?? fields.content ?? fields.attachments ?? files) === undefined) {
    throw new ApiError('empty_message', { message: `give a title or a content; ${warnings.join('; ')}` });
  }
  const wait = fields.wait === undefined ? undefined : parseInput(sendMessage.query, fields).wait;
  const idempotencyKey = request.headers['idempotency-key']
    ? parseInput(sendMessage.headers, request.headers)['idempotency-key']
    : undefined;

  const sent = await send({ token, request: parseInput(CompiledRequest, fields), idempotencyKey, files });
  warnings.push(...doubts, ...(sent.warnings ?? []));
  if (fields.instanceCode && !sent.sendAt && !sent.deliveries.some(({ instanceCode }) => instanceCode)) {
    warnings.push('ignored "instanceCode", as none of the channels has instances');
  }
  return { sent, wait, warnings };
}

export function addSend(api: Api, parts: Needs) {
  const { send, withUpload } = parts;

  const sendUpload = (request: FastifyRequest, earlyToken?: string, userId?: string) =>
    withUpload(async (upload) => {
      const body = await readUpload(request, upload, { userId, ownerOf: send.ownerOf });
      return sendFields(send, request, earlyToken, body, upload.files.length > 0 ? upload.files : undefined);
    });

  async function answer({ request }: { request: FastifyRequest }) {
    const earlyToken = tokenOutsideBody(request);
    const userId = earlyToken && (await send.ownerOf(earlyToken));
    const mayHaveFiles = !isJson(request);
    if (!mayHaveFiles) await receiveBody(request, userId);
    const { sent, wait, warnings } = await (mayHaveFiles
      ? sendUpload(request, earlyToken, userId)
      : sendFields(send, request, earlyToken));
    releaseBody(request);
    const deliveries = wait ? await awaitFirstResults(parts, sent, wait) : sent.deliveries;
    return { id: sent.id, deliveries, sendAt: sent.sendAt, warnings: warnings.length > 0 ? warnings : undefined };
  }

  for (const route of [sendMessage, sendByPut, sendFile, sendByQuery])
    api.raw(route, answer, { leavesBodyUnread: true });
}
