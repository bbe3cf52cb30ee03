import { z } from 'zod';
import { baseUrl, commaList, count } from '../../settings/types.ts';
import { setTogether } from '../http/provider-settings.ts';

/** A template's variables in order. `min=minutes` fills the one named min with our value `minutes`. */
function variables(...values: string[]) {
  const Variable = z
    .string()
    .regex(
      new RegExp(`^(\\w+=)?(${values.join('|')})$`),
      `must list ${values.join(' or ')}, each alone or as name=value`,
    )
    .transform((entry) => ({ name: entry.replace(/=.*/, ''), value: entry.replace(/.*=/, '') }));
  return z
    .string()
    .overwrite((list) => list.replace(/^none$/i, '').replace(/\s*=\s*/g, '='))
    .pipe(commaList(Variable));
}

const text = z.string().optional();

export const SmsSettings = z
  .object({
    ALIYUN_SMS_ACCESS_KEY_ID: text,
    ALIYUN_SMS_ACCESS_KEY_SECRET: text,
    ALIYUN_SMS_SERVICE: z.enum(['sms', 'verification'], 'must be sms or verification').default('sms'),
    ALIYUN_SMS_URL: baseUrl.optional(),

    ALIYUN_VOICE_ACCESS_KEY_ID: text,
    ALIYUN_VOICE_ACCESS_KEY_SECRET: text,
    ALIYUN_VOICE_TEMPLATE: text,
    ALIYUN_VOICE_VARIABLE: z.string().default('title'),
    ALIYUN_VOICE_TITLE_LENGTH: count(20),
    ALIYUN_VOICE_FROM: text,
    ALIYUN_VOICE_URL: baseUrl.default('https://dyvmsapi.aliyuncs.com'),

    TENCENT_SMS_SECRET_ID: text,
    TENCENT_SMS_SECRET_KEY: text,
    TENCENT_SMS_APP_ID: text,
    TENCENT_SMS_REGION: z.string().default('ap-guangzhou'),
    TENCENT_SMS_URL: baseUrl.default('https://sms.tencentcloudapi.com'),

    TWILIO_ACCOUNT_SID: text,
    TWILIO_AUTH_TOKEN: text,
    TWILIO_FROM: text,
    TWILIO_VOICE_FROM: z
      .string()
      .toLowerCase()
      .regex(/^(\+\d+|off)$/, 'must be a number such as +15005550006, or off')
      .optional(),
    TWILIO_URL: baseUrl.default('https://api.twilio.com'),

    // Messages show the name in brackets, but the providers want it bare.
    SMS_SIGN_NAME: z
      .string()
      .overwrite((name) => name.replace(/^【|】$/g, ''))
      .optional(),
    SMS_CODE_TEMPLATE: text,
    SMS_CODE_VARIABLES: variables('code', 'minutes')
      .refine((list) => list.some(({ value }) => value === 'code'), 'must include code')
      .optional(),
    SMS_NOTICE_TEMPLATE: text,
    SMS_NOTICE_VARIABLES: variables('title').prefault('title'),
    SMS_TITLE_LENGTH: count(20),
  })
  .superRefine(
    setTogether(['ALIYUN_SMS_ACCESS_KEY_ID', 'ALIYUN_SMS_ACCESS_KEY_SECRET'], ['SMS_SIGN_NAME', 'SMS_CODE_TEMPLATE']),
  )
  .superRefine(
    setTogether(
      ['TENCENT_SMS_SECRET_ID', 'TENCENT_SMS_SECRET_KEY', 'TENCENT_SMS_APP_ID'],
      ['SMS_SIGN_NAME', 'SMS_CODE_TEMPLATE'],
    ),
  )
  .superRefine(setTogether(['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM']))
  .superRefine(setTogether(['ALIYUN_VOICE_ACCESS_KEY_ID', 'ALIYUN_VOICE_ACCESS_KEY_SECRET', 'ALIYUN_VOICE_TEMPLATE']))
  .refine((settings) => !settings.ALIYUN_VOICE_TEMPLATE || settings.SMS_CODE_TEMPLATE || settings.TWILIO_FROM, {
    path: ['ALIYUN_VOICE_TEMPLATE'],
    error: 'needs an SMS provider too, for the code that binds a number',
  })
  .refine((settings) => !(settings.ALIYUN_SMS_ACCESS_KEY_ID && settings.TENCENT_SMS_SECRET_ID), {
    path: ['TENCENT_SMS_SECRET_ID'],
    error: 'cannot be set beside ALIYUN_SMS_ACCESS_KEY_ID: choose one of the two providers',
  })
  .refine(
    (settings) => !settings.SMS_CODE_TEMPLATE || settings.ALIYUN_SMS_ACCESS_KEY_ID || settings.TENCENT_SMS_SECRET_ID,
    {
      path: ['SMS_CODE_TEMPLATE'],
      error: 'needs ALIYUN_SMS_ACCESS_KEY_ID or TENCENT_SMS_SECRET_ID',
    },
  )
  .refine((settings) => !(settings.ALIYUN_SMS_SERVICE === 'verification' && settings.SMS_NOTICE_TEMPLATE), {
    path: ['SMS_NOTICE_TEMPLATE'],
    error: "cannot be used with Aliyun's verification service, which sends only codes",
  });
export type SmsSettings = z.infer<typeof SmsSettings>;

/** The number that Twilio calls from. A messaging service or a sender's name can only text. */
export function twilioCallerOf({ TWILIO_FROM, TWILIO_VOICE_FROM: from = TWILIO_FROM }: SmsSettings) {
  return from?.startsWith('+') ? from : undefined;
}
