import { z } from 'zod';
import { Post, PostSummary } from './posts.ts';
import { routesTagged } from './route.ts';
import { ById, Id, listOf, pageOf, PageQuery, paragraph, Timestamp } from './text.ts';
import { Topic, topicLimits, TopicSearch, TopicStatus, TopicText } from './topics.ts';

const route = routesTagged('Review');

const Note = paragraph(topicLimits.note);

export const ReportReason = z.enum(['spam', 'illegal', 'abuse', 'other']);
export type ReportReason = z.infer<typeof ReportReason>;

export const ReportStatus = z.enum(['open', 'resolved']);
export type ReportStatus = z.infer<typeof ReportStatus>;

export const NewReport = z.object({
  topicId: Id,
  messageId: Id.optional().describe('One of its posts. Without one, the report is of the topic itself.'),
  reason: ReportReason,
  note: Note.optional(),
});
export type NewReport = z.infer<typeof NewReport>;

const Report = z.object({
  id: Id,
  reporterId: Id,
  topicId: Id,
  messageId: Id.nullable(),
  reason: ReportReason,
  note: z.string().nullable(),
  status: ReportStatus,
  createdAt: Timestamp,
});

export const createReport = route({
  method: 'POST',
  path: '/api/reports',
  access: 'user',
  summary: 'Report a topic or one of its posts',
  description: 'A person has one open report of each.',
  body: NewReport,
  reply: Report,
  errors: ['topic_not_found', 'post_not_found', 'already_reported', 'too_many_reports'],
});

export const ReviewTopic = Topic.omit({ isOwner: true, isSubscribed: true, isReported: true, inviteCode: true })
  .extend({
    owner: z.string().describe('Their email address, phone number or id.'),
    isDeleted: z.boolean().describe('A deleted topic shows only in its reports.'),
    edit: Topic.shape.edit.describe('New text that would replace the approved text.'),
    reason: Topic.shape.reason.describe('Why the topic is suspended, or it or its edit was rejected.'),
    awaitsReview: z.boolean().describe('Whether it can be approved or rejected now.'),
    revision: z.int().describe('Moves with every change by the owner. Pass it back with a decision.'),
    submittedAt: Timestamp,
    openReports: z.int(),
  })
  .meta({ id: 'ReviewTopic' });
export type ReviewTopic = z.infer<typeof ReviewTopic>;

/** Whether the topic, or its edit, stands rejected. */
export const isRejected = ({ status, edit }: Pick<Topic, 'status' | 'edit'>) =>
  status === 'rejected' || (status === 'approved' && edit?.status === 'rejected');

export const ReviewReport = Report.extend({
  topic: ReviewTopic,
  reportedText: TopicText.describe('What the topic said of itself when it was reported.'),
  post: PostSummary.nullable(),
}).meta({ id: 'ReviewReport' });
export type ReviewReport = z.infer<typeof ReviewReport>;

export const ReviewAction = z.enum(['approve', 'reject', 'reopen', 'suspend', 'restore', 'resolve']);
export type ReviewAction = z.infer<typeof ReviewAction>;

export const ReviewLogEntry = z.object({
  id: Id,
  action: ReviewAction,
  reviewer: z.string().nullable().describe('Their email address, phone number or id; null once the account is gone.'),
  topicId: Id.nullable().describe('Null once the topic is gone.'),
  topicName: z.string().nullable().describe("Null once its owner's account is gone."),
  note: z.string().nullable().describe('The reason or note that the reviewer gave.'),
  createdAt: Timestamp,
});
export type ReviewLogEntry = z.infer<typeof ReviewLogEntry>;

const reading = { method: 'GET', access: 'reviewer' } as const;

export const getReviewQueue = route({
  ...reading,
  path: '/api/review/queue',
  summary: 'List the topics and edits that await review, oldest first',
  query: PageQuery.pick({ limit: true }),
  reply: listOf(ReviewTopic).extend({ pendingCount: z.int(), openReportCount: z.int() }),
});

export const listReviewTopics = route({
  ...reading,
  path: '/api/review/topics',
  summary: 'List topics by status, newest first',
  description: 'A private topic is listed only if it has been reported, suspended or in Discover.',
  query: PageQuery.extend({ status: TopicStatus.optional(), search: TopicSearch }),
  reply: pageOf(ReviewTopic),
});

export const listReviewPosts = route({
  ...reading,
  path: '/api/review/topics/:id/posts',
  summary: "List a topic's public and reported posts, newest first",
  params: ById,
  query: PageQuery,
  reply: pageOf(PostSummary),
});

export const getReviewPost = route({
  ...reading,
  path: '/api/review/posts/:id',
  summary: 'Get a whole post that is public or reported',
  params: ById,
  reply: Post,
  errors: ['post_not_found'],
});

export const ReasonForm = z.object({ reason: Note.min(1, 'must not be empty').describe('Shown to the owner.') });
const Seen = z.object({ revision: z.int().describe('Of the topic as the reviewer saw it.') });

const decision = {
  method: 'POST',
  access: 'reviewer',
  params: ById,
  reply: ReviewTopic,
  errors: ['topic_not_found', 'topic_changed'],
} as const;

export const approveTopic = route({
  ...decision,
  path: '/api/review/topics/:id/approve',
  summary: 'Approve a topic or its edit',
  body: Seen,
});

export const rejectTopic = route({
  ...decision,
  path: '/api/review/topics/:id/reject',
  summary: 'Reject a topic or its edit',
  body: Seen.extend(ReasonForm.shape),
});

export const reopenTopic = route({
  ...decision,
  path: '/api/review/topics/:id/reopen',
  summary: 'Undo a rejection, so that the topic or its edit awaits review again',
  body: Seen,
});

export const suspendTopic = route({
  ...decision,
  path: '/api/review/topics/:id/suspend',
  summary: 'Suspend a topic',
  description: 'It leaves Discover, and its posts that are scheduled or under way stop for good.',
  body: ReasonForm,
});

export const restoreTopic = route({
  ...decision,
  path: '/api/review/topics/:id/restore',
  summary: 'Return a suspended topic to the status that it had',
});

export const listReports = route({
  ...reading,
  path: '/api/review/reports',
  summary: 'List reports with what they are about, newest first',
  query: PageQuery.extend({ status: ReportStatus.default('open') }),
  reply: pageOf(ReviewReport),
});

export const resolveReport = route({
  method: 'POST',
  path: '/api/review/reports/:id/resolve',
  access: 'reviewer',
  summary: 'Resolve a report',
  params: ById,
  body: z.object({ note: Note.optional().describe('For the review log.') }),
  errors: ['report_not_found'],
});

export const listReviewLog = route({
  ...reading,
  path: '/api/review/log',
  summary: 'List what reviewers have done, newest first',
  query: PageQuery,
  reply: pageOf(ReviewLogEntry),
});
