import { readFileSync } from 'node:fs';
import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createGuardedHttp } from '@multipush/server/outside/http/guarded-http';
import { createClient } from '@multipush/server/outside/http/client';
import { createConnector } from '@multipush/server/outside/http/connector';
import { proxyFor, ProxySettings } from '@multipush/server/outside/http/proxy';
import { guardedRouter, openRouter } from '@multipush/server/outside/http/routes';
import { apnsConnection } from '@multipush/server/outside/push/apns-connection';
import { startProxy } from '../fakes/proxy.ts';
import { startWire } from '../fakes/wire.ts';
import { closeAfterTest, faultsIn, patient } from './rig.ts';

// A route is only worked out here. Nothing connects to these addresses.
describe('a route', () => {
  const proxy = new URL('http://proxy.example.test:7890');
  const answering = (addresses) => async () => [...addresses];

  test.for([
    ['api.telegram.org', ['127.0.0.1'], { hosts: ['api.telegram.org'], proxy }],
    ['wns2-sg2p.notify.windows.com', [], { hosts: ['wns2-sg2p.notify.windows.com'], proxy }],
    [
      'notdiscord.com',
      ['2400:3200::1', '8.8.8.8', '8.8.4.4'],
      { hosts: ['8.8.8.8', '2400:3200::1', '8.8.4.4'], proxy },
    ],
    ['nas.example.test', ['10.0.0.7'], { hosts: ['10.0.0.7'] }],
  ] as const)("for a user's %s", async ([host, addresses, route]) => {
    expect(await guardedRouter(['10.0.0.0/24'], answering(addresses))(host, proxy)).toEqual(route);
  });

  test.for([
    ['discord.com.example.test', ['10.0.1.7'], 'address_not_public'],
    ['hooks.example.test', ['8.8.8.8', '64:ff9b::a00:107'], 'address_not_public'],
    ['hooks.example.test', ['198.19.0.7'], 'fake_ip_dns'],
    ['198.19.0.7', [], 'address_not_public'],
  ] as const)('is refused for %s at %j, whatever the proxy could reach', async ([host, addresses, code]) => {
    const route = guardedRouter(['10.0.0.0/24'], answering(addresses))(host, proxy);
    await expect(route).rejects.toMatchObject({ failure: { kind: 'rejected', reason: { code } } });
  });

  test("for the operator's host goes by name, unless it is private", async () => {
    const host = 'sso.example.test';
    expect(await openRouter(answering(['8.8.8.8']))(host, proxy)).toEqual({ hosts: [host], proxy });
    expect(await openRouter(answering(['10.0.0.7']))(host, proxy)).toEqual({ hosts: ['10.0.0.7'] });
  });

  test('passes the proxy by for what NO_PROXY lists', () => {
    const no_proxy = 'localhost, .A.test,*.b.test c.test:8443,8.8.8.0/24,::1,';
    const settings = ProxySettings.parse({ https_proxy: 'proxy.example.test:7890', no_proxy });
    const hosts = ['localhost', 'a.test', 'x.a.test', 'x.b.test', '8.8.8.8', '::1', 'xa.test', 'c.test', '8.8.4.4'];
    expect(hosts.filter((host) => proxyFor(settings, host, 443))).toEqual(['xa.test', 'c.test', '8.8.4.4']);
    expect([proxyFor(settings, 'c.test', 443), proxyFor(settings, 'c.test', 8443)]).toEqual([proxy, undefined]);
    expect(proxyFor({ ...settings, NO_PROXY: '*' }, 'c.test', 443)).toBeUndefined();
  });

  test('cannot go through SOCKS, and the setting says so', () => {
    const faults = faultsIn(ProxySettings, { HTTPS_PROXY: 'socks5://proxy.example.test:1080' });
    expect(faults).toEqual([expect.stringMatching(/^HTTPS_PROXY: .*SOCKS/)]);
  });
});

describe('a TLS connection', () => {
  const HOST = 'provider.example.test';
  const pem = readFileSync(new URL('../fakes/provider.pem', import.meta.url), 'utf8');
  const withoutDns = openRouter(() => Promise.reject(new Error('No DNS here')));
  const clientOf = (router, HTTPS_PROXY) =>
    closeAfterTest(createClient(createConnector(router, { HTTPS_PROXY }), 1024));
  const post = (http, host = HOST, signal = patient()) => http.request({ url: `https://${host}/send`, signal });

  beforeAll(() => {
    const trusted = getCACertificates();
    setDefaultCACertificates([pem.slice(pem.indexOf('-----BEGIN CERTIFICATE'))]);
    return () => setDefaultCACertificates(trusted);
  });

  async function open() {
    const wire = closeAfterTest(await startWire(() => ({ text: '收到' }), { pem }));
    const port = Number(new URL(wire.url).port);
    return { wire, port, proxy: closeAfterTest(await startProxy(async () => port)) };
  }

  test("runs through the proxy's tunnel, is kept, and still has its certificate checked", async () => {
    const { wire, proxy } = await open();
    const http = clientOf(withoutDns, proxy.url);
    expect(await post(http)).toMatchObject({ status: 200, text: '收到' });
    expect(wire.calls[0].headers).not.toHaveProperty('proxy-authorization');
    expect(await post(http, 'other.example.test')).toMatchObject({ reason: { code: 'untrusted_certificate' } });
    expect(await post(http)).toMatchObject({ status: 200 });
    expect(proxy.targets).toEqual([`${HOST}:443`, 'other.example.test:443']);
  });

  test('to APNs runs through it too, as HTTP/2', async () => {
    const { wire, proxy } = await open();
    const connector = createConnector(withoutDns, { HTTPS_PROXY: proxy.url }, { http2: true });
    const apns = closeAfterTest(apnsConnection(`https://${HOST}`, connector));
    expect(await apns.post({ path: '/3/device/1', headers: {}, body: '{}', signal: patient() })).toMatchObject({
      status: 200,
    });
    expect([proxy.targets, wire.calls[0].headers[':path']]).toEqual([[`${HOST}:443`], '/3/device/1']);
  });

  test('blames the proxy when that refuses the login', async () => {
    const { proxy } = await open();
    const outcome = await post(clientOf(withoutDns, proxy.url.replace('ops:', 'other:')));
    expect(outcome).toEqual({ kind: 'retry', reason: { code: 'proxy_failed', providerCode: 'HTTP 407' } });
  });

  test('to a slow address outlives the attempt at a dead one', async () => {
    const { port } = await open();
    const deadTried = Promise.withResolvers<void>();
    const proxy = closeAfterTest(
      await startProxy(async (target) =>
        target.startsWith('[') ? void deadTried.resolve() : deadTried.promise.then(() => port),
      ),
    );
    const http = clientOf(async (_host, through) => ({ hosts: ['127.0.0.1', '::1'], proxy: through }), proxy.url);
    expect(await post(http, `${HOST}:${port}`)).toMatchObject({ status: 200 });
    expect(proxy.targets).toEqual([`127.0.0.1:${port}`, `[::1]:${port}`]);
  });

  test('to an allowed private range is direct, and one that has stalled is not used again', async () => {
    const { wire, port, proxy } = await open();
    const resolve = async () => ['127.0.0.1'];
    const http = closeAfterTest(
      createGuardedHttp({ allowCidrs: ['127.0.0.1/32'], proxy: { HTTPS_PROXY: proxy.url }, resolve }),
    );
    const deadline = new AbortController();
    wire.misbehave('hang');
    const stalled = post(http, `${HOST}:${port}`, deadline.signal);
    await vi.waitUntil(() => wire.calls.length, { timeout: 30_000 });
    deadline.abort();
    expect(await stalled).toMatchObject({ reason: { code: 'timeout' } });

    wire.misbehave(undefined);
    expect(await post(http, `${HOST}:${port}`)).toMatchObject({ status: 200 });
    expect(wire.calls[1].remotePort).not.toBe(wire.calls[0].remotePort);
    expect(proxy.targets).toEqual([]);
  });
});
