// Letters that stand for several messages, with a link to the hosted page of each.
import { Priority } from '@multipush/contract/message';
import { clip, escapeHtml, measure } from '@multipush/render';
import { textOf, type Letter, type TextFormat } from '../channels/letter.ts';
import type { Core } from '../core.ts';
import { newId } from '../db/ids.ts';
import { currentTime } from '../outside/clock.ts';
import type { Delivery } from './delivery.ts';
import { pageUrlOf } from './page-address.ts';
import { claimBacklog, gatherMissed, lockBacklog, type Listed } from './queue.ts';

type Needs = Pick<Core, 'preparedDb' | 'clock' | 'settings' | 'vault'>;

/** Fewer than this are soon through by themselves, with their bodies. */
const SMALLEST_DIGEST = 5;
const MOST_LINES = 100;
const TITLE_LENGTH = { max: 60, unit: 'characters' } as const;
/** Leaves an adapter room for what it adds, such as a keyword. */
const USABLE_SHARE = 0.9;

function writeList(needs: Needs, first: Letter, title: string, lines: Listed[]): Letter {
  const links = lines
    .toSorted((a, b) => (a.id < b.id ? -1 : 1))
    .map(
      (line) =>
        `<li><a href="${escapeHtml(pageUrlOf(needs, line.id))}">${escapeHtml(clip(line.title, TITLE_LENGTH))}</a></li>`,
    );
  const { language, timeZone, createdAt, pageUrl } = first;
  // A provider that drops repeats by id must not take this for the message that it starts with.
  const id = newId();
  return {
    deliveryId: id,
    messageId: id,
    title,
    content: `<ul>${links.join('')}</ul>`,
    contentType: 'html',
    priority: Priority.options[Math.max(...lines.map(({ loudness }) => loudness))] ?? 'normal',
    url: null,
    params: {},
    language,
    timeZone,
    createdAt,
    pageUrl,
  };
}

/** Keeps as many of the first lines as the channel takes. */
function fitList(write: (lines: Listed[]) => Letter, lines: Listed[], format?: TextFormat): [Letter, Listed[]] {
  const letter = write(lines);
  if (!format || lines.length <= 2) return [letter, lines];
  const { max, unit } = format.limit;
  const size = measure(textOf(letter, { ...format, limit: { max: Number.MAX_SAFE_INTEGER, unit } }), unit);
  const share = (max * USABLE_SHARE) / size;
  return share >= 1 ? [letter, lines] : fitList(write, lines.slice(0, Math.max(2, lines.length * share)), format);
}

/** If pacing has built a backlog for this delivery's target, claims as much of it as one letter can list. */
export const gatherDigest = (needs: Needs, delivery: Delivery, first: Letter, format: TextFormat) =>
  needs.preparedDb.pipeline(async (tx) => {
    const backlog = await lockBacklog(tx, delivery, MOST_LINES - 1);
    // One that never had to wait goes whole, though later ones may be waiting already.
    const isAhead = delivery.claim === 1 && backlog.every(({ id }) => id > delivery.id);
    if (isAhead || backlog.length + 1 < SMALLEST_DIGEST) return tx.commitWith(undefined);

    const titleOf = (count: number) => ({ en: `${count} messages`, zh: `${count} 条消息` })[first.language];
    const [letter, [, ...others]] = fitList(
      (lines) => writeList(needs, first, titleOf(lines.length), lines),
      [{ ...delivery, title: first.title }, ...backlog],
      format,
    );
    const ids = others.map(({ id }) => id);
    return { letter, deliveries: await tx.commitWith(claimBacklog(tx, currentTime(needs.clock), ids)) };
  });

/** Lists what this failed delivery's target has missed, unless all of it has been deleted since. */
export async function gatherSummary(needs: Needs, delivery: Delivery, first: Letter, format?: TextFormat) {
  const missed = await gatherMissed(needs.preparedDb, delivery, MOST_LINES);
  const total = missed[0]?.total;
  if (!total) return undefined;
  const title = {
    en: `${total} ${total === 1 ? 'message' : 'messages'} could not be delivered here`,
    zh: `有 ${total} 条消息未能送达`,
  }[first.language];
  return fitList((lines) => writeList(needs, first, title, lines), missed, format)[0];
}
