import { SECOND } from '../outside/clock.ts';
import { ApiError } from './api-error.ts';

const MB = 1024 * 1024;
export const BODY_BUDGET = { total: 48 * MB, perUser: 32 * MB, perStranger: 16 * MB };

export interface Uploader {
  /** A user's id, or a stranger's network. */
  id: string;
  isStranger: boolean;
}

interface Held {
  uploader: Uploader;
  bytes: number;
  dropped: AbortController;
}

export type BodyHold = ReturnType<ReturnType<typeof createBodyBudget>['hold']>;

/**
 * Bounds the memory that large bodies take. Refusing newcomers would let stalled uploads lock everyone out, so room
 * is made instead: a stranger's body is dropped before a user's, and of whoever holds most, the oldest.
 */
export function createBodyBudget({ total, perUser, perStranger } = BODY_BUDGET) {
  /** Oldest first. */
  const droppable = new Set<Held>();
  const usedBy = new Map<string, number>();
  let used = 0;

  const heldBy = ({ uploader }: Held) => usedBy.get(uploader.id) ?? 0;
  const blameOf = (held: Held) => heldBy(held) + (held.uploader.isStranger ? total : 0);

  function resize(held: Held, bytes: number) {
    const use = heldBy(held) + bytes - held.bytes;
    if (use > 0) usedBy.set(held.uploader.id, use);
    else usedBy.delete(held.uploader.id);
    used += bytes - held.bytes;
    held.bytes = bytes;
  }

  function release(held: Held) {
    droppable.delete(held);
    resize(held, 0);
  }

  function nextToDrop(growing: Held) {
    const { id, isStranger } = growing.uploader;
    const candidates = droppable.values();
    if (heldBy(growing) > (isStranger ? perStranger : perUser))
      return candidates.find((held) => held.uploader.id === id);
    if (used > total) return candidates.reduce((worst, held) => (blameOf(held) > blameOf(worst) ? held : worst));
  }

  function hold(uploader: Uploader) {
    const held: Held = { uploader, bytes: 0, dropped: new AbortController() };
    const { signal } = held.dropped;
    return {
      /** Aborted if the body is dropped. */
      signal,

      growTo(bytes: number) {
        if (signal.aborted) return;
        droppable.add(held);
        resize(held, bytes);
        while (!signal.aborted) {
          const victim = nextToDrop(held);
          if (!victim) return;
          release(victim);
          const message = 'too many large requests are arriving at once; try again shortly';
          victim.dropped.abort(new ApiError('unavailable', { message, waitMs: SECOND }));
        }
      },

      /** Dropping a body that is being handled would free nothing. */
      keep: () => void droppable.delete(held),
      release: () => release(held),
    };
  }

  return { hold };
}
