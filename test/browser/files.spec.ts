import { buffer } from 'node:stream/consumers';
import { attachmentsOf, download, noise, sendFiles } from '../files/samples.ts';
import { section, test } from './console/fixture.ts';
import { button, dialogButton, expect, expectAccessible } from './fixture.ts';
import { row } from './inbox-page.ts';
import { openFromSendTab } from './sending-page.ts';

test.use({ worldOptions: { settings: { FILE_MB_PER_ACCOUNT: '1' } } });

const PAGE = '<script>document.title = "ran"</script>';

async function sendCrash(page, ops) {
  const files = {
    'shot.png': await page.screenshot({ clip: { x: 0, y: 0, width: 300, height: 150 } }),
    'report.json': `{ "error": "\x1b[31m磁盘已满\x1b[0m" }\n${'{ "at": "a line of the report" }\n'.repeat(29_000)}`,
    'page.html': PAGE,
    'core.dump': noise(200_000),
  };
  return (await sendFiles(ops, files, { title: 'Crash' })).body;
}

const file = (page, name: string) => page.getByRole('group', { name: 'Files' }).getByText(name, { exact: true });

async function expectFilesToOpen(page) {
  await expect(page.getByText('Not kept: the account had no room')).toBeVisible();
  await expect(page.locator('img[alt="shot.png"]')).toHaveJSProperty('naturalWidth', 300);
  await expectAccessible(page);
  await button(page, 'Enlarge shot.png').click();
  await expect(page.getByTitle('Enlarged picture').contentFrame().getByAltText('shot.png')).toBeVisible();
  await dialogButton(page, 'Close').click();

  await file(page, 'report.json').click();
  await expect(page.getByRole('dialog').getByText('{ "error": "磁盘已满" }')).toBeVisible();
  await dialogButton(page, 'Close').click();
}

async function expectTestSendToAttach(page, ops) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Attach files').click()]);
  await chooser.setFiles(
    ['说明.txt', 'b.txt'].map((name) => ({ name, mimeType: 'text/plain', buffer: Buffer.from('Hi') })),
  );
  await button(page, 'Remove b.txt').click();
  await button(page, 'Send').click();
  await expect.poll(async () => (await ops.inbox()).items[0].title).toBe('说明.txt');
  const [sent] = await attachmentsOf(ops, (await ops.inbox()).items[0]);
  expect(String(await download(sent))).toBe('Hi');
}

test('in the app, files show and open, and room can be freed', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  const ops = await openApp();
  await sendCrash(page, ops);
  await expect(row(page, 'Crash').getByRole('img', { name: '4 files' })).toBeVisible();
  await row(page, 'Crash').click();
  await expectFilesToOpen(page);

  await file(page, 'core.dump').click();
  await expect(page.getByText(/^Room is running out/)).toBeVisible();
  await button(page, 'Delete report.json').click();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByText(/^Room is running out/)).toBeHidden();
  await button(page, 'Back').click();
  await expect(file(page, 'Deleted')).toBeVisible();

  await button(page, 'Back').click();
  await openFromSendTab(page, 'Test Send');
  await expectTestSendToAttach(page, ops);
});

test('in the console, files show, open and download, and old ones can be deleted', async ({
  page,
  world,
  openConsole,
}) => {
  const ops = await openConsole('/inbox');
  const { id } = await sendCrash(page, ops);
  await page.goto(`${world.url}/#/inbox/${id}`);
  await expectFilesToOpen(page);
  const [saved] = await Promise.all([page.waitForEvent('download'), file(page, 'page.html').click()]);
  expect([saved.suggestedFilename(), String(await buffer(await saved.createReadStream()))]).toEqual([
    'page.html',
    PAGE,
  ]);

  await page.getByRole('link', { name: 'Free room', exact: true }).click();
  await expect(section(page, 'Files')).toContainText('report.json');
  await world.advance({ days: 2 });
  await button(page, 'Delete old files').click();
  await page.getByRole('menuitem', { name: 'Older than a day' }).click();
  await dialogButton(page, 'Delete').click();
  await expect(section(page, 'Files')).toContainText('0 B of 1 MB used');

  await page.goto(`${world.url}/#/send`);
  await expectTestSendToAttach(page, ops);
});

test.describe('with more pictures than a phone should draw at once', () => {
  test.use({ worldOptions: { settings: { FILES_PER_MESSAGE: '12' } } });

  test('the app draws ten, and opens the others from their rows', async ({ page, openApp }) => {
    const ops = await openApp();
    const shot = await page.screenshot({ clip: { x: 0, y: 0, width: 300, height: 60 } });
    await sendFiles(ops, Object.fromEntries(Array.from({ length: 12 }, (_, n) => [`${n + 1}.png`, shot])), {
      title: 'Motion',
    });
    await row(page, 'Motion').click();
    await expect(page.getByRole('button', { name: /^Enlarge/ })).toHaveCount(10);
    await file(page, '12.png').click();
    await expect(page.getByTitle('Enlarged picture').contentFrame().getByAltText('12.png')).toBeVisible();
  });
});
