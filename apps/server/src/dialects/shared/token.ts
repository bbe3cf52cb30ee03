import type { Db } from '../../db/database.ts';
import { findToken } from '../../features/tokens/tokens.ts';
import { ApiError } from '../../http/api-error.ts';

/** For what has no commit of a send to refuse a token that was revoked a moment ago. */
export async function checkToken(db: Db, token = '') {
  const found = await findToken(db, token.trim());
  if (!found || found.topicId) throw new ApiError('invalid_token');
  return { userId: found.userId, tokenId: found.id };
}
