import { firstPictureIn } from '@multipush/contract/attachments';
import type { NtfyEvent } from '@multipush/contract/dialects/ntfy-reading';
import { clip, mayNamePictures, parseBody, toText } from '@multipush/render';
import { withCopy } from '../../channels/files.ts';
import { NTFY_PRIORITIES } from '../../channels/ntfy.ts';
import { describeFiles, type AddressNeeds } from '../../files/describe.ts';
import { pictureAddressOf } from '../../files/picture-address.ts';
import { SECOND } from '../../outside/clock.ts';
import type { Arrival } from './feed.ts';

export type MessageEvent = Omit<NtfyEvent, 'topic'>;

/** The ntfy command drops its connection at a line of 64 KB. */
export const LONGEST_TEXT = { max: 32_000, unit: 'jsonBytes' } as const;

export const viewAction = (id: string, label: string, url: string) =>
  ({ id, action: 'view', label, url, clear: false }) as const;

export const pictureAddressesOf =
  (needs: AddressNeeds, { userId, id }: Arrival) =>
  (url: string) =>
    pictureAddressOf(needs, { userId, messageId: id }, url);

function attachmentOf(needs: AddressNeeds, arrival: Arrival) {
  const files = describeFiles(needs, arrival.files, { memberId: arrival.team && arrival.userId })
    .filter(({ url }) => url)
    .map((file) => withCopy(file, pictureAddressesOf(needs, arrival)));
  const file = files.find(({ url }) => url === firstPictureIn(files)) ?? files[0];
  return file?.url ? { name: file.name, url: file.url, type: file.type, size: file.size ?? undefined } : undefined;
}

export function eventOf(needs: AddressNeeds, arrival: Arrival): MessageEvent {
  const { id, title, content, contentType, tags } = arrival;
  const message = clip(contentType === 'html' ? toText(parseBody(arrival)) : content, LONGEST_TEXT) || title;
  const actions = arrival.actions.flatMap(({ label, url }, at) => (url ? viewAction(String(at), label, url) : []));
  return {
    id,
    time: Math.floor(arrival.createdAt.getTime() / SECOND),
    event: 'message',
    title: title === message ? undefined : title,
    message,
    // An app would load the pictures from their own hosts, and a script needs the text as it was sent.
    content_type: content && contentType === 'markdown' && !mayNamePictures(arrival) ? 'text/markdown' : undefined,
    priority: NTFY_PRIORITIES[arrival.priority],
    tags: tags.length > 0 ? tags : undefined,
    click: arrival.url ?? undefined,
    attachment: attachmentOf(needs, arrival),
    actions: actions.length > 0 ? actions : undefined,
  };
}
