import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { addAlertStats } from './alert-stats.ts';
import { addFeed } from './feed.ts';
import { addHandles } from './handles.ts';
import { addMoving } from './moving.ts';
import { addRotaRoutes } from './rota-routes.ts';
import { addTeamRoutes } from './routes.ts';
import { createUpkeep } from './upkeep.ts';

/** Gives the part that must be started and stopped with the service. */
export function addTeams(api: Api, parts: Parts) {
  for (const add of [addTeamRoutes, addHandles, addMoving, addRotaRoutes, addFeed, addAlertStats]) add(api, parts);
  return createUpkeep(parts);
}
