import { testInstance } from '@multipush/contract/instances';
import { MUST_WRITE, SIGNED_OUT, UNCONFIRMED } from '@multipush/server/channels/clawbot/wording';
import { qqProblems } from '@multipush/server/channels/qq/refusals';
import { common } from '@multipush/server/channels/robot';
import { refusalOf } from '@multipush/server/channels/wechat/refusals';
import { smtpFailure } from '@multipush/server/outside/email/smtp-failure';
import { networkReason } from '@multipush/server/outside/http/network-reason';
import { expect } from 'vitest';
import { explainFailure } from '@multipush/client/channels/failure-causes';
import { startDingtalk } from '../fakes/dingtalk.ts';
import { test, worldWith } from '../world/fixture.ts';

// Every sentence here comes from the server, so rewording one past recognition fails a test.

const causeOf = (reason) => explainFailure(reason, 'zh').text;
const { signal } = new AbortController();
const fault = (facts) => Object.assign(new Error(), facts);
const failureOf = async (person, body) => (await person.call(testInstance, { body })).error;

test.for([
  [networkReason(undefined, AbortSignal.abort()), '未及时响应'],
  [networkReason(fault({ code: 'ETIMEDOUT' }), signal), '未及时响应'],
  [networkReason(fault({ code: 'ENOTFOUND' }), signal), '域名'],
  [networkReason(fault({ code: 'ECONNREFUSED' }), signal), '连接被拒绝'],
  [networkReason(fault({ code: 'ECONNRESET' }), signal), '网络连接失败'],
  [networkReason(fault({ code: 'EHOSTUNREACH' }), signal), '网络连接失败'],
  [networkReason(fault({ code: 'CERT_HAS_EXPIRED' }), signal), 'HTTPS'],
  [common.wrongSignature.says, '签名'],
  [common.missingKeyword.says, '关键词'],
  [common.unlistedAddress.says, 'IP 地址'],
  [common.unknownWebhook.says, '找不到'],
  [common.throttling.says, '限流'],
  [common.busy.says, '暂时'],
  [refusalOf(45009, '').reason, '额度'],
  [refusalOf(45011, '').reason, '限流'],
  [refusalOf(40164, '').reason, '配置'],
  [refusalOf(43004, '').reason, '取消关注'],
  [refusalOf(40249, '').reason, '消息的内容'],
  [qqProblems.switchedOff.en, '关闭'],
  [MUST_WRITE.en, 'ClawBot'],
  [SIGNED_OUT.en, '绑定'],
  [UNCONFIRMED, '未确认'],
  [smtpFailure(fault({ responseCode: 550, response: 'bad signature' }), signal, []).reason, '拒收'],
  [smtpFailure(fault({ code: 'ECONNREFUSED' }), signal, []).reason, '邮件服务器'],
])('%j is explained in Chinese', ([reason, cause]) => {
  expect(explainFailure(reason, 'zh')).toMatchObject({ text: expect.stringContaining(cause), original: reason });
});

test("a receiver's status is explained, and a provider's own words are not taken for ours", async ({ world }) => {
  const ops = await world.signIn();
  const { url, answerOnce } = await world.startReceiver();
  const causes = { 302: '跳转', 401: '拒绝访问', 404: '不接受', 410: '停止', 429: '限流', 503: '服务出错' };
  for (const [status, cause] of Object.entries(causes)) {
    answerOnce({ status: Number(status) });
    expect(causeOf(await failureOf(ops, { type: 'webhook', url }))).toContain(cause);
  }

  const robot = await world.startFake(startDingtalk);
  expect(causeOf(await failureOf(ops, { ...robot.instance, secret: 'SECwrong' }))).toContain('签名');
  robot.answerOnce({ json: { errcode: 12345, errmsg: 'signature quota' } });
  expect(causeOf(await failureOf(ops, robot.instance))).toBe('对方拒绝了这条消息');
});

test('a private address is explained with the setting that allows it', async () => {
  const world = await worldWith({ settings: { OUTBOUND_ALLOW_CIDRS: '' } });
  const reason = await failureOf(await world.signIn(), { type: 'webhook', url: (await world.startReceiver()).url });
  expect(explainFailure(reason, 'zh').hint).toMatch(/公网.*OUTBOUND_ALLOW_CIDRS/);
});

test('English keeps the sentence, and one of no known cause is shown as it is', () => {
  expect(explainFailure('No answer in time', 'en')).toEqual({ text: 'No answer in time', hint: expect.any(String) });
  expect(causeOf('Something new')).toBe('Something new');
});
