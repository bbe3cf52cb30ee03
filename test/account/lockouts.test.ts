import { expect, test } from 'vitest';
import { requestAccountCode } from '@multipush/contract/account';
import { requestSignInCode, signInWithCode } from '@multipush/contract/sign-in';
import { worldWith } from '../world/fixture.ts';
import { consentAt, from, refusal } from './proofs.ts';

const OPS = 'ops@example.com';
const [OWNER, STRANGER] = [from(200), from(201)];

async function behindProxy(settings = {}) {
  const world = await worldWith({ settings: { TRUST_PROXY: 'on', ...settings } });
  return {
    world,
    ask: (headers, address = OPS) => world.anyone.request(requestSignInCode, { body: { address }, headers }),
    verify: (headers, code, address = OPS) =>
      world.anyone.request(signInWithCode, { body: { address, code, consentAt }, headers }),
    mailedCode: () => world.smtp.sent.at(-1).text.slice(0, 6),
  };
}

const otherThan = (code) => (code === '000000' ? '111111' : '000000');
const times = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));

test("a stranger's requests, refused or not, leave the owner their codes", async () => {
  const { world, ask } = await behindProxy();
  await times(25, () => ask(STRANGER));
  for (let sent = 1; sent < 20; sent++) {
    await world.advance({ minutes: 1 });
    if (sent === 1) {
      world.smtp.refuseOnce(550, 'No such mailbox');
      expect(await ask(STRANGER)).toMatchObject(refusal('code_not_sent'));
    }
    expect((await ask(STRANGER)).status).toBe(200);
  }
  await world.advance({ minutes: 1 });
  expect(await ask(STRANGER)).toMatchObject(refusal('too_many_codes'));
  expect((await ask(OWNER)).status).toBe(200);
});

test('wrong codes lock an address for the guesser, and for all only when they come from many', async () => {
  const { ask, verify, mailedCode } = await behindProxy();
  await ask(OWNER);
  await times(25, () => verify(STRANGER, otherThan(mailedCode())));
  expect(await verify(STRANGER, mailedCode())).toMatchObject(refusal('sign_in_locked'));
  expect((await verify(OWNER, mailedCode())).status).toBe(200);

  await ask(OWNER);
  await times(15, (network) => verify(from(network), otherThan(mailedCode())));
  expect(await verify(OWNER, mailedCode())).toMatchObject(refusal('sign_in_locked'));
});

test('one network cannot guess at any number of addresses', async () => {
  const { verify } = await behindProxy();
  const answers = await times(40, (index) => verify(STRANGER, '000000', `${index}@example.com`));
  expect(answers.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(30);
});

test("an operator's code outlives five wrong guesses, but cannot be guessed at without end", async () => {
  const { world, verify } = await behindProxy();
  const first = await world.admin('sign-in-code', OPS);
  await times(6, () => verify(OWNER, otherThan(first)));
  expect((await verify(OWNER, first)).status).toBe(200);

  const second = await world.admin('sign-in-code', OPS);
  await times(50, () => verify(STRANGER, otherThan(second)));
  expect(await verify(STRANGER, second)).toMatchObject(refusal('sign_in_locked'));
  expect((await verify(OWNER, second)).status).toBe(200);
});

test("a member cannot use up the server's codes", async () => {
  const { world, ask } = await behindProxy({ EMAIL_DAILY_CODES: '6' });
  const member = await world.signIn();
  await times(12, (index) =>
    member.request(requestAccountCode, { body: { purpose: 'add_method', address: `${index}@example.com` } }),
  );
  expect(world.smtp.sent).toHaveLength(3);
  const answers = await times(4, (index) => ask(OWNER, `${index}@example.org`));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(3);
});
