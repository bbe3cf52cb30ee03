import { deleteSeveral, markSeveralRead, starMessage, unstarMessage } from '@multipush/contract/finding';
import { deleteMessage, type InboxItem, markAllRead, markRead } from '@multipush/contract/inbox';
import { hasCode } from '../api/api-error.ts';
import type { Api } from '../api/api.ts';

/** Each is safe to send twice and to apply to a row that already shows it. */
export type Write =
  | { type: 'read'; id: string; readAt: string }
  // One that version 0.3 queued has no `upToId`.
  | { type: 'readAll'; upToSeq: number; upToId?: string; readAt: string }
  | { type: 'readSeveral'; ids: string[]; readAt: string }
  | { type: 'delete'; id: string }
  | { type: 'deleteSeveral'; ids: string[] }
  | { type: 'star'; id: string; isStarred: boolean };

export type Change = Write | { type: 'state'; id: string; state: Pick<InboxItem, 'alert' | 'question'> };

function oneByOne(write: Change): Change[] {
  if (write.type === 'readSeveral') return write.ids.map((id) => ({ type: 'read', id, readAt: write.readAt }));
  return write.type === 'deleteSeveral' ? write.ids.map((id) => ({ type: 'delete', id })) : [write];
}

/** The rows as they will be once the server has the writes. */
export function withWrites(items: InboxItem[], changes: Change[]) {
  if (changes.length === 0) return items;
  const writes = changes.flatMap(oneByOne);
  const deleted = new Set(writes.flatMap((write) => (write.type === 'delete' ? write.id : [])));
  const reads = new Map(writes.flatMap((write) => (write.type === 'read' ? [[write.id, write] as const] : [])));
  const states = new Map(writes.flatMap((write) => (write.type === 'state' ? [[write.id, write.state] as const] : [])));
  const stars = new Map(
    writes.flatMap((write) => (write.type === 'star' ? [[write.id, write.isStarred] as const] : [])),
  );
  const sweeps = writes.filter((write) => write.type === 'readAll');
  return items
    .filter(({ id }) => !deleted.has(id))
    .map((item) => {
      const read = reads.get(item.id) ?? sweeps.find(({ upToSeq }) => item.seq <= upToSeq);
      const state = states.get(item.id);
      const isStarred = stars.get(item.id) ?? item.isStarred;
      const row = state || isStarred !== item.isStarred ? { ...item, ...state, isStarred } : item;
      return read && !row.readAt ? { ...row, readAt: read.readAt } : row;
    });
}

export async function sendWrite({ call }: Pick<Api, 'call'>, write: Write, signal: AbortSignal) {
  try {
    switch (write.type) {
      case 'read':
        await call(markRead, { params: { id: write.id }, body: { readAt: write.readAt } }, { signal });
        break;
      case 'readAll': {
        const { upToSeq, upToId, readAt } = write;
        await call(markAllRead, { body: { upToSeq, upToId, readAt } }, { signal });
        break;
      }
      case 'readSeveral':
        await call(markSeveralRead, { body: { ids: write.ids, readAt: write.readAt } }, { signal });
        break;
      case 'star':
        await call(write.isStarred ? starMessage : unstarMessage, { params: { id: write.id } }, { signal });
        break;
      case 'deleteSeveral':
        await call(deleteSeveral, { body: { ids: write.ids } }, { signal });
        break;
      case 'delete':
        await call(deleteMessage, { params: { id: write.id } }, { signal });
    }
  } catch (error) {
    // These can never succeed, and must not hold up the writes behind them.
    if (!hasCode(error, 'message_not_found', 'invalid_request')) throw error;
  }
}
