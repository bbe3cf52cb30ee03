import * as routes from '@multipush/contract/review';
import type { Core } from '../../core.ts';
import type { Api } from '../../http/api.ts';
import { findPost, isPublic, listPosts, type OnPosts } from '../topics/posts.ts';
import { decide } from './decisions.ts';
import { listLog } from './log.ts';
import { addReport, listReports, resolveReport } from './reports.ts';
import { describeQueue, listTopics } from './topics.ts';

/** All that a reviewer may read. A personal message is no post, so it is never among them. */
const isPublicOrReported = (eb: OnPosts) =>
  // The offset keeps PostgreSQL from reading every report ahead of time.
  eb.or([isPublic(eb), eb.exists(eb.selectFrom('reports').whereRef('messageId', '=', 'posts.id').offset(0))]);

export function addReview(api: Api, core: Pick<Core, 'db' | 'clock'>) {
  const { db } = core;

  api.on(routes.createReport, ({ userId, body }) => addReport(core, userId, body));

  api.on(routes.getReviewQueue, ({ query }) => describeQueue(db, query.limit));
  api.on(routes.listReviewTopics, ({ query }) => listTopics(db, query));
  api.on(routes.listReviewPosts, ({ params, query }) =>
    listPosts(db, isPublicOrReported, { topicId: params.id, ...query }),
  );
  api.on(routes.getReviewPost, ({ params }) => findPost(db, isPublicOrReported, params.id));

  api.on(routes.approveTopic, ({ userId, params, body }) =>
    decide(core, userId, params.id, { action: 'approve', ...body }),
  );
  api.on(routes.rejectTopic, ({ userId, params, body }) =>
    decide(core, userId, params.id, { action: 'reject', ...body }),
  );
  api.on(routes.reopenTopic, ({ userId, params, body }) =>
    decide(core, userId, params.id, { action: 'reopen', ...body }),
  );
  api.on(routes.suspendTopic, ({ userId, params, body }) =>
    decide(core, userId, params.id, { action: 'suspend', ...body }),
  );
  api.on(routes.restoreTopic, ({ userId, params }) => decide(core, userId, params.id, { action: 'restore' }));

  api.on(routes.listReports, ({ query }) => listReports(db, query));
  api.on(routes.resolveReport, ({ userId, params, body }) => resolveReport(core, userId, params.id, body.note));
  api.on(routes.listReviewLog, ({ query }) => listLog(db, query));
}
