import { LRUCache } from 'lru-cache';
import type { Action, Question } from '@multipush/contract/actions';
import type { Attachment } from '@multipush/contract/attachments';
import { isOnOwnNetwork } from '@multipush/contract/hosts';
import { mayBeAStrangers, type Provenance } from '@multipush/contract/inbox';
import type { ContentType, Priority } from '@multipush/contract/message';
import type { Language } from '@multipush/contract/text';
import {
  compose,
  holdPictures,
  isFlagged,
  mayNamePictures,
  measure,
  parseBody,
  showsPictures,
} from '@multipush/render';
import type { Body, Flavor, Limit } from '@multipush/render';
import { fileLabelOf } from './file-label.ts';

export interface LetterFile extends Attachment {
  /** Even to a channel that would take the file itself. */
  goesAsLink: boolean;
  read(): AsyncIterable<Buffer>;
}

/** One message on its way to one target. */
export interface Letter {
  /** The same on every attempt. */
  deliveryId: string;
  messageId: string;
  title: string;
  content: string;
  contentType: ContentType;
  url: string | null;
  params: Record<string, string>;
  files?: LetterFile[];
  tags?: string[] | null;
  priority: Priority;
  key?: string | null;
  /** It says that the alert under its key is over. */
  resolved?: boolean;
  alertId?: string | null;
  /** It asks its reader to acknowledge that alert. */
  isPage?: boolean;
  actions?: Action[] | null;
  question?: Question | null;
  /** Where its reader signs in to press its buttons. */
  answerUrl?: string;
  /** It tells a webhook how the question was answered. */
  isAnswer?: boolean;
  createdAt: Date;
  /** The recipient's. */
  language: Language;
  timeZone: string;
  /** The hosted page of the whole message. It has to be signed, and most letters never need it. */
  pageUrl: () => string;
  /** Where a device gets a picture that the message names, without its host learning of it. */
  addressOf?: (url: string) => string;
  /** The server's copies of these pictures, each with the `url` that it came from. It waits briefly for them. */
  copiesOf?: (urls: string[]) => Promise<LetterFile[]>;
}

export const linkLabels = {
  en: { full: 'Read the full message', open: 'Open Link', acknowledge: 'Acknowledge', answer: 'Sign in to answer' },
  zh: { full: '查看完整消息', open: '打开链接', acknowledge: '确认告警', answer: '登录后回答' },
};

/** For a page in plain text. The link leads to the button. */
export const acknowledgeLineOf = ({ language, pageUrl }: Letter) => `${linkLabels[language].acknowledge}: ${pageUrl()}`;

export const needsSignIn = ({ question, actions }: Pick<Letter, 'question' | 'actions'>) =>
  Boolean(question ?? actions?.some(({ request }) => request));

/** Where there are no buttons, those that open a link or copy a text are listed with the params. */
export function paramsOf({ params, actions, url }: Pick<Letter, 'params' | 'actions' | 'url'>) {
  if (!actions) return params;
  const rows = new Map(Object.entries(params));
  for (const [index, { label, ...action }] of actions.entries()) {
    const value = action.copy ?? action.url;
    if (value && value !== url) rows.set(rows.has(label) ? `${label} (${index + 1})` : label, value);
  }
  return Object.fromEntries(rows);
}

const recentBodies = new LRUCache<string, Body>({ max: 32 });

function sharedBody(key: string, make: () => Body) {
  const body = recentBodies.get(key) ?? make();
  recentBodies.set(key, body);
  return body;
}

/** Parsed once for all the channels of a send. */
export const bodyOf = (letter: Letter) => sharedBody(letter.messageId, () => parseBody(letter));

/** For a reader that loads whatever picture it is given. A post's or a mail's pictures become links. */
export const withCopies = (body: Body, message: Provenance, addressOf: (url: string) => string | undefined) =>
  holdPictures(body, (url) => (mayBeAStrangers(message) ? undefined : addressOf(url))).body;

export interface TextFormat {
  flavor: Flavor;
  limit: Limit;
  /** Parts that the provider takes in fields of their own. */
  without?: ('title' | 'url')[];
  /** False writes no URL at all. */
  links?: boolean;
  /** Its pictures must be on the internet, so a server on a private network gives links in place of its copies. */
  needsPublicPictures?: boolean;
}

/** The same format, less the room for a line that an adapter adds. */
export const leavingRoomFor = (line: string, { limit: { max, unit }, ...format }: TextFormat): TextFormat => ({
  ...format,
  limit: { max: line ? max - measure(line, unit) : max, unit },
});

/** Only instances show pictures. They are all one account's, and so get the same addresses. */
function bodyFor(letter: Letter, { flavor, needsPublicPictures }: TextFormat) {
  if (!showsPictures(flavor) || !mayNamePictures(letter)) return bodyOf(letter);
  function addressOf(url: string) {
    const address = letter.addressOf?.(url);
    return needsPublicPictures && address !== url && isOnOwnNetwork(address ?? '') ? undefined : address;
  }
  const key = `${letter.messageId} with ${needsPublicPictures ? 'public ' : ''}copies`;
  return sharedBody(key, () => withCopies(bodyOf(letter), letter, addressOf));
}

/** The letter in a channel's markup, cut to its limit with a link to the hosted page. */
export function textOf(letter: Letter, { without = [], ...format }: TextFormat) {
  const message = {
    title: without.includes('title') ? undefined : letter.title,
    url: without.includes('url') ? undefined : letter.url,
    body: bodyFor(letter, format),
    params: paramsOf(letter),
    action: letter.answerUrl ? { label: linkLabels[letter.language].answer, url: letter.answerUrl } : undefined,
    files: letter.files?.map((file) => ({ label: fileLabelOf(file, letter.language), href: file.url })),
  };
  return compose(message, { ...format, fullUrl: letter.pageUrl(), labels: linkLabels[letter.language] });
}

/** For a provider with no escape. Losing the formatting is harmless, and changing a sign of the text is not. */
export function markupOrPlain(letter: Letter, format: TextFormat, plainFlavor: Flavor) {
  const markup = textOf(letter, format);
  const plain = isFlagged(markup) ? textOf(letter, { ...format, flavor: plainFlavor }) : markup;
  const isPlain = isFlagged(markup, plain);
  return { text: isPlain ? plain : markup, isPlain };
}
