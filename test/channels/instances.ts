import { instanceFakes } from '../fakes/instances.ts';
import { senderOn } from './adapter-suite.ts';

/** A new user with an instance that points at a new fake. `change` gives what they typed differently. */
export async function withInstance(world, type: string, change = (_fake) => ({})) {
  const fake = await world.startFake(instanceFakes[type]);
  const user = await world.signIn();
  const instance = await user.addInstance({ ...fake.instance, ...change(fake) });
  const sender = senderOn(world, user, type);
  /** Gives the delivery as its first attempt left it. */
  const deliver = async (message = {}) => (await sender.send(message))();
  return { fake, user, instance, deliver, ...sender };
}
