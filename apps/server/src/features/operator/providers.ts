import type { Provider, ProviderId } from '@multipush/contract/operator';
import { twilioCallerOf } from '../../outside/sms/settings.ts';
import type { Settings } from '../../settings/settings.ts';

interface Requirements {
  kind: Provider['kind'];
  needs: string[];
  /** Without these it works, but does less. */
  wants?: string[];
  testsWith?: Provider['testsWith'];
}

const mainlandSms = (...own: string[]): Requirements => ({
  kind: 'mail_and_sms',
  needs: [...own, 'SMS_SIGN_NAME', 'SMS_CODE_TEMPLATE'],
  wants: ['SMS_NOTICE_TEMPLATE'],
  testsWith: 'phone',
});

const REQUIREMENTS: Record<ProviderId, Requirements> = {
  webpush: { kind: 'push', needs: [] },
  apns: { kind: 'push', needs: ['APNS_KEY', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] },
  fcm: { kind: 'push', needs: ['FCM_SERVICE_ACCOUNT'] },
  jpush: { kind: 'push', needs: ['JPUSH_APP_KEY', 'JPUSH_MASTER_SECRET'] },
  smtp: { kind: 'mail_and_sms', needs: ['SMTP_URL', 'MAIL_FROM'], testsWith: 'email' },
  aliyun: mainlandSms('ALIYUN_SMS_ACCESS_KEY_ID', 'ALIYUN_SMS_ACCESS_KEY_SECRET'),
  tencent: mainlandSms('TENCENT_SMS_SECRET_ID', 'TENCENT_SMS_SECRET_KEY', 'TENCENT_SMS_APP_ID'),
  twilio: {
    kind: 'mail_and_sms',
    needs: ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM'],
    testsWith: 'phone',
  },
  'aliyun-voice': {
    kind: 'mail_and_sms',
    needs: ['ALIYUN_VOICE_ACCESS_KEY_ID', 'ALIYUN_VOICE_ACCESS_KEY_SECRET', 'ALIYUN_VOICE_TEMPLATE'],
    testsWith: 'phone',
  },
  'twilio-voice': {
    kind: 'mail_and_sms',
    needs: ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_VOICE_FROM'],
    testsWith: 'phone',
  },
  wechat: {
    kind: 'chat',
    needs: ['WECHAT_OA_APP_ID', 'WECHAT_OA_SECRET', 'WECHAT_OA_TOKEN', 'WECHAT_OA_TEMPLATE', 'WECHAT_OA_FIELDS'],
  },
  qq: { kind: 'chat', needs: ['QQ_BOT_APP_ID', 'QQ_BOT_SECRET'] },
  clawbot: { kind: 'chat', needs: ['CLAWBOT'] },
  oidc: { kind: 'sign_in', needs: ['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'] },
  apple: { kind: 'sign_in', needs: ['APPLE_BUNDLE_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY'] },
  'wechat-sign-in': { kind: 'sign_in', needs: ['WECHAT_SIGN_IN_APP_ID', 'WECHAT_SIGN_IN_SECRET'] },
  sentry: { kind: 'monitoring', needs: ['SENTRY_DSN'] },
};

/** Gives the names of settings, and never a value. */
export function describeProvider({ push, email, sms, bindings, account, monitor }: Settings, id: ProviderId): Provider {
  const given: Record<string, unknown> = { ...push, ...email, ...sms, ...bindings, ...account, ...monitor };
  given.TWILIO_VOICE_FROM = twilioCallerOf(sms);
  const unset = (names: string[]) => names.filter((name) => !given[name]);
  const { kind, needs, wants = [], testsWith = null } = REQUIREMENTS[id];
  const isSetUp = unset(needs).length === 0;
  const sendsOnlyCodes = id === 'aliyun' && sms.ALIYUN_SMS_SERVICE === 'verification';
  return { id, kind, isSetUp, missing: unset(isSetUp && !sendsOnlyCodes ? wants : needs), testsWith };
}
