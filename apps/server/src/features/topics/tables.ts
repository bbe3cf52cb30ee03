import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';
import type { PostStatus } from '@multipush/contract/posts';
import type { ReportReason, ReportStatus, ReviewAction } from '@multipush/contract/review';
import type { TopicEdit, TopicStatus, TopicText, Visibility } from '@multipush/contract/topics';

/** The migrations explain the columns. */
export interface TopicTables {
  topics: TopicText & {
    id: string;
    ownerId: string;
    visibility: Visibility;
    review: Exclude<TopicStatus, 'suspended'>;
    wasListed: Generated<boolean>;
    edit: ColumnType<TopicEdit | null>;
    rejection: string | null;
    suspension: string | null;
    status: GeneratedAlways<TopicStatus>;
    awaitsReview: GeneratedAlways<boolean>;
    revision: Generated<number>;
    submittedAt: Date;
    inviteHash: string | null;
    sealedInvite: string | null;
    subscriberCount: Generated<number>;
    createdAt: Date;
    deletedAt: Date | null;
  };
  subscriptions: { topicId: string; userId: string; sinceRevision: number; createdAt: Date };
  posts: {
    id: string;
    topicId: string;
    privateRevision: number | null;
    sendAt: Date;
    status: Generated<PostStatus>;
    stage: Generated<'inboxes' | 'pushes'>;
    lastUserId: string | null;
    reached: Generated<number>;
    reachesOwner: Generated<boolean>;
    tokenId: string | null;
    idempotencyKey: string | null;
    fingerprint: string | null;
  };
  reports: {
    id: string;
    reporterId: string;
    topicId: string;
    messageId: string | null;
    reason: ReportReason;
    note: string | null;
    reportedText: ColumnType<TopicText>;
    status: Generated<ReportStatus>;
    createdAt: Date;
  };
  reviewLog: {
    id: string;
    reviewerId: string | null;
    topicId: string | null;
    topicName: string | null;
    ownerId: string | null;
    action: ReviewAction;
    note: string | null;
    createdAt: Date;
  };
}

export type TopicRow = Selectable<TopicTables['topics']>;
export type PostRow = Selectable<TopicTables['posts']>;

declare module '../../db/tables.ts' {
  interface Tables extends TopicTables {}
}
