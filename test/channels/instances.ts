import { startBark } from '../fakes/bark.ts';
import { startDingtalk } from '../fakes/dingtalk.ts';
import { startDiscord } from '../fakes/discord.ts';
import { startFeishu } from '../fakes/feishu.ts';
import { startNtfy } from '../fakes/ntfy.ts';
import { startSlack } from '../fakes/slack.ts';
import { startTelegram } from '../fakes/telegram.ts';
import { startWebhook } from '../fakes/webhook.ts';
import { startWecom } from '../fakes/wecom.ts';
import { senderOn } from './adapter-suite.ts';

export const instanceFakes = {
  webhook: startWebhook,
  dingtalk: startDingtalk,
  feishu: startFeishu,
  wecom: startWecom,
  telegram: startTelegram,
  slack: startSlack,
  discord: startDiscord,
  bark: startBark,
  ntfy: startNtfy,
};

/** A new user with an instance that points at a new fake. `change` gives what they typed differently. */
export async function withInstance(world, type: string, change = (_fake) => ({})) {
  const fake = await world.startFake(instanceFakes[type]);
  const user = await world.signIn();
  const instance = await user.addInstance({ ...fake.instance, ...change(fake) });
  const sender = senderOn(world, user, type);
  /** Gives the delivery as its first attempt left it. */
  const deliver = async (message = {}) => (await sender.send(message))();
  return { fake, user, instance, deliver, ...sender };
}
