import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { addressGuard, isCidr } from '@multipush/server/outside/http/address-guard';
import { createGuardedHttp } from '@multipush/server/outside/http/guarded-http';
import { providerText, readJson, retryAfterMs } from '@multipush/server/outside/http/replies';
import { startWire } from '../fakes/wire.ts';
import { closeAfterTest, patient } from './rig.ts';

// These addresses are only classified as text. Calls go to the test's own loopback server alone.
describe('the address classifier', () => {
  const mayCall = addressGuard([]);

  test.each(
    `127.0.0.1 10.1.2.3 172.16.0.1 192.168.1.1 0.0.0.0 100.100.100.200 169.254.0.23 168.63.129.16 198.18.0.1 224.0.0.1
     255.255.255.255 :: ::1 fd00::1 fe80::1%eth0 ::ffff:7f00:1 ::ffff:168.63.129.16 ::7f00:1 4000::1 64:ff9b::7f00:1
     2002:7f00:1:: 2001::1 010.0.0.1 example.com`.split(/\s+/),
  )('bars %s', (address) => expect(mayCall(address)).toBe(false));

  test.each(['8.8.8.8', '223.5.5.5', '2400:3200::1', '::ffff:8.8.8.8', '64:ff9b::808:808'])('admits %s', (address) => {
    expect(mayCall(address)).toBe(true);
  });

  test('an allowed range admits its own addresses and no other private one', async () => {
    const mayCallLan = addressGuard(['10.0.0.0/12', 'fd00::/8']);
    const byte = fc.nat(255);
    const property = fc.property(byte, byte, byte, fc.constantFrom('', '::ffff:'), (b, c, d, prefix) => {
      expect(mayCallLan(`${prefix}10.${b}.${c}.${d}`)).toBe(b < 16);
    });
    await fc.assert(property, { seed: 1 });
    expect(['fd12::1', 'fc00::1'].map(mayCallLan)).toEqual([true, false]);
  });

  test('a range must be written in the usual way', () => {
    const ranges = ['10.0.0.0/8', 'fd00::/8', '10.0.0.1', '10.0.0.0/33', '010.0.0.0/8', '10/8', 'lan'];
    expect(ranges.filter(isCidr)).toEqual(['10.0.0.0/8', 'fd00::/8']);
  });
});

describe('the guarded client', () => {
  const barred = { kind: 'rejected', reason: { code: 'address_not_public' } };

  async function open({ allowCidrs = ['127.0.0.1/32'], resolve = async () => ['127.0.0.1'] } = {}) {
    const wire = closeAfterTest(await startWire(() => ({ text: '收到' })));
    const http = closeAfterTest(createGuardedHttp({ allowCidrs, resolve }));
    const { port } = new URL(wire.url);
    const post = (host, rest = {}) =>
      http.request({ url: `http://${host}:${port}/secret-path?key=secret-key`, signal: patient(), ...rest });
    return { wire, post, port };
  }

  test.each(['127.0.0.1', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]', 'hooks.example.test'])(
    'never reaches loopback written as %s',
    async (host) => {
      const { wire, post } = await open({ allowCidrs: [] });
      expect(await post(host)).toEqual(barred);
      expect(wire.calls).toEqual([]);
    },
  );

  test('one barred answer bars the name', async () => {
    const { post } = await open({ resolve: async () => ['127.0.0.1', 'not an address'] });
    expect(await post('hooks.example.test')).toEqual(barred);
  });

  test('connects to the answer that it checked, under the name that was given', async () => {
    const resolve = vi.fn(async () => ['127.0.0.1']);
    const { wire, post, port } = await open({ resolve });
    expect(await post('hooks.example.test')).toMatchObject({ kind: 'answered', status: 200, ok: true, text: '收到' });
    expect(resolve.mock.calls).toEqual([['hooks.example.test']]);
    expect(wire.calls[0].headers.host).toBe(`hooks.example.test:${port}`);
  });

  test('refuses other schemes, a login in the URL, and what is no URL', async () => {
    const { wire, post, port } = await open();
    for (const url of [`ftp://127.0.0.1:${port}/`, `http://user:secret@127.0.0.1:${port}/`, 'secret']) {
      expect(await post('', { url })).toEqual({ kind: 'rejected', reason: { code: 'invalid_address' } });
    }
    expect(wire.calls).toEqual([]);
  });

  test('refuses a header that would split the request', async () => {
    const { wire, post } = await open();
    const outcome = await post('127.0.0.1', { headers: { authorization: 'secret\r\nx-added: 1' } });
    expect(outcome).toEqual({ kind: 'rejected', reason: { code: 'invalid_header' } });
    expect(wire.calls).toEqual([]);
  });

  test('follows no redirect', async () => {
    const { wire, post } = await open();
    wire.answerOnce({ status: 307, headers: { location: `${wire.url}/elsewhere` } });
    expect(await post('127.0.0.1')).toMatchObject({ status: 307, ok: false });
    expect(wire.calls).toHaveLength(1);
  });

  test('labels JSON and forms, unless the caller names a type', async () => {
    const { wire, post } = await open();
    await post('127.0.0.1', { json: { text: '告警' } });
    await post('127.0.0.1', { body: new URLSearchParams({ to: '+86' }) });
    await post('127.0.0.1', { json: 1, headers: { 'Content-Type': 'text/plain' } });
    expect(wire.calls.map(({ headers, text }) => [headers['content-type'], text])).toEqual([
      ['application/json', '{"text":"告警"}'],
      ['application/x-www-form-urlencoded', 'to=%2B86'],
      ['text/plain', '1'],
    ]);
  });

  test('an endless reply ends at the cap', async () => {
    const { wire, post } = await open();
    wire.misbehave('endless');
    expect((await post('127.0.0.1')).text).toHaveLength(128 * 1024);
  });

  test('says why there was no answer, without the URL', async () => {
    const notFound = Object.assign(new Error('secret'), { code: 'ENOTFOUND' });
    const { wire, post, port } = await open({ resolve: () => Promise.reject(notFound) });
    wire.misbehave('reset');
    const overTls = { url: `https://127.0.0.1:${port}/secret` };
    expect([await post('hooks.example.test'), await post('127.0.0.1'), await post('', overTls)]).toEqual([
      { kind: 'retry', reason: { code: 'host_not_found', providerCode: 'ENOTFOUND' } },
      { kind: 'retry', reason: { code: 'connection_closed', providerCode: expect.stringMatching(/^\w+$/) } },
      { kind: 'retry', reason: { code: 'tls_failed', providerCode: expect.stringMatching(/^\w+$/) } },
    ]);
  });

  test('the signal ends a call whose name never resolves', async () => {
    const deadline = new AbortController();
    const { post } = await open({ resolve: () => new Promise(() => setImmediate(() => deadline.abort())) });
    const outcome = await post('hooks.example.test', { signal: deadline.signal });
    expect(outcome).toEqual({ kind: 'retry', reason: { code: 'timeout' } });
  });
});

describe('replies', () => {
  test('JSON keeps large integers exact', () => {
    const text = '{"id":18014398509481985,"count":7,"rate":0.5,"big":1e30}';
    expect(readJson({ text }, z.unknown())).toEqual({ id: '18014398509481985', count: 7, rate: 0.5, big: 1e30 });
  });

  test.each(['', '<html>', '{"id":"1"}', '['.repeat(50_000) + ']'.repeat(50_000)])(
    'unexpected body %# gives nothing',
    (text) => {
      expect(readJson({ text }, z.object({ id: z.number() }))).toBeUndefined();
    },
  );

  test.each([
    ['120', 120_000],
    ['0.25', 250],
    ['Fri, 01 Jan 2027 00:00:30 GMT', 30_000],
    ['999999999', 3_600_000],
    ['Thu, 31 Dec 2026 00:00:00 GMT', undefined],
    ['-5', undefined],
    ['soon', undefined],
    [undefined, undefined],
  ])('Retry-After: %s asks for %s ms', (value, ms) => {
    expect(retryAfterMs({ headers: { 'retry-after': value } }, Date.parse('2027-01-01T00:00:00Z'))).toBe(ms);
  });

  test("a provider's words become one short line without links or secrets", () => {
    const words = '\u001b[31mBad\u0000 key hunter2\r\n at https://example.com/hook?key=1 \uFFFD';
    expect(providerText(words, ['hunter2'])).toBe('Bad key [hidden] at [link]');
    expect(providerText('错'.repeat(50_000))).toHaveLength(200);
  });
});
