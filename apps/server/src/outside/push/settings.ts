import { createECDH, createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { baseUrl } from '../../settings/types.ts';
import { setTogether } from '../http/provider-settings.ts';

/** The reader's own error is dropped, since it may quote a key. */
const readWith = <Value>(read: (text: string) => Value, fault: string) =>
  z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue(fault);
      return z.NEVER;
    }
  });

const contentsOf = (textOrPath: string) =>
  /^(-----|\{)/.test(textOrPath) ? textOrPath : readFileSync(textOrPath, 'utf8').trim();

const ApnsKey = readWith(
  (text) => createPrivateKey(contentsOf(text).replaceAll('\\n', '\n')),
  'must be the path of a readable .p8 file, or its contents',
).refine((key) => key.asymmetricKeyDetails?.namedCurve === 'prime256v1', 'must be the P-256 key that Apple issued');

const ServiceAccountFile = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z
    .string()
    .transform((pem) => createPrivateKey(pem))
    .refine((key) => key.asymmetricKeyType === 'rsa'),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof ServiceAccountFile>;

const ServiceAccount = readWith(
  (text) => ServiceAccountFile.parse(JSON.parse(contentsOf(text))),
  "must be the path of a service account's readable JSON file, or its contents",
);

const VendorChannels = readWith(
  (text) => z.record(z.string(), z.looseObject({})).parse(JSON.parse(text)),
  'must be JSON such as {"huawei":{"distribution":"secondary_push"}}',
);

const vapidKey = (bytes: number) =>
  z
    .string()
    .overwrite((key) => Buffer.from(key, 'base64url').toString('base64url'))
    .refine((key) => Buffer.from(key, 'base64url').length === bytes, {
      error: 'must be a key from `npx web-push generate-vapid-keys`',
      abort: true,
    });

function isKeyPair(publicKey: string, privateKey: string) {
  try {
    const curve = createECDH('prime256v1');
    curve.setPrivateKey(privateKey, 'base64url');
    return curve.getPublicKey('base64url') === publicKey;
  } catch {
    return false;
  }
}

const text = z.string().optional();

export const PushSettings = z
  .object({
    APNS_KEY: ApnsKey.optional(),
    APNS_KEY_ID: text,
    APNS_TEAM_ID: text,
    APNS_BUNDLE_ID: text,
    APNS_URL: baseUrl.default('https://api.push.apple.com'),
    APNS_SANDBOX_URL: baseUrl.default('https://api.sandbox.push.apple.com'),

    FCM_SERVICE_ACCOUNT: ServiceAccount.optional(),
    FCM_URL: baseUrl.default('https://fcm.googleapis.com'),
    FCM_TOKEN_URL: baseUrl.optional(),

    WEB_PUSH_PUBLIC_KEY: vapidKey(65).optional(),
    WEB_PUSH_PRIVATE_KEY: vapidKey(32).optional(),
    WEB_PUSH_CONTACT: z
      .string()
      .overwrite((contact) => (contact.includes(':') ? contact : `mailto:${contact}`))
      .regex(
        /^(mailto:\S+@|https:\/\/)[^\s/]+\.\S+$/,
        'must be an email address or an https:// address, not on localhost',
      )
      .optional(),

    JPUSH_APP_KEY: text,
    JPUSH_MASTER_SECRET: text,
    JPUSH_VENDOR_CHANNELS: VendorChannels.optional(),
    JPUSH_GENERIC_TEXT: text,
    JPUSH_URL: baseUrl.default('https://api.jpush.cn'),
  })
  .superRefine(setTogether(['APNS_KEY', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID']))
  .superRefine(setTogether(['WEB_PUSH_PUBLIC_KEY', 'WEB_PUSH_PRIVATE_KEY']))
  .superRefine(setTogether(['JPUSH_APP_KEY', 'JPUSH_MASTER_SECRET']))
  .refine(
    ({ WEB_PUSH_PUBLIC_KEY: publicKey, WEB_PUSH_PRIVATE_KEY: privateKey }) =>
      !publicKey || !privateKey || isKeyPair(publicKey, privateKey),
    { path: ['WEB_PUSH_PUBLIC_KEY'], error: 'does not belong to WEB_PUSH_PRIVATE_KEY' },
  );
export type PushSettings = z.infer<typeof PushSettings>;
