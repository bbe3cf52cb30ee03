import type { Language } from '@multipush/contract/text';

/** The contract words each input's rule once, in English, for the form and the server alike. */
const inChinese: [rule: RegExp, zh: string][] = [
  [/must not be empty/, '此项不能为空'],
  [/must be at most (\d+) characters/, '最多 $1 个字符'],
  [/must be at most (\d+)/, '不能大于 $1'],
  [/must be at least (\d+) characters/, '至少 $1 个字符'],
  [/must be at least (\d+)/, '不能小于 $1'],
  [/must have at most (\d+)/, '最多 $1 项'],
  [/must be 6 digits/, '请输入 6 位数字'],
  [/must be 1 to 32 of/, '请使用 1 至 32 位小写字母、数字、_ 或 -'],
  [/must be a whole link/, '请输入完整链接，例如 https://example.com/status'],
  [/must be a channel/, '请填写渠道（如 app）或“渠道:编码”（如 webhook:db）'],
  [/must be a time zone/, '请填写时区，例如 Asia/Shanghai'],
  [/must be a time such as/, '请输入时间，例如 22:30'],
  [/must differ from the start/, '不能与开始时间相同'],
  [/not valid/, '格式不正确'],
];

export function ruleText(rule: string, language: Language) {
  for (const [pattern, zh] of language === 'zh' ? inChinese : []) {
    const [found] = pattern.exec(rule) ?? [];
    if (found) return found.replace(pattern, zh);
  }
  return rule.charAt(0).toUpperCase() + rule.slice(1);
}
