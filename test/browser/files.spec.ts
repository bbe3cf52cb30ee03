import { buffer } from 'node:stream/consumers';
import { noise, sendFiles } from '../files/samples.ts';
import { section, test } from './console/fixture.ts';
import { button, dialogButton, expect, expectAccessible } from './fixture.ts';
import { row } from './inbox-page.ts';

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

test('in the app, files show and open, and room can be freed', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await sendCrash(page, await openApp());
  await expect(row(page, 'Crash').getByRole('img', { name: '4 files' })).toBeVisible();
  await row(page, 'Crash').click();
  await expectFilesToOpen(page);

  await file(page, 'core.dump').click();
  await expect(page.getByText(/^Room is running out/)).toBeVisible();
  await button(page, 'Delete report.json').click();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByText(/^[\d.]{1,3} KB of 1 MB used/)).not.toContainText(/9\d\d KB/);
  await button(page, 'Back').click();
  await expect(file(page, 'Deleted')).toBeVisible();
});

test('in the console, files show, open and download, and old ones can be deleted', async ({
  page,
  world,
  openConsole,
}) => {
  const { id } = await sendCrash(page, await openConsole('/inbox'));
  await page.goto(`${world.url}/#/inbox/${id}`);
  await expectFilesToOpen(page);
  const [download] = await Promise.all([page.waitForEvent('download'), file(page, 'page.html').click()]);
  expect([download.suggestedFilename(), String(await buffer(await download.createReadStream()))]).toEqual([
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
});
