import { expect, test } from 'vitest';
import { MB } from '@multipush/contract/attachments';
import { deleteFile, deleteOldFiles, listFiles } from '@multipush/contract/files';
import { deleteMessage } from '@multipush/contract/inbox';
import { holdFiles } from '@multipush/server/files/handles';
import { codeProof, deleteAccount, passMinutesUntil } from '../account/proofs.ts';
import { worldWith } from '../world/fixture.ts';
import { attachmentsOf, download, noise, sendFiles } from './samples.ts';

const statusOf = async ({ url }) => (await fetch(url)).status;
const usedBy = async (user) => (await user.call(listFiles)).used;
const untilPiecesAre = (world, count: number) =>
  passMinutesUntil(world, async () => (await world.query('select from file_pieces')).length === count);

test('a full account loses neither a message nor a stored file, is told once, and can free room', async () => {
  const world = await worldWith({ settings: { FILE_MB_PER_ACCOUNT: '1' } });
  const user = await world.signIn();
  const { body: first } = await sendFiles(user, { old: noise(MB / 2) });
  const { body: starred } = await sendFiles(user, { starred: noise(MB / 2 - 100) });
  await world.query('update inbox_entries set is_starred = true where message_id = $1', [starred.id]);
  await world.advance({ days: 8 });
  const { body: sent } = await sendFiles(user, { large: noise(101), small: noise(90) }, { title: 'Crash' });
  await Promise.all([1, 2, 3].map(() => sendFiles(user, { last: noise(10) })));

  expect(sent.warnings).toEqual(['"large" was not kept, as the account has no room for it']);
  expect(await attachmentsOf(user, sent)).toMatchObject([
    { name: 'large', size: 101, state: 'no_room', url: null },
    { name: 'small', state: 'stored' },
  ]);
  const notices = (await user.inbox()).items.filter(({ source }) => source === 'Multipush');
  expect(notices.map(({ title }) => title)).toEqual([
    'There is no room for more files',
    'Room for files is running out',
  ]);
  const { items, ...usage } = await user.call(listFiles);
  expect(usage).toEqual({ used: MB, room: MB, hasMore: false });
  expect(items.map(({ name }) => name)).toEqual(['old', 'starred', 'small', 'last']);

  expect(await user.call(deleteOldFiles, { body: { olderThanDays: 7 } })).toEqual({ freed: MB / 2 });
  await user.call(deleteFile, { params: items[1] });
  await user.call(deleteFile, { params: items[1] });
  await user.call(deleteMessage, { params: sent });
  expect(await usedBy(user)).toBe(10);
  expect(await Promise.all(items.map(statusOf))).toEqual([404, 404, 404, 200]);
  await untilPiecesAre(world, 1);
  expect(await attachmentsOf(user, first)).toMatchObject([{ name: 'old', state: 'removed', url: null }]);
  expect((await sendFiles(user, { again: noise(MB / 2) })).body.warnings).toBeUndefined();
});

test('an address opens only its own file, and ends with its day, the secret key, the retention or the account', async () => {
  const world = await worldWith({ settings: { RETENTION_DAYS: '30' }, startAt: '2026-03-01T12:20:00Z' });
  const [user, other] = [await world.signIn(), await world.signIn()];
  const { body: sent } = await sendFiles(user, { 'a.txt': 'Mine' });
  const current = async (reader = user) => (await attachmentsOf(reader, sent))[0];
  const [mine, [theirs]] = [
    await current(),
    await attachmentsOf(other, (await sendFiles(other, { 'a.txt': 'Theirs' })).body),
  ];
  const keyAt = `${world.url}/f/`.length;
  expect(await statusOf({ url: mine.url.slice(0, keyAt + 22) + theirs.url.slice(keyAt + 22) })).toBe(404);
  expect(await statusOf({ url: `${mine.url.slice(0, keyAt + 22)}zzzz${mine.url.slice(keyAt + 26)}` })).toBe(404);
  expect(await statusOf({ url: `${world.url}/f/${mine.id}` })).toBe(404);

  await deleteAccount(other, await codeProof(world, other, 'delete_account'));
  await world.advance({ days: 1 });
  expect([await statusOf(mine), await statusOf(theirs)]).toEqual([200, 404]);
  await world.advance({ days: 1 });
  const renewed = await current();
  expect([await statusOf(mine), await statusOf(renewed)]).toEqual([404, 200]);

  await world.restart({ settings: { SECRET_KEY: 'n'.repeat(32), PREVIOUS_SECRET_KEY: world.environment.SECRET_KEY } });
  expect([
    await statusOf(renewed),
    String(await download(await current(await world.signIn({ address: user.address })))),
  ]).toEqual([404, 'Mine']);

  await world.advance({ days: 6 });
  await untilPiecesAre(world, 1);
  await world.advance({ days: 23 });
  await passMinutesUntil(world, async () => (await world.query('select from files')).length === 0);
});

test('a file that a dead process left is swept, while a held one waits for its send', async () => {
  const world = await worldWith({});
  const user = await world.signIn();
  const { db, files, send, withUpload } = world.parts;
  const left = await files.write(user.id, { name: 'left' }, [noise(100)]);
  const [held] = await withUpload(async (upload) => {
    await upload.add(user.id, { name: 'held' }, [Buffer.from('held')]);
    await holdFiles(db, upload.files, new Date(world.now() + 86_400_000));
    return upload.files;
  });
  await world.advance({ days: 2 });
  await untilPiecesAre(world, 1);
  expect(await usedBy(user)).toBe(4);

  const sent = await send({ token: user.token, request: { contentType: 'text' }, files: [held, left] });
  const attachments = await attachmentsOf(user, sent);
  expect([String(await download(attachments[0])), attachments[1].state]).toEqual(['held', 'removed']);
});
