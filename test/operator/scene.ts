import { listActs } from '@multipush/contract/operator';

export async function operatorOf(world, arrival = {}) {
  const operator = await world.signIn(arrival);
  await world.admin('grant-operator', operator.address);
  return operator;
}

/** Oldest first, such as `ops@example.com disable_account mei@example.com`. */
export async function actsSeenBy(operator) {
  const { items } = await operator.call(listActs);
  return items
    .map(({ isFromShell, operator, action, account, provider }) =>
      [isFromShell ? 'shell' : operator?.address, action, account?.address, provider].filter(Boolean).join(' '),
    )
    .reverse();
}
