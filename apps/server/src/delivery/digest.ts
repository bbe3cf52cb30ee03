import { isLouder, type Priority } from '@multipush/contract/message';
import { clip, escapeHtml, measure } from '@multipush/render';
import { textOf, type Letter, type TextFormat } from '../channels/letter.ts';
import type { Core } from '../core.ts';
import { statement } from '../db/database.ts';
import { newId } from '../db/ids.ts';
import { pageUrlOf } from './page-address.ts';
import { JOB_EXPIRY } from '../jobs.ts';
import { currentDate, dateIn } from '../outside/clock.ts';
import type { DeliveryQueue, DueDelivery } from './queue.ts';
import type { Standing } from './verdict.ts';

/** Fewer than this are soon through by themselves, with their bodies. */
const SMALLEST_DIGEST = 5;
const LARGEST_DIGEST = 100;
const TITLE_LENGTH = { max: 60, unit: 'characters' } as const;
/** Leaves an adapter room for what it adds, such as a keyword. */
const USABLE_SHARE = 0.9;

type Line = Pick<Letter, 'deliveryId' | 'title' | 'priority'>;

const lockBacklog = statement<Line>(`
  select d.id as delivery_id, m.title, m.priority from deliveries d join messages m on m.id = d.message_id
  where d.target_id = $1 and d.is_paced order by d.id limit ${LARGEST_DIGEST - 1} for update of d skip locked`);

// The new turn cancels the job that each was waiting on. Only the first of a digest speaks for a failing target.
const board = statement<DueDelivery & Standing>(`
  update deliveries d set
    status = 'sending', is_paced = false, next_attempt_at = null, turn = turn + 1, claim = claim + 1, updated_at = $2
  from messages m where d.id = any ($1) and m.id = d.message_id
  returning d.id, d.id as delivery_id, d.user_id, d.target_id, d.turn, d.claim, d.attempts, d.error,
    m.fallback is not null as has_fallback, true as is_failing`);

function writeDigest(core: Core, first: Letter, others: Line[]): Letter {
  const lines = [first, ...others].toSorted((a, b) => a.deliveryId.localeCompare(b.deliveryId));
  const links = lines.map(
    ({ deliveryId, title }) =>
      `<li><a href="${escapeHtml(pageUrlOf(core, deliveryId))}">${escapeHtml(clip(title, TITLE_LENGTH))}</a></li>`,
  );
  // A provider that drops repeats by id must not take this for the message that it starts with.
  const id = newId();
  return {
    ...first,
    deliveryId: id,
    messageId: id,
    title: { en: `${lines.length} messages`, zh: `${lines.length} 条消息` }[first.language],
    content: `<ul>${links.join('')}</ul>`,
    contentType: 'html',
    url: null,
    params: {},
    priority: lines.reduce(
      (loudest: Priority, { priority }) => (isLouder(priority, loudest) ? priority : loudest),
      'low',
    ),
  };
}

function fitDigest(core: Core, first: Letter, others: Line[], format: TextFormat): { letter: Letter; others: Line[] } {
  const letter = writeDigest(core, first, others);
  const { max, unit } = format.limit;
  const size = measure(textOf(letter, { ...format, limit: { max: Number.MAX_SAFE_INTEGER, unit } }), unit);
  const share = (max * USABLE_SHARE) / size;
  if (share >= 1 || others.length === 1) return { letter, others };
  return fitDigest(core, first, others.slice(0, Math.max(1, others.length * share)), format);
}

/** If pacing has built a backlog for this target, gives one letter that links to as much of it as fits. */
export const gatherDigest = (core: Core, queue: DeliveryQueue, targetId: string, first: Letter, format: TextFormat) =>
  core.db.transaction().execute(async (tx) => {
    const backlog = await lockBacklog(tx, targetId);
    if (backlog.length + 1 < SMALLEST_DIGEST) return undefined;

    const { letter, others } = fitDigest(core, first, backlog, format);
    const passengers = await board(
      tx,
      others.map(({ deliveryId }) => deliveryId),
      currentDate(core.clock),
    );
    // If this process dies with the digest, each passenger goes again.
    await queue.add(
      tx,
      passengers.map((passenger) => ({ ...passenger, nextAttemptAt: dateIn(core.clock, JOB_EXPIRY) })),
    );
    return { letter, passengers };
  });
