import type { FastifyRequest } from 'fastify';
import { NewPost } from '@multipush/contract/posts';
import { ApiError, invalidField, parseInput } from '../../http/api-error.ts';
import { bodyBytes, readMultipart } from '../../http/body.ts';
import { partsOf } from '../../http/multipart.ts';
import { MAX_WARNINGS } from '../../http/warnings.ts';
import { isOurField, readSendFields } from '../send/fields.ts';

/** A picture fails as text that is not UTF-8, which would not tell its sender what is wrong. */
async function explainFile(request: FastifyRequest, error: unknown): Promise<never> {
  if (error instanceof ApiError && error.code === 'invalid_encoding') {
    for await (const { name, filename } of partsOf([bodyBytes(request)], request.headers['content-type'])) {
      if (filename && !isOurField(name)) throw invalidField(name, 'is a file, which a post cannot carry: link to it');
    }
  }
  throw error;
}

/** Reads a post as leniently as a send, and names what it had to ignore. */
export async function readPost(request: FastifyRequest) {
  const parts = await readMultipart(request).catch((error: unknown) => explainFile(request, error));
  const { fields, strays } = readSendFields(request, parts);
  const warnings = [...Object.keys(fields), ...strays.map(([name]) => name)]
    .filter((name) => name !== 'token' && !Object.hasOwn(NewPost.shape, name))
    .slice(0, MAX_WARNINGS)
    .map((name) => `ignored the field "${name.slice(0, 100)}", which a post does not take`);
  return { post: parseInput(NewPost, fields), warnings: warnings.length > 0 ? warnings : undefined };
}
