import { checkWeChatCallback, takeWeChatEvent, type WeChatSigned } from '@multipush/contract/callbacks';
import type { WeChatApi } from '../../channels/wechat/api.ts';
import { isSignedByWeChat, openCallback, readEvent } from '../../channels/wechat/callback.ts';
import type { Core } from '../../core.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { readText } from '../../http/body.ts';
import type { Parts } from '../../parts.ts';
import { handleOnce, refusedCallback, requireFirstContent, requireFresh } from './callbacks.ts';
import { applyContact, newBindingCode } from './contacts.ts';
import { askProvider, type Flow } from './flow.ts';
import { openRequest, REQUEST_LIFETIME } from './requests.ts';
import { createLateFailures } from './wechat-failures.ts';

/** The code travels inside a QR code, and comes back with the follow or the scan. */
export const weChatFlow = (core: Pick<Core, 'db' | 'clock' | 'vault'>, wechat: WeChatApi): Flow => ({
  async start(binding) {
    const { code, codeDigest } = newBindingCode(core.vault, binding.type);
    const { url: qr } = await askProvider(core, binding, (signal) => wechat.createQr(code, REQUEST_LIFETIME, signal));
    await openRequest(core, binding, { stage: 'wechat_follow', details: { qr }, codeDigest });
  },
});

export function addWeChatCallbacks(
  api: Api,
  parts: Pick<Parts, 'db' | 'clock' | 'vault' | 'jobs'>,
  wechat: WeChatApi | undefined,
) {
  const recordLateFailure = wechat && createLateFailures(parts);

  function requireSigned(query: WeChatSigned) {
    if (!wechat) throw new ApiError('channel_unavailable');
    if (!isSignedByWeChat(wechat.account, query)) throw refusedCallback('its signature does not match WECHAT_OA_TOKEN');
    requireFresh(parts.clock, query.timestamp);
    return wechat.account;
  }

  api.on(checkWeChatCallback, async ({ query }) => {
    requireSigned(query);
    // Otherwise the address of this check would admit an event.
    await requireFirstContent(parts, query.signature, `check:${query.echostr}`);
    return query.echostr;
  });

  api.on(takeWeChatEvent, async ({ query, request }) => {
    const account = requireSigned(query);
    const xml = await openCallback(account, query, readText(request));
    if (xml === undefined) throw refusedCallback('it is not encrypted with WECHAT_OA_AES_KEY');
    if (!account.aesKey) await requireFirstContent(parts, query.signature, `event:${xml}`);

    const event = await readEvent(xml);
    if (!event) throw refusedCallback('it holds no readable event; in safe mode, set WECHAT_OA_AES_KEY');
    if (event.kind !== 'no_news') {
      await handleOnce(parts, `wechat:${xml}`, async (db) =>
        event.kind === 'contact' ? applyContact({ ...parts, db }, 'wechat', event) : recordLateFailure?.(db, event),
      );
    }
    return 'success' as const;
  });
}
