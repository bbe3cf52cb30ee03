import { expect } from 'vitest';
import { enterBindingCode, getBindingProgress, removeBinding, startBinding } from '@multipush/contract/bindings';
import { listChannels } from '@multipush/contract/channels';
import { senderOn } from '../adapter-suite.ts';

/** For what the server learns by a poll of its own. */
export const eventually = (read: () => unknown) => expect.poll(read, { timeout: 30_000, interval: 20 });

/** One user's side of one bound channel. */
export function bindingOf(world, user, channel: string) {
  const params = { channel };
  const sender = senderOn(world, user, channel);
  return {
    ...sender,
    user,
    start: (address?: string) => user.call(startBinding, { params, body: { address } }),
    tryStart: async (address?: string) => (await user.request(startBinding, { params, body: { address } })).body,
    enter: async (code: string) => (await user.request(enterBindingCode, { params, body: { code } })).body,
    progress: async () => (await user.request(getBindingProgress, { params })).body,
    remove: () => user.call(removeBinding, { params }),
    info: async () => (await user.call(listChannels)).items.find(({ type }) => type === channel),
    /** Sends, and gives the delivery after its first attempt. */
    deliver: async (message = {}) => (await sender.send(message))(),
  };
}

export const newUserOf = async (world, channel: string, arrival = {}) =>
  bindingOf(world, await world.signIn(arrival), channel);

export const newestCode = ({ sent }) => (sent.at(-1).params?.code ?? sent.at(-1).text).match(/\d{6}/)[0];

export async function bindAddress(binding, fake, address: string) {
  await binding.start(address);
  expect(await binding.enter(newestCode(fake))).toMatchObject({ step: 'done' });
}

export const bindByQr = async (binding, fake, person?: string) => fake.scan((await binding.start()).qr, person);

/** Stops short of the user's first message. */
export async function connectClawBot(binding, fake, person?: string) {
  fake.scan((await binding.start()).qr, { person, asksDigits: false });
  await eventually(binding.progress).toMatchObject({ instructions: { en: expect.stringContaining('any message') } });
}

export async function bindClawBot(binding, fake, person?: string) {
  await connectClawBot(binding, fake, person);
  fake.writeToBot('hi', person);
  await eventually(binding.progress).toMatchObject({ step: 'done' });
}
