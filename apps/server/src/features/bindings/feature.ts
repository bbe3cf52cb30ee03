import { enterBindingCode, getBindingProgress, removeBinding, startBinding } from '@multipush/contract/bindings';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { sweepExpired } from '../housekeeping/housekeeping.ts';
import { flowByAddress } from './by-address.ts';
import { listenOnce } from './clawbot/listen.ts';
import { clawBotFlow, watchLoginOnce } from './clawbot/login.ts';
import { createPoller } from './clawbot/poller.ts';
import type { Flow } from './flow.ts';
import { connectProviders } from './providers.ts';
import { addQqCallback, qqFlow } from './qq.ts';
import { findRequest, progressOf, unbind, type BindingKey } from './requests.ts';
import { addWeChatCallbacks, weChatFlow } from './wechat.ts';

export function addBindings(api: Api, parts: Parts) {
  const { wechat, qq, clawbot } = connectProviders(parts);
  const poller =
    clawbot && createPoller(parts, (poll) => (poll.requestId ? watchLoginOnce : listenOnce)(parts, clawbot, poll));
  const flows = new Map<string, Flow | undefined>([
    ['wechat', wechat && weChatFlow(parts, wechat)],
    ['sms', flowByAddress(parts, 'phone')],
    ['voice', flowByAddress(parts, 'phone')],
    ['email', flowByAddress(parts, 'email')],
    ['qq', qq && qqFlow(parts, qq)],
    ['clawbot', clawbot && poller && clawBotFlow(parts, clawbot, poller)],
  ]);

  async function requireRequest(binding: BindingKey) {
    const request = flows.has(binding.type) && (await findRequest(parts, binding));
    if (!request) throw new ApiError('binding_not_found');
    return request;
  }
  const progressIn = async (binding: BindingKey) => progressOf(await requireRequest(binding));

  api.on(startBinding, async ({ userId, params: { channel: type }, body, request }) => {
    const channel = parts.channels.get(type);
    if (!('available' in channel)) {
      const message = `${type} is not set up by binding; those that are: ${[...flows.keys()].join(', ')}`;
      throw new ApiError('unknown_channel', { message });
    }
    const flow = channel.available && flows.get(type);
    if (!flow) throw new ApiError('channel_unavailable');
    await flow.start({ userId, type }, { address: body.address, ip: request.ip });
    return progressIn({ userId, type });
  });

  api.on(getBindingProgress, ({ userId, params }) => progressIn({ userId, type: params.channel }));

  api.on(enterBindingCode, async ({ userId, params, body }) => {
    const request = await requireRequest({ userId, type: params.channel });
    // At any other step, the progress itself says why no code is wanted.
    if (progressOf(request).step === 'enter_code') await flows.get(request.type)?.enterCode?.(request, body.code);
    return progressIn(request);
  });

  api.on(removeBinding, async ({ userId, params: { channel: type } }) => {
    if (flows.has(type)) await unbind(parts.db, { userId, type });
    if (type === 'clawbot') await poller?.refresh();
  });

  addWeChatCallbacks(api, parts, wechat);
  addQqCallback(api, parts, qq);
  sweepExpired(parts, 'bindings', ['bindingRequests', 'providerTokens', 'seenCallbacks']);

  return { start: async () => poller?.start(), stop: async () => poller?.stop() };
}
