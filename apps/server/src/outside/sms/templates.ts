import { type Outcome, rejected } from '../outcome.ts';
import { noticeTitle, plainTitle } from './notice-title.ts';
import type { SmsSettings } from './settings.ts';
import type { SmsSender } from './sms-sender.ts';

interface TemplateSms {
  to: string;
  signName: string;
  templateId: string;
  /** In the template's order. */
  variables: [name: string, text: string][];
  /** What a refusal must not repeat. */
  secrets: string[];
}

/** Tencent Cloud's limit for a variable. Older accounts have a higher one. */
const SHORTEST_LIMIT = 6;

const CODE = { name: 'code', value: 'code' };
const MINUTES = { name: 'min', value: 'minutes' };

/** A sender for a provider that fills the operator's approved templates. */
export function templateSender(
  settings: SmsSettings,
  deliver: (sms: TemplateSms, signal: AbortSignal) => Promise<Outcome>,
): SmsSender {
  // The templates that come with Aliyun's verification service all state how long the code lasts.
  const usualCodeVariables = settings.ALIYUN_SMS_SERVICE === 'verification' ? [CODE, MINUTES] : [CODE];
  const templates = {
    code: { id: settings.SMS_CODE_TEMPLATE, variables: settings.SMS_CODE_VARIABLES ?? usualCodeVariables },
    notice: { id: settings.SMS_NOTICE_TEMPLATE, variables: settings.SMS_NOTICE_VARIABLES },
  };
  const signName = settings.SMS_SIGN_NAME;

  return {
    kinds: templates.notice.id ? ['code', 'notice'] : ['code'],
    async send({ to, kind, params }, signal) {
      const { id: templateId, variables: wanted } = templates[kind];
      if (!templateId || !signName) {
        return rejected({ code: 'missing_setting', setting: `SMS_${kind.toUpperCase()}_TEMPLATE` });
      }
      const fill = (values: Record<string, string>, secrets: string[] = []) => {
        const variables = wanted.map(({ name, value }): [string, string] => [name, values[value] ?? '']);
        return deliver({ to, signName, templateId, variables, secrets }, signal);
      };
      if (kind === 'code') return fill(params, [params.code]);

      // What a variable may hold differs by account and template, and only a refusal tells.
      const max = settings.SMS_TITLE_LENGTH;
      const outcome = await fill({ title: noticeTitle(params.title, max) });
      const refusal = outcome.kind === 'rejected' && outcome.reason.code;
      if (refusal === 'too_long') return fill({ title: plainTitle(params.title, SHORTEST_LIMIT) });
      return refusal === 'content_refused' ? fill({ title: plainTitle(params.title, max) }) : outcome;
    },
  };
}
