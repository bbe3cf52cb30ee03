// Whom a robot mentions. Only its instance's settings decide that, and never the text of a message.
import type { InstanceField } from '@multipush/contract/channels';
import { isLouder, Priority } from '@multipush/contract/message';
import type { Localized } from '@multipush/contract/text';
import type { HandleFormat, InstanceChannel, InstanceTarget } from './channel.ts';
import type { Letter } from './letter.ts';

export interface Mentions {
  handles: string[];
  isEveryone: boolean;
}

const AUDIENCES = {
  nobody: { en: 'Nobody', zh: '不提醒' },
  people: { en: 'People', zh: '指定的人' },
  oncall: { en: 'On call', zh: '值班人' },
  everyone: { en: 'All', zh: '所有人' },
};

const PRIORITIES: Record<Priority, Localized> = {
  low: { en: 'Low', zh: '低' },
  normal: { en: 'Normal', zh: '普通' },
  high: { en: 'High', zh: '重要' },
  urgent: { en: 'Urgent', zh: '紧急' },
};

const SPACED_MOBILE = /(?<![\w.-])(?:\+86[ -]?)?(1[3-9]\d)[ -]?(\d{4})[ -]?(\d{4})(?![\w.-])/g;
/** Providers read these as the whole group. */
const WHOLE_GROUP = /^(all|everyone|here|channel)$/i;

export const isMobile = (handle: string) => /^(1[3-9]\d{9}|\+[\d-]+)$/.test(handle);

/** Takes them as people paste them, such as `@mei`, `<@U012AB3CD>` and `+86 138 0013 8000`. */
export function handlesIn(typed = '') {
  const pieces = typed
    .normalize('NFKC')
    .replace(SPACED_MOBILE, '$1$2$3')
    .split(/[\s,;、<>]+/);
  return [...new Set(pieces.map((piece) => piece.replace(/^@!?/, '')).filter(Boolean))];
}

export function faultInHandles({ pattern, placeholder }: HandleFormat, handles: string[]) {
  const areValid = handles.length > 0 && handles.every((handle) => pattern.test(handle) && !WHOLE_GROUP.test(handle));
  return areValid ? undefined : `must look like ${placeholder}`;
}

function mentionFields(format: HandleFormat): InstanceChannel['fields'] {
  const needsTeam = (value: string) => value === 'oncall' || (value === 'everyone' && format.lacksEveryone);
  const choicesOf = (labels: Record<string, Localized>): InstanceField['choices'] =>
    Object.entries(labels).map(([value, label]) => ({ value, label, ...(needsTeam(value) && { needsTeam: true }) }));
  return [
    {
      name: 'mention',
      kind: 'choice',
      required: true,
      label: { en: 'Mention', zh: '@ 提醒' },
      hint: {
        en: 'Whom the robot alerts by name. Text in a message mentions nobody.',
        zh: '机器人要 @ 的对象。消息内容中的 @ 不会提醒任何人。',
      },
      initial: 'nobody',
      choices: choicesOf(AUDIENCES),
    },
    {
      name: 'mentionHandles',
      kind: 'text',
      required: true,
      onlyWith: { name: 'mention', values: ['people'] },
      label: { en: 'People to mention', zh: '提醒谁' },
      placeholder: format.placeholder,
      hint: { en: `${format.hint.en} Separate several with commas.`, zh: `${format.hint.zh}多人用逗号分隔。` },
      check: (typed) => faultInHandles(format, handlesIn(typed)),
    },
    {
      name: 'mentionFrom',
      kind: 'choice',
      required: true,
      onlyWith: { name: 'mention', values: ['people', 'oncall', 'everyone'] },
      label: { en: 'From this priority up', zh: '提醒的最低优先级' },
      hint: { en: 'A message that resolves an alert never mentions.', zh: '告警恢复的消息不会 @ 任何人。' },
      initial: 'high',
      choices: choicesOf(PRIORITIES),
    },
  ];
}

/** Gives nothing for a letter that calls for no mention, as one that only says that its alert is over. */
function mentionsOf({ options, members }: InstanceTarget, letter: Letter, format: HandleFormat): Mentions | undefined {
  const least = Priority.safeParse(options.mentionFrom).data;
  if (!least || letter.resolved || isLouder(least, letter.priority)) return undefined;
  if (options.mention === 'people') return { handles: handlesIn(options.mentionHandles), isEveryone: false };
  if (options.mention === 'everyone' && !format.lacksEveryone) return { handles: [], isEveryone: true };

  const wanted = members?.filter(({ isOnCall }) => isOnCall || options.mention === 'everyone') ?? [];
  return { handles: [...new Set(wanted.flatMap(({ handle }) => handle ?? []))], isEveryone: false };
}

const NOBODY: Mentions = { handles: [], isEveryone: false };

export const isAnyone = ({ handles, isEveryone }: Mentions) => isEveryone || handles.length > 0;

interface MentioningChannel extends Omit<InstanceChannel, 'send' | 'callsFor'> {
  handle: HandleFormat;
  callsFor?(this: void, letter: Letter, target: InstanceTarget, mentions: Mentions): number;
  send(...call: [...Parameters<InstanceChannel['send']>, mentions: Mentions]): ReturnType<InstanceChannel['send']>;
}

/** Adds the fields that choose whom to mention, and tells the adapter who they are for each letter. */
export const withMentions = (channel: MentioningChannel): InstanceChannel => ({
  ...channel,
  fields: [...channel.fields, ...mentionFields(channel.handle)],
  callsFor: (letter, target) =>
    channel.callsFor?.(letter, target, mentionsOf(target, letter, channel.handle) ?? NOBODY) ?? 1,

  async send(target, letter, signal) {
    const mentions = mentionsOf(target, letter, channel.handle);
    const outcome = await channel.send(target, letter, signal, mentions ?? NOBODY);
    const lacksHandle = outcome.kind === 'delivered' && mentions && !isAnyone(mentions);
    return lacksHandle ? { ...outcome, note: outcome.note ?? { code: 'no_handle' } } : outcome;
  },
});
