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

const OUTCOME_NAME = /^(?!prev|old|from)(?:\w{1,20}_)?(?:conclusion|outcome|result|status|state)(?:_value)?$/i;
const BAD =
  /^(?:fail(?:ed|ure)?|error(?:ed)?|broken|unstable|unhealthy|aborted|cancell?ed|timed_out|timeout|down|offline|alarm|critical|fatal|失败|异常|超时)$/i;
const GOOD = /^(?:success(?:ful)?|succeeded|passed|built|healthy|up|resolved|recovered|成功)$/i;
const SUCCESS_FLAG = /^(?:is_?)?(?:ok|success(?:ful)?|passed)$/i;
const EXIT_CODE = /^(?:exit|return)_?(?:code|status)$/i;

const MAX_SEARCHED_FIELDS = 100;
const SEARCHED_LEVELS = 3;

export const inSnakeCase = (name: string) => name.replace(/(?<=[a-z])(?=[A-Z])/g, '_');

function fieldsOf(value: unknown): [string, unknown][] {
  if (!isRecord(value)) return [];
  return Object.keys(value)
    .slice(0, MAX_SEARCHED_FIELDS)
    .map((name) => [inSnakeCase(name), value[name]]);
}

function worstAmong(fields: [string, unknown][]) {
  const told = fields.flatMap(([name, value]) => {
    if (typeof value === 'object') return [];
    if (SUCCESS_FLAG.test(name) && (value === false || value === 'false')) return 'failed';
    if (EXIT_CODE.test(name) && Number(value)) return 'failed';
    return typeof value === 'string' && OUTCOME_NAME.test(name) ? value : [];
  });
  return (told.find((word) => BAD.test(word)) ?? told.find((word) => GOOD.test(word)))?.toLowerCase();
}

/** How an event of unknown shape ended, by the fields nearest to its top that say so. */
export function outcomeIn(payload: unknown): string | undefined {
  let values = [payload];
  for (let level = 0; level < SEARCHED_LEVELS; level++) {
    const fields = values.flatMap(fieldsOf);
    const outcome = worstAmong(fields);
    if (outcome) return outcome;
    values = fields
      .map(([, value]) => value)
      .filter(isRecord)
      .slice(0, MAX_SEARCHED_FIELDS);
  }
}
