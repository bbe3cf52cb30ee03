import type { Localized } from '@multipush/contract/text';
import { listRefusals, type Refusal, type SendToken } from '@multipush/contract/tokens';
import { useRouteQuery } from '../api/queries.ts';
import { ruleText } from '../i18n/rules.ts';
import { useTimeText } from '../i18n/time.ts';
import { defineWords, useLanguage } from '../i18n/words.ts';

export const useRefusalWords = defineWords('refusals', {
  en: {
    title: 'Refused requests',
    hint: 'From the last seven days. Their bodies are not kept.',
    inField: '{{field}}: {{rule}}',
    repeated: '{{time}} · {{times}} times',
  },
  zh: {
    title: '被拒绝的请求',
    hint: '显示最近 7 天的记录，不保存请求内容。',
    inField: '{{field}}：{{rule}}',
    repeated: '{{time}} · 共 {{times}} 次',
  },
});

/** For someone who is mending a sender. Where there are no words here, the server's own are shown. */
const causes: Partial<Record<string, Partial<Localized>>> = {
  invalid_request: { zh: '请求格式有误' },
  invalid_json: { zh: '请求体不是有效的 JSON 对象' },
  invalid_encoding: { zh: '请求体的字符编码或压缩格式有误' },
  empty_message: { en: 'It had no title and no content', zh: '既没有标题，也没有内容' },
  unknown_channel: { en: 'It named a channel that does not exist', zh: '指定了不存在的渠道' },
  invalid_token: { en: 'The token was not where this route looks for it', zh: '令牌没有放在该接口要求的位置' },
  not_signed_in: { en: 'This route does not take a send token', zh: '该接口不接受发送令牌' },
  not_found: { en: 'No such route: check the address and the method', zh: '没有这个接口，请检查地址和请求方法' },
  message_not_found: { zh: '找不到指定的消息' },
  idempotency_conflict: { zh: '同一个 Idempotency-Key 已用于不同的内容' },
  content_too_long: { zh: '内容过长' },
  request_too_large: { zh: '请求过大' },
  files_too_large: { zh: '附件过大' },
  too_many_files: { zh: '附件过多' },
  unsupported_media_type: { zh: '不支持该 Content-Type 或压缩方式' },
  rate_limited: { zh: '超出了令牌的发送频率' },
  unavailable: { zh: '服务器繁忙或正在重启' },
  internal_error: { zh: '服务器内部出错' },
};

export function useRefusalCause() {
  const t = useRefusalWords();
  const language = useLanguage();
  return ({ code, message, field }: Refusal) =>
    field
      ? t('inField', { field, rule: ruleText(message.replace(`${field}: `, ''), language) })
      : (causes[code]?.[language] ?? ruleText(message, 'en'));
}

/** Ready to show. Most tokens have none, so there is nothing to show while they load. */
export function useRefusals({ id }: SendToken) {
  const t = useRefusalWords();
  const causeOf = useRefusalCause();
  const { full } = useTimeText();
  const refusals = useRouteQuery('tokens', listRefusals, { params: { id } }).data?.items ?? [];
  return refusals.map((refusal) => ({
    key: refusal.wayIn + refusal.message,
    cause: causeOf(refusal),
    wayIn: refusal.wayIn,
    when: refusal.count > 1 ? t('repeated', { time: full(refusal.at), times: refusal.count }) : full(refusal.at),
  }));
}
