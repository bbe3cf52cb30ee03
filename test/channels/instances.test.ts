import { googleChatRefusal } from '../fakes/google-chat.ts';
import { gotifyRefusal } from '../fakes/gotify.ts';
import { instanceFakes } from '../fakes/instances.ts';
import { matrixRefusal } from '../fakes/matrix.ts';
import { mattermostRefusal } from '../fakes/mattermost.ts';
import { teamsRefusal } from '../fakes/microsoft-teams.ts';
import { ntfyRefusal } from '../fakes/ntfy.ts';
import { pushoverRefusal } from '../fakes/pushover.ts';
import { telegramRefusal } from '../fakes/telegram.ts';
import { wecomRefusal } from '../fakes/wecom.ts';
import { adapterSuite } from './adapter-suite.ts';

const tooManyRequests = { status: 429, headers: { 'retry-after': '120' } };

// Each refusal quotes the instance's secrets, as a careless provider or proxy might.
const providers = {
  webhook: {
    refusal: ['410', (text) => ({ status: 410, text })],
    throttle: [120, tooManyRequests],
    longText: 'whole',
    trustsStatus: true,
  },
  dingtalk: {
    refusal: ['40035', (errmsg) => ({ json: { errcode: 40035, errmsg } })],
    throttle: [600, { json: { errcode: 410100, errmsg: 'send too fast' } }],
  },
  feishu: {
    refusal: ['9499', (msg) => ({ json: { code: 9499, msg } })],
    throttle: [45, { status: 429, headers: { 'x-ogw-ratelimit-reset': '45' }, json: { code: 99991400 } }],
  },
  wecom: {
    refusal: ['40058', (text) => wecomRefusal(40058, text)],
    throttle: [60, wecomRefusal(45009, 'api freq out of limit')],
  },
  telegram: {
    refusal: ['400', (text) => telegramRefusal(400, text)],
    throttle: [35, telegramRefusal(429, 'Too Many Requests: retry after 35', { retry_after: 35 })],
  },
  slack: {
    refusal: ['action_prohibited', () => ({ status: 403, text: 'action_prohibited' })],
    throttle: [120, { ...tooManyRequests, text: 'rate_limited' }],
  },
  discord: {
    refusal: ['50035', (message) => ({ status: 400, json: { code: 50035, message } })],
    throttle: [41, { status: 429, json: { message: 'You are being rate limited.', retry_after: 40.25 } }],
  },
  teams: {
    refusal: ['InvalidRequestContent', (text) => teamsRefusal(400, 'InvalidRequestContent', text)],
    throttle: [120, { ...teamsRefusal(429, 'WorkflowRequestsThrottled'), ...tooManyRequests }],
  },
  googlechat: {
    refusal: ['INVALID_ARGUMENT', (text) => googleChatRefusal(400, 'INVALID_ARGUMENT', text)],
    throttle: [10, googleChatRefusal(429, 'RESOURCE_EXHAUSTED', 'Resource has been exhausted.')],
  },
  matrix: {
    refusal: ['M_BAD_JSON', (text) => matrixRefusal(400, 'M_BAD_JSON', text)],
    throttle: [45, matrixRefusal(429, 'M_LIMIT_EXCEEDED', 'Too Many Requests', { retry_after_ms: 45_000 })],
  },
  mattermost: {
    refusal: ['decode.app_error', (text) => mattermostRefusal(400, 'decode', text)],
    throttle: [120, { ...tooManyRequests, text: 'limit exceeded' }],
  },
  pushover: {
    refusal: ['400', (text) => pushoverRefusal('message', text)],
    throttle: [120, tooManyRequests],
  },
  gotify: {
    refusal: ['400', (text) => gotifyRefusal(400, text)],
    throttle: [120, tooManyRequests],
  },
  bark: {
    refusal: ['400', (message) => ({ status: 400, json: { code: 400, message } })],
    throttle: [120, tooManyRequests],
  },
  ntfy: {
    refusal: ['40010', (text) => ntfyRefusal(40010, text)],
    throttle: [60, ntfyRefusal(42901, 'limit reached: too many requests')],
  },
};

const secrets = (fake) => [fake.key, fake.instance.secret].filter(Boolean);

for (const [channel, start] of Object.entries(instanceFakes)) {
  const { refusal, throttle, ...traits } = providers[channel];
  const [code, refusalSaying] = refusal;
  const [throttledSeconds, throttling] = throttle;
  adapterSuite({
    channel,
    world: { fakes: { [channel]: start } },
    setUp: (user, fake) => user.addInstance(fake.instance),
    refuse: (fake) => fake.answerOnce(refusalSaying(`bad ${secrets(fake).join(' or ')} at ${fake.instance.url}`)),
    refusal: code,
    throttle: (fake) => fake.answerOnce(throttling),
    throttledSeconds,
    secrets,
    ...traits,
  });
}
