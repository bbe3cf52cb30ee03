import { listChannels, listTargets } from '@multipush/contract/channels';
import * as routes from '@multipush/contract/instances';
import { newWebhookSecret } from '../../channels/webhook/request.ts';
import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { maySeeSecrets } from '../teams/acting.ts';
import { addInstance, describeInstance, describeUses, editInstance, instancesOf, removeInstance } from './instances.ts';
import { describeChannels, nameTargets } from './overview.ts';
import { previewWebhook, tryInstance } from './test-instance.ts';

type Needs = Pick<Parts, 'db' | 'preparedDb' | 'clock' | 'vault' | 'settings' | 'channels'>;

export function addTargets(api: Api, parts: Needs) {
  const { db } = parts;

  api.on(listChannels, async ({ userId }) => ({ items: await describeChannels(parts, userId) }));
  api.on(listTargets, async ({ userId }) => ({ items: await nameTargets(parts, userId) }));

  api.on(routes.listInstances, async (caller) => ({
    items: (await instancesOf(db, caller.userId).execute()).map((instance) => ({
      ...describeInstance(parts, instance),
      ...(!maySeeSecrets(caller) && { url: '', options: {} }),
    })),
  }));
  api.on(routes.createInstance, async ({ userId, body, tx }) =>
    describeInstance(parts, await addInstance({ ...parts, db: tx }, userId, body)),
  );
  api.on(routes.updateInstance, async ({ userId, params, body }) =>
    describeInstance(parts, await editInstance(parts, userId, params.id, body)),
  );
  api.on(routes.listInstanceUses, ({ userId, params }) => describeUses(parts, userId, params.id));
  api.on(routes.deleteInstance, ({ userId, params }) => removeInstance(db, userId, params.id));
  api.on(routes.testInstance, ({ userId, body }) => tryInstance(parts, userId, body));
  api.on(routes.previewWebhook, ({ userId, body }) => previewWebhook(parts, userId, body));
  api.on(routes.generateSecret, () => ({ secret: newWebhookSecret() }));
}
