import { startWebhook } from '../fakes/webhook.ts';
import { adapterSuite } from './adapter-suite.ts';

adapterSuite({
  channel: 'webhook',
  world: { fakes: { webhook: startWebhook } },
  setUp: (user, fake) => user.addInstance(fake.instance),
  refuse: (fake) => fake.answerOnce({ status: 410 }),
  refusal: '410',
  throttle: (fake) => fake.answerOnce({ status: 429, headers: { 'retry-after': '120' } }),
  throttledSeconds: 120,
  secrets: (fake) => [fake.key, fake.instance.secret],
  longText: 'whole',
  trustsStatus: true,
});
