import { type Outcome, rejected } from '../outcome.ts';
import { noticeTitle } from './notice-title.ts';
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
      const template = templates[kind];
      if (!template.id || !signName) {
        return rejected({ code: 'missing_setting', setting: `SMS_${kind.toUpperCase()}_TEMPLATE` });
      }
      const values: Record<string, string> =
        kind === 'code' ? params : { title: noticeTitle(params.title, settings.SMS_TITLE_LENGTH) };
      const variables = template.variables.map(({ name, value }): [string, string] => [name, values[value] ?? '']);
      const secrets = kind === 'code' ? [params.code] : [];
      return deliver({ to, signName, templateId: template.id, variables, secrets }, signal);
    },
  };
}
