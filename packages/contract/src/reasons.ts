import { z } from 'zod';

/** Why a delivery was kept from ringing. Its status is `delivered` all the same. */
export const Silence = z.enum([
  'low_priority',
  'quiet_hours',
  'muted',
  'maintenance',
  'by_rule',
  'repeat',
  'over_rate',
  'acknowledged',
  'resolved',
]);
export type Silence = z.infer<typeof Silence>;

/** One for each cause, whichever provider it comes from. Codes are stored, so none is ever renamed or removed. */
export const ReasonCode = z.enum([
  // Notes on a delivered message.
  ...Silence.options,
  'no_push_device',
  'in_digest',
  'some_devices_failed',
  'links_removed',
  'chat_moved',
  'files_linked',
  'no_handle',
  'mention_refused',

  // This server's own decisions and faults.
  'not_configured',
  'unknown_instance',
  'channel_unavailable',
  'no_reachable_device',
  'superseded',
  'interrupted',
  'account_closed',
  'left_team',
  'server_fault',
  'missing_setting',
  'user_quota_spent',
  'server_quota_spent',
  'country_not_allowed',

  // No answer came.
  'invalid_address',
  'invalid_header',
  'address_not_public',
  'fake_ip_dns',
  'proxy_failed',
  'host_not_found',
  'connection_refused',
  'connection_closed',
  'connection_failed',
  'timeout',
  'tls_failed',
  'untrusted_certificate',

  // A webhook's HTTP status.
  'http_redirect',
  'http_denied',
  'http_gone',
  'http_refused',
  'http_fault',

  // A provider's answer.
  'no_usable_answer',
  'provider_busy',
  'throttled',
  'quota_spent',
  'refused',
  'content_refused',
  'held_for_review',
  'too_long',
  'dropped',
  'unknown_webhook',
  'unknown_device',
  'unknown_recipient',
  'unknown_thread',
  'wrong_credential',
  'wrong_signature',
  'missing_keyword',
  'unlisted_address',
  'security_check_failed',
  'not_permitted',
  'switched_off',
  'disconnected',
  'left_group',
  'awaiting_reply',
  'setting_refused',
  'account_restricted',

  // How a call ended.
  'call_unanswered',
  'call_busy',
  'call_voicemail',
  'call_failed',
  'call_unreported',

  /** A sentence from before there were codes, kept whole in `value`. */
  'legacy',
]);
export type ReasonCode = z.infer<typeof ReasonCode>;

const Cause = z.object({
  code: ReasonCode.meta({ id: 'ReasonCode', description: 'Stable: branch on this. Later versions may add codes.' }),
  provider: z.string().optional().meta({ example: 'DingTalk' }),
  providerCode: z.string().optional().describe("The provider's own code, or the system's for a network fault."),
  providerText: z.string().optional().describe("The provider's own words, without secrets or links."),
  setting: z.string().optional().describe('The server setting at fault.'),
  value: z.string().optional().describe('What else the sentence names, such as an HTTP status or a new chat ID.'),
});

/** Why a delivery failed, or did not ring. Users see all of it, so it holds no secret. */
export const Reason = Cause.extend({ cause: Cause.optional() }).meta({ id: 'Reason' });
export type Reason = z.infer<typeof Reason>;
