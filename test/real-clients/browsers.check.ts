import { expect, test } from 'vitest';
import { signInToConsole } from '@multipush/contract/sign-in';
import { builtPages } from '@multipush/server/http/pages';
import { worldWith } from '../world/fixture.ts';
import { type Browser, firefox, webKit } from './browsers.ts';

const TALL_BODY = `| Host | Used |\n| - | - |\n${'| db-1 | 93% |\n'.repeat(20)}`;

function userOf(browser: Browser) {
  const inPage = (act: (value?: any) => unknown, value?: unknown) =>
    browser.evaluate(`(${act.toString()})(${JSON.stringify(value)})`);

  function clickIfThere(name: string) {
    const controls = [...document.querySelectorAll<HTMLElement>('a, button, [role=button], [role=tab]')];
    const control = controls.find(
      (each) => each.offsetWidth > 0 && `${each.ariaLabel} ${each.innerText}`.includes(name),
    );
    control?.click();
    return control !== undefined;
  }

  return {
    inPage,
    sees: (text: string) => expect.poll(() => inPage(() => document.body.innerText)).toContain(text),
    presses: (name: string) => expect.poll(() => inPage(clickIfThere, name), { message: name }).toBe(true),
  };
}

test.for([
  ['Firefox', firefox],
  ['WebKit', webKit],
] as const)(
  'in %s, app and console show a message as it arrives, and its stats',
  { timeout: 180_000 },
  async ([, launch]) => {
    const world = await worldWith({ pages: builtPages, startAt: new Date().toISOString() });
    const ops = await world.signIn();
    const { address } = ops;
    const browser = await launch();
    const user = userOf(browser);

    async function receiveAndRead(title: string) {
      await ops.send({ title, content: TALL_BODY });
      await user.presses(title);
      // The frame is this tall only once its own script has measured the table.
      const bodyHeight = () => user.inPage(() => document.querySelector('iframe')?.offsetHeight ?? 0);
      await expect.poll(bodyHeight).toBeGreaterThan(500);
      await expect.poll(async () => (await ops.inbox()).unreadCount).toBe(0);
    }

    await browser.open(`${world.url}/app/`);
    await user.presses('Agree');
    await user.sees('Sign in');
    const { session } = await world.signIn({ address });
    await user.inPage((stored) => localStorage.setItem('multipush.session', stored), JSON.stringify({ session }));
    await browser.open(`${world.url}/app/`);
    await user.sees('No messages yet');
    await receiveAndRead('磁盘将满');
    await user.presses('Back');
    await user.presses('Send');
    await user.sees('100');

    await browser.open(`${world.url}/`);
    await user.sees('Sign in');
    const proof = { address, code: await world.admin('sign-in-code', address), consentAt: new Date().toISOString() };
    const request = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(proof) };
    expect(
      await user.inPage(([path, init]) => fetch(path, init).then(({ ok }) => ok), [signInToConsole.path, request]),
    ).toBe(true);
    await browser.open(`${world.url}/?signed-in#/inbox`);
    await user.sees('磁盘将满');
    await receiveAndRead('Disk almost full');
    await user.presses('Stats');
    await user.sees('100');
  },
);
