import { setTimeout as pause } from 'node:timers/promises';
import { enterBindingCode, getBindingProgress, removeBinding, startBinding } from '@multipush/contract/bindings';
import { listChannels } from '@multipush/contract/channels';
import { listInstances, updateInstance } from '@multipush/contract/instances';
import type { Person } from '../../test/world/person.ts';
import type { StandIns } from '../stand-ins.ts';

const CODE = 'ops';

async function until(isDone: () => Promise<boolean>) {
  for (let tries = 0; !(await isDone()); tries++) {
    if (tries === 200) throw new Error("The demo account's ClawBot did not bind");
    await pause(100);
  }
}

/** Points all of the account's channels at the stand-ins, which have new addresses and keys at each start. */
export async function connectChannels(demo: Person, { robots, email, sms, wechat, qq, clawbot }: StandIns) {
  const { items: instances } = await demo.call(listInstances);
  for (const { instance } of robots) {
    const stored = instances.find(({ type, code }) => type === instance.type && code === CODE);
    if (!stored) await demo.addInstance({ ...instance, code: CODE, name: 'On call' });
    else if (new URL(stored.url).hostname === '127.0.0.1')
      await demo.call(updateInstance, { params: stored, body: instance });
  }

  const isReady = async (channel: string) =>
    (await demo.call(listChannels)).items.some(({ type, state }) => type === channel && state === 'ready');
  const start = (channel: string, address?: string) =>
    demo.call(startBinding, { params: { channel }, body: { address } });

  for (const [channel, address, { sent }] of [
    ['email', demo.address, email],
    ['sms', '+8613800138000', sms],
  ] as const) {
    if (await isReady(channel)) continue;
    await start(channel, address);
    await demo.call(enterBindingCode, { params: { channel }, body: { code: sent.at(-1)?.text.slice(0, 6) ?? '' } });
  }

  await wechat.scan((await start('wechat')).qr ?? '');
  await qq.writeToBot((await start('qq')).code ?? '');

  const params = { channel: 'clawbot' };
  await demo.request(removeBinding, { params });
  clawbot.scan((await start('clawbot')).qr ?? '', { asksDigits: false });
  await until(() => isReady('clawbot'));
  clawbot.writeToBot('Hello');
  await until(async () => (await demo.call(getBindingProgress, { params })).step === 'done');
}
