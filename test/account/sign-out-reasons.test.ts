import { expect } from 'vitest';
import { listDevices, removeDevice } from '@multipush/contract/devices';
import { explainSignOut } from '@multipush/contract/sign-in';
import { test } from '../world/fixture.ts';
import { deleteAccount, operatorProof, waitForPurge } from './proofs.ts';

test('a device can learn why its sign-in has ended', async ({ world }) => {
  const explain = ({ session }) => world.anyone.call(explainSignOut, { body: session });
  const [kept, removed, disabled, leaving] = await Promise.all([1, 2, 3, 4].map(() => world.signIn()));
  await removed.call(removeDevice, { params: (await removed.call(listDevices)).items[0] });
  await world.admin('disable-account', disabled.address);
  const { purgeAt } = (await deleteAccount(leaving, await operatorProof(world, leaving.address))).body;

  expect(await Promise.all([kept, removed, disabled, leaving, { session: {} }].map(explain))).toEqual([
    { reason: null },
    { reason: 'removed' },
    { reason: 'disabled' },
    { reason: 'deleting', purgeAt },
    { reason: null },
  ]);
  await world.advance({ days: 7 });
  await waitForPurge(world, leaving.id);
  expect(await explain(leaving)).toEqual({ reason: 'deleted' });
  await world.advance({ days: 400 });
  expect(await explain(kept)).toEqual({ reason: 'expired' });
});
