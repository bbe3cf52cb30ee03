import type { Language } from '@multipush/contract/text';

/** Each input's rule is worded once, in English, by the contract or the server. The first match wins. */
const inChinese: [rule: RegExp, zh: string][] = [
  [/must not be empty/, '此项不能为空'],
  [/must be at most (\d+) characters/, '最多 $1 个字符'],
  [/must be at most (\d+)/, '不能大于 $1'],
  [/must be at least (\d+) characters/, '至少 $1 个字符'],
  [/must be at least (\d+)/, '不能小于 $1'],
  [/(?:must have at most |array to have <=)(\d+)/, '最多 $1 项'],
  [/must be (\d+) digits/, '请输入 $1 位数字'],
  [/must be an email address/, '请输入邮箱地址'],
  [/must be a phone number/, '请输入手机号'],
  [/must be 1 to 32 of/, '请使用 1 至 32 位小写字母、数字、_ 或 -'],
  [/must be a whole link/, '请输入完整链接，例如 https://example.com/status'],
  [/must be a channel/, '请填写渠道（如 app）或“渠道:编码”（如 webhook:db）'],
  [/must be a time zone/, '请填写时区，例如 Asia/Shanghai'],
  [/must be a time such as/, '请输入时间，例如 22:30'],
  [/must be after the start/, '必须晚于开始时间'],
  [/must not have passed/, '不能是过去的时间'],
  [/must differ from the start/, '不能与开始时间相同'],
  [/must be a time with its offset/, '请选择日期和时间'],
  [/must look like (.+)/, '格式应如 $1'],
  [/(?:must be|expected) one of (.+)/, '只能是以下之一：$1'],
  [/must start with http/, '请以 http:// 或 https:// 开头'],
  [/must not hold a user name/, '地址中不能包含用户名或密码'],
  [/must end with the topic/, '地址须以主题结尾，例如 https://ntfy.sh/my-topic'],
  [/must include the device key/, '地址须包含设备密钥，例如 https://api.day.app/KEY'],
  [/must be a bot token/, '请填写机器人令牌：先是数字，然后是冒号和字母'],
  [/must be a number, or a public channel/, '请填写数字，或公开频道的 @名称'],
  [/must be a number/, '请填写数字'],
  [/must be the room's ID/, '请填写以 ! 开头的房间 ID，而不是房间地址'],
  [/must be 30 letters and digits/, '须为 30 位字母和数字'],
  [/line (\d+) must be like/, '第 $1 行须写成“名称: 值”'],
  [/line (\d+) names a header that cannot/, '第 $1 行的请求头不能自行设置'],
  [/line (\d+) repeats a header/, '第 $1 行的请求头重复了'],
  [/line (\d+) needs its whole value/, '请重新输入第 $1 行的完整值'],
  [/line (\d+) may hold only ASCII/, '第 $1 行只能包含 ASCII 字符'],
  [/line (\d+) has a placeholder/, '第 $1 行含有占位符，它只能用在请求体中'],
  [/has an unknown placeholder: (.*)/, '没有 $1 这个占位符'],
  [/may have placeholders in values/, '占位符只能用在值中，不能用作字段名'],
  [/may hold (\S+) and (\S+) (\d+) times/, '$1 和 $2 合计最多出现 $3 次'],
  [/must be valid JSON; for other text/, '不是有效的 JSON；若是其他文本，请添加 Content-Type 请求头'],
  [/needs a Content-Type of/, 'Content-Type 须为 JSON、表单、XML 或纯文本'],
  [/must be like (\S+) for GET/, 'GET 会把它放入查询参数，请写成 $1 的形式'],
  [/must be base64 after (\S+)/, '$1 之后须为 base64 编码'],
  [/ignored "instanceCode".*/, '所选渠道都没有实例，已忽略实例编码'],
  [/"(.+)" was not kept.*/, '账号空间不足，“$1”未保存'],
  [/not valid|Invalid input/, '格式不正确'],
];

export function ruleText(rule: string, language: Language) {
  for (const [pattern, zh] of language === 'zh' ? inChinese : []) {
    const [found] = pattern.exec(rule) ?? [];
    if (found) return found.replace(pattern, zh);
  }
  return rule.charAt(0).toUpperCase() + rule.slice(1);
}
