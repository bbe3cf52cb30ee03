import type { FastifyRequest } from 'fastify';
import { NewPost } from '@multipush/contract/posts';
import { parseInput } from '../../http/api-error.ts';
import { readSendFields } from '../send/fields.ts';

const MAX_WARNINGS = 10;

/** Reads a post as leniently as a send, and names what it had to ignore. */
export async function readPost(request: FastifyRequest) {
  const { fields, strays } = await readSendFields(request);
  const warnings = [...Object.keys(fields), ...strays.map(([name]) => name)]
    .filter((name) => name !== 'token' && !Object.hasOwn(NewPost.shape, name))
    .slice(0, MAX_WARNINGS)
    .map((name) => `ignored the field "${name.slice(0, 100)}", which a post does not take`);
  return { post: parseInput(NewPost, fields), warnings: warnings.length > 0 ? warnings : undefined };
}
