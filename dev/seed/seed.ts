import { cancelDeletion } from '@multipush/contract/account';
import type { NewDevice } from '@multipush/contract/devices';
import { signInWithCode, signOut } from '@multipush/contract/sign-in';
import { createToken } from '@multipush/contract/tokens';
import { commands } from '@multipush/server/admin/commands';
import { issueOperatorCode } from '@multipush/server/features/sign-in/operator-code';
import type { Service } from '@multipush/server/service';
import { createClient } from '../../test/world/client.ts';
import { createPerson } from '../../test/world/person.ts';
import type { StandIns } from '../stand-ins.ts';
import { connectChannels } from './channels.ts';
import { seedMessages } from './messages.ts';
import { seedTeam } from './team.ts';
import { seedTopics } from './topics.ts';

export const DEMO = 'demo@example.com';
export const REVIEWER = 'reviewer@example.com';
const EDITOR = 'editor@example.com';
/** So that the demo's messages have rung somewhere. */
const PHONE: NewDevice = {
  name: 'Pixel 9',
  platform: 'android',
  push: { provider: 'fcm', token: 'demo', environment: 'production' },
};

export const signInOf = async ({ parts }: Service, address: string) => ({
  address,
  code: await issueOperatorCode(parts, { kind: 'email', value: address }),
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  consentAt: new Date().toISOString(),
});

/** Fills a new database, through the API like anyone else. Gives the demo account's send token. */
export async function seed(service: Service, standIns: StandIns) {
  const { parts } = service;
  const { PUBLIC_URL: url } = parts.settings;
  const isNew = !(await parts.db
    .selectFrom('signInMethods')
    .select('userId')
    .where('subject', '=', DEMO)
    .executeTakeFirst());

  const signIn = async (address: string, device?: NewDevice) =>
    createPerson(
      url,
      await createClient(url).call(signInWithCode, { body: { ...(await signInOf(service, address)), device } }),
    );

  const people = { demo: await signIn(DEMO, PHONE), editor: await signIn(EDITOR), reviewer: await signIn(REVIEWER) };
  const { demo } = people;
  // Trying out account deletion, or revoking every token, must not break the next start.
  if (demo.session.user.status === 'deleting') await demo.call(cancelDeletion);
  const token = demo.token || (await demo.call(createToken, { body: { name: 'Demo' } })).token;

  await commands['grant-operator']?.run(parts, DEMO);
  await connectChannels(demo, standIns);
  if (isNew) {
    await commands['grant-reviewer']?.run(parts, REVIEWER);
    await seedTopics(people);
    await seedTeam(people);
    await seedMessages(demo);
  }
  for (const person of Object.values(people)) await person.call(signOut);
  return token;
}
