import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { addReview } from '../review/routes.ts';
import { addPostRoutes } from './post-routes.ts';
import { addTopicRoutes } from './topic-routes.ts';
import { addTopicToken } from './topic-token.ts';

export function addTopics(api: Api, parts: Parts) {
  addTopicRoutes(api, parts);
  addTopicToken(api, parts);
  addPostRoutes(api, parts);
  addReview(api, parts);
}
