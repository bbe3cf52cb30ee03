import type { FastifyRequest } from 'fastify';
import { LINKED_FILES_PER_MESSAGE, LinkedFile } from '@multipush/contract/attachments';
import { limits } from '@multipush/contract/limits';
import { fitsIn } from '@multipush/contract/text';
import { bodyBytes, isJson } from '../../http/body.ts';
import type { Incoming } from './fit.ts';

/** Attaches the pictures at these addresses. Gives nothing if none of them is a web address. */
export function picturesAt(...urls: (string | undefined)[]) {
  const pictures = [...new Set(urls)].flatMap(
    (url) => (url && LinkedFile.safeParse({ url, type: 'image/*' }).data) || [],
  );
  return pictures.length > 0 ? pictures.slice(0, LINKED_FILES_PER_MESSAGE) : undefined;
}

const EXTENSIONS = { text: 'txt', markdown: 'md', html: 'html' };

/** The file that keeps all of a text that had to be shortened. A long title or param has been moved into that text. */
export function wholeText({ title = '', content = '', params = {}, contentType }: Incoming) {
  const longParams = Object.entries(params).filter(([, value = '']) => !fitsIn(value, limits.paramValue));
  const parts = [fitsIn(title, limits.title) ? '' : title, content, ...longParams.map((param) => param.join(': '))];
  return { name: `message.${EXTENSIONS[contentType]}`, bytes: Buffer.from(parts.filter(Boolean).join('\n\n')) };
}

export const wholeRequest = (request: FastifyRequest) => ({
  name: isJson(request) ? 'request.json' : 'request.txt',
  bytes: bodyBytes(request),
});
