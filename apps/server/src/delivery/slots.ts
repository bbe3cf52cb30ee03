import { targetOf, type Delivery } from './delivery.ts';

const DIRECT_CALLS = 1024;
const BROADCAST_CALLS = 512;
/** Past this many calls, what is left is kept for targets and users that have few or none under way. */
const CROWDED = 256;
const SHARES = { usual: { perTarget: 16, perUser: 128 }, crowded: { perTarget: 1, perUser: 8 } };

export type Call = Pick<Delivery, 'userId' | 'targetId' | 'cause'>;
export type Room = ReturnType<ReturnType<typeof createSlots>['room']>;

function add(counts: Map<string, number>, key: string, step: number) {
  const count = (counts.get(key) ?? 0) + step;
  if (count > 0) counts.set(key, count);
  else counts.delete(key);
}

/** Counts the calls that this process has under way, so that no target or user that hangs can hold them all. */
export function createSlots() {
  const callsByTarget = new Map<string, number>();
  const callsByUser = new Map<string, number>();
  let direct = 0;
  let broadcasts = 0;
  const share = () => SHARES[direct < CROWDED ? 'usual' : 'crowded'];

  function count(delivery: Call, step: 1 | -1) {
    if (delivery.cause === 'broadcast') {
      broadcasts += step;
    } else {
      direct += step;
      add(callsByTarget, targetOf(delivery), step);
      add(callsByUser, delivery.userId, step);
    }
  }

  return {
    take: (delivery: Call) => count(delivery, 1),
    release: (delivery: Call) => count(delivery, -1),

    hasRoomFor: (delivery: Call) =>
      direct < DIRECT_CALLS &&
      (callsByTarget.get(targetOf(delivery)) ?? 0) < share().perTarget &&
      (callsByUser.get(delivery.userId) ?? 0) < share().perUser,

    room: () => ({
      ...share(),
      callsByTarget: Object.fromEntries(callsByTarget),
      callsByUser: Object.fromEntries(callsByUser),
      direct: Math.max(0, DIRECT_CALLS - direct),
      broadcasts: BROADCAST_CALLS - broadcasts,
    }),
  };
}
