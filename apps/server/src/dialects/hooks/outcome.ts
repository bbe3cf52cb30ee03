import { clip } from '@multipush/render';
import { isRecord } from '../../http/decode.ts';
import type { Incoming } from '../shared/fit.ts';
import { NO_ALARM } from './no-alarm.ts';

/** What an event says. Its content is HTML. */
export type Story = Omit<Incoming, 'contentType'>;

const WORDS = new Map(
  Object.entries({
    success: 'succeeded',
    failure: 'failed',
    error: 'failed with an error',
    startup_failure: 'failed to start',
    review_requested: 'is waiting for review',
    manual: 'is waiting for a manual step',
    synchronize: 'updated',
    synchronized: 'updated',
  }),
);

export const inWords = (word = '') => WORDS.get(word) ?? word.replaceAll('_', ' ');

/** A long name must not push the outcome out of the title. */
const brief = (name: string) => clip(name, { max: 40, unit: 'characters' });

export const onBranch = (ref?: string) => (ref ? ` on ${ref.replace(/^refs\/\w+\//, '')}` : '');

export const runTitle = (name: string, state?: string, ref?: string) =>
  `${brief(name)} ${state === 'success' ? 'passed' : inWords(state)}${onBranch(ref)}`;

export const deploymentTitle = (environment?: string, state = 'created') =>
  `Deployment ${environment ? `to ${brief(environment)} ` : ''}${inWords(state)}`;

/** Any other state rings, so that one we don't know cannot hide a failure. */
const UNDER_WAY =
  /^(created|(re)?requested|scheduled|queued|pending|waiting_for_resource|preparing|in_progress|running|canceling|inactive)$/;

/** A run reports each of its stages. They share a row, and only its end or a wait for a person rings. */
export const runAt = (state = '', key?: string): Story =>
  UNDER_WAY.test(state) ? { key, ...NO_ALARM, priority: 'low' } : { key };

const OUTCOME_NAME = /^(?!prev|old|from)(?:\w{1,20}_)?(?:conclusion|outcome|result|status|state)$/i;
const BAD =
  /^(?:fail(?:ed|ure)?|error(?:ed)?|broken|unstable|aborted|cancell?ed|timed_out|timeout|down|失败|异常|超时)$/i;
const GOOD = /^(?:success(?:ful)?|succeeded|passed|built|up|成功)$/i;
const SUCCESS_FLAG = /^(?:is_?)?(?:ok|success(?:ful)?|passed)$/i;

const MAX_SEARCHED_FIELDS = 100;

function fieldsOf(value: unknown): [string, unknown][] {
  if (!isRecord(value)) return [];
  return Object.keys(value)
    .slice(0, MAX_SEARCHED_FIELDS)
    .map((name) => [name, value[name]]);
}

function worstAmong(fields: [string, unknown][]) {
  const told = fields.flatMap(([name, value]) => {
    if (value === false && SUCCESS_FLAG.test(name)) return 'failed';
    return typeof value === 'string' && OUTCOME_NAME.test(name) ? value : [];
  });
  return (told.find((word) => BAD.test(word)) ?? told.find((word) => GOOD.test(word)))?.toLowerCase();
}

/** How an event of unknown shape ended, if a field at its top or just below says so. */
export function outcomeIn(payload: unknown): string | undefined {
  const fields = fieldsOf(payload);
  return worstAmong(fields) ?? worstAmong(fields.flatMap(([, value]) => fieldsOf(value)));
}
