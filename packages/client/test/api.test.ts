import { getAccount } from '@multipush/contract/account';
import { signOut } from '@multipush/contract/sign-in';
import { createToken } from '@multipush/contract/tokens';
import { inspect } from 'node:util';
import { expect, vi } from 'vitest';
import { test } from '../../../test/world/fixture.ts';
import { createApi } from '../src/api/api.ts';

async function signedInApi(world, serverUrl = world.url) {
  let { session } = await world.signIn();
  const set = vi.fn((renewed) => (session = renewed));
  const onSignedOut = vi.fn(() => (session = undefined));
  return { api: createApi({ serverUrl, tokens: { get: () => session, set }, onSignedOut }), set, onSignedOut };
}

test('calls that meet an expired token share one renewal', async ({ world }) => {
  const { api, set } = await signedInApi(world);
  await world.advance({ minutes: 20 });
  await Promise.all(Array.from({ length: 10 }, () => api.call(getAccount)));
  expect(set).toHaveBeenCalledOnce();
});

test('a server that is down signs nobody out; one that has ended the sign-in does', async ({ world }) => {
  const { api, onSignedOut } = await signedInApi(world);
  await world.restart({ whileDown: () => expect(api.call(getAccount)).rejects.toMatchObject({ code: 'network' }) });
  await api.call(signOut);
  expect(onSignedOut).not.toHaveBeenCalled();

  await expect(api.call(getAccount)).rejects.toMatchObject({ code: 'not_signed_in' });
  expect(onSignedOut).toHaveBeenCalledOnce();
});

test('without tokens, a missing cookie is reported as being signed out', async ({ world }) => {
  const onSignedOut = vi.fn();
  await expect(createApi({ serverUrl: world.url, onSignedOut }).call(getAccount)).rejects.toMatchObject({
    status: 401,
  });
  expect(onSignedOut).toHaveBeenCalledOnce();
});

test('a refusal names its field, and carries neither the token nor what was sent', async ({ world }) => {
  const { api } = await signedInApi(world);
  const error = await api.call(createToken, { body: { name: 'private'.repeat(20) } }).catch((refusal) => refusal);
  expect(error).toMatchObject({ code: 'invalid_request', field: 'name' });
  expect(inspect(error, { depth: null })).not.toMatch(/privateprivate|Bearer/);
});

test.for([
  { who: 'a captive portal', reply: { text: '<html>Accept the terms' }, code: 'network' },
  { who: 'a proxy', reply: { status: 502, text: 'Bad Gateway' }, code: 'unavailable' },
  { who: 'a proxy that wants a password', reply: { status: 401 }, code: 'unavailable' },
])('an answer from $who is a failure that keeps the sign-in', async ({ reply, code }, { world }) => {
  const stranger = await world.startReceiver();
  stranger.answerOnce(reply);
  const { api, onSignedOut } = await signedInApi(world, stranger.url);
  await expect(api.call(getAccount)).rejects.toMatchObject({ code });
  expect(onSignedOut).not.toHaveBeenCalled();
});
