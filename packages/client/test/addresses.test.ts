import { expect, test } from 'vitest';
import { serverUrlOf } from '../src/server/server-address.ts';
import { isTrusted } from '../src/server/trusted-domains.ts';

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
