import { deleteMessage, type InboxItem, markAllRead, markRead } from '@multipush/contract/inbox';
import { hasCode } from '../api/api-error.ts';
import type { Api } from '../api/api.ts';

/** None can be undone, so each is safe to send twice and to apply to a row that already shows it. */
export type Write =
  | { type: 'read'; id: string; readAt: string }
  // One that version 0.3 queued has no `upToId`.
  | { type: 'readAll'; upToSeq: number; upToId?: string; readAt: string }
  | { type: 'delete'; id: string };

export type Change = Write | { type: 'state'; id: string; state: Pick<InboxItem, 'alert' | 'question'> };

/** The rows as they will be once the server has the writes. */
export function withWrites(items: InboxItem[], writes: Change[]) {
  if (writes.length === 0) return items;
  const deleted = new Set(writes.flatMap((write) => (write.type === 'delete' ? write.id : [])));
  const reads = new Map(writes.flatMap((write) => (write.type === 'read' ? [[write.id, write] as const] : [])));
  const states = new Map(writes.flatMap((write) => (write.type === 'state' ? [[write.id, write.state] as const] : [])));
  const sweeps = writes.filter((write) => write.type === 'readAll');
  return items
    .filter(({ id }) => !deleted.has(id))
    .map((item) => {
      const read = reads.get(item.id) ?? sweeps.find(({ upToSeq }) => item.seq <= upToSeq);
      const state = states.get(item.id);
      const row = state ? { ...item, ...state } : item;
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
      case 'delete':
        await call(deleteMessage, { params: { id: write.id } }, { signal });
    }
  } catch (error) {
    // These can never succeed, and must not hold up the writes behind them.
    if (!hasCode(error, 'message_not_found', 'invalid_request')) throw error;
  }
}
