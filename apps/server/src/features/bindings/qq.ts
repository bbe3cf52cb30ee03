import { takeQqEvent } from '@multipush/contract/callbacks';
import type { QqApi } from '../../channels/qq/api.ts';
import { contactIn, qqSigner } from '../../channels/qq/callback.ts';
import type { Core } from '../../core.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { bodyBytes } from '../../http/body.ts';
import { handleOnce, refusedCallback, requireFresh } from './callbacks.ts';
import { applyContact, newBindingCode } from './contacts.ts';
import { askProvider, type Flow } from './flow.ts';
import { openRequest } from './requests.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'vault'>;

/** The code comes back with a new friend who scanned it, or in a message to the bot. */
export const qqFlow = (core: Needs, qq: QqApi): Flow => ({
  async start(binding) {
    const { code, codeDigest } = newBindingCode(core.vault, binding.type);
    const qr = await askProvider(core, binding, (signal) => qq.createFriendLink(code, signal));
    await openRequest(core, binding, {
      stage: qr ? 'qq_scan_or_write' : 'qq_write',
      details: { qr, code },
      codeDigest,
    });
  },
});

export function addQqCallback(api: Api, core: Needs, qq: QqApi | undefined) {
  const signer = qq && qqSigner(qq.bot.secret);

  api.on(takeQqEvent, async ({ headers, body, request }) => {
    if (!signer) throw new ApiError('channel_unavailable');
    const { 'x-signature-ed25519': signature = '', 'x-signature-timestamp': timestamp = '' } = headers;
    if (body.op === 0 || signature || timestamp) {
      const isSigned = signer.verifies(timestamp, bodyBytes(request), signature);
      if (!isSigned) throw refusedCallback('its signature does not match QQ_BOT_SECRET');
      requireFresh(core.clock, timestamp);
    }

    if (body.op === 13) {
      const { event_ts: time, plain_token: token } = body.d;
      return { plain_token: token, signature: signer.sign(time, token) };
    }
    const contact = contactIn(body);
    if (contact) await handleOnce(core, `qq:${body.id}`, (db) => applyContact({ ...core, db }, 'qq', contact));
    return { op: 12, d: 0 } as const;
  });
}
