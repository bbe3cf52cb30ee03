import { isOnOwnNetwork, isTrusted } from '@multipush/contract/hosts';
import { expect, test } from 'vitest';
import { serverUrlOf } from '../src/server/server-address.ts';

test.for([
  [' Push.Example.com ', 'https://push.example.com'],
  ['https://push.example.com/app/?message=1', 'https://push.example.com'],
  ['https://push.example.com/api/send', 'https://push.example.com'],
  ['ｈｔｔｐ：／／192.0.2.7：8080／', 'http://192.0.2.7:8080'],
  ['push.example.com:8443', 'https://push.example.com:8443'],
  ['app.example.com/apples/', 'https://app.example.com/apples'],
  ['ftp://push.example.com', undefined],
  ['my server', undefined],
  ['', undefined],
])('the server address %j means %j', ([typed, meant]) => {
  expect(serverUrlOf(typed)).toBe(meant);
});

test.for([
  ['https://example.com/status', true],
  ['https://Grafana.Example.COM.:3000/', true],
  ['https://notexample.com', false],
  ['https://example.com.example.net', false],
  ['https://example.com@example.net', false],
  ['https://example.net/?next=example.com', false],
  ['about:blank', false],
] as const)('with example.com on the allowlist, %s is trusted: %s', ([url, expected]) => {
  expect(isTrusted(url, ['example.com'])).toBe(expected);
});

test("a host is on one's own network only if no stranger can own it", () => {
  const own =
    'grafana:3000 localhost nas.local pi.home.arpa 10.0.0.7 127.0.0.1 172.31.0.1 192.168.1.2 100.101.1.2 [::1] [fd7a::1]';
  const others =
    'example.com example。com nas.local.example.com 10.0.0.7.example.com 172.32.0.1 100.128.0.1 010.0.0.1 3405803777 0xcb007101 [2001:db8::1] [fd::1] nas@example.com';
  const found = `${own} ${others}`.split(' ').filter((host) => isOnOwnNetwork(`http://${host}/a.png`));
  expect(found.join(' ')).toBe(own);
});
