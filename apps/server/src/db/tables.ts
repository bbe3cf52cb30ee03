import type { SignInMethod, User } from '@multipush/contract/account';
import type { Action, Question } from '@multipush/contract/actions';
import type { QuietHours } from '@multipush/contract/alerting';
import type { AlertEvent } from '@multipush/contract/alerts';
import type { Delivery, DeliveryStatus } from '@multipush/contract/deliveries';
import type { Platform, PushObstacle, PushProvider } from '@multipush/contract/devices';
import type { AlertState, ContentType, Escalation, Priority, RuleName } from '@multipush/contract/message';
import type { Reason } from '@multipush/contract/reasons';
import type { SendReply } from '@multipush/contract/send';
import type { Language } from '@multipush/contract/text';
import type { ColumnType, Generated } from 'kysely';

/** Read as a value, written as its JSON text. */
type Json<Value> = ColumnType<Value, string | Extract<Value, null>, string | Extract<Value, null>>;

export type DeliveryCause = Delivery['cause'] | 'broadcast';
export type DeliveryWait = 'slot' | 'result' | 'report' | 'retry' | 'pace' | 'earlier' | 'summary';

/** The migrations explain the columns. A feature adds its own tables in its tables.ts. */
export interface Tables {
  users: {
    id: string;
    status: Generated<User['status']>;
    purgeAt: Date | null;
    disabledAt: Date | null;
    isReviewer: Generated<boolean>;
    isOperator: Generated<boolean>;
    isTeam: Generated<boolean>;
    passwordHash: string | null;
    language: Language;
    timeZone: string;
    quietHours: Json<QuietHours | null>;
    lastQuietHours: Json<QuietHours | null>;
    consentAt: Date;
    createdAt: Date;
  };
  signInMethods: {
    kind: SignInMethod;
    subject: string;
    userId: string;
    sealedSecret: string | null;
    isConfirmed: Generated<boolean>;
  };
  devices: {
    id: string;
    userId: string;
    name: string;
    platform: Platform;
    generation: Generated<number>;
    seenGeneration: Generated<number>;
    refreshedAt: Date;
    provenAt: Date | null;
    pushProvider: PushProvider | null;
    pushHash: string | null;
    sealedPush: string | null;
    pushRegisteredAt: Date | null;
    pushObstacle: PushObstacle | null;
    shownTestId: string | null;
    enabled: Generated<boolean>;
    lastSeenAt: Date;
  };
  codes: { address: string; purpose: string; digest: string | null; sentAt: Date; expiresAt: Date };
  allowances: { key: string; used: number; expiresAt: Date };
  mutes: { userId: string; sourceId: string; until: Date | null };
  tagMutes: { userId: string; tag: string; until: Date | null };
  failingTargets: { targetId: string; userId: string };
  keyCheck: { sealedText: string };
  inboxes: {
    userId: string;
    seq: Generated<number>;
    oldestCursor: Generated<number>;
    unread: Generated<number>;
    sendVersion: Generated<number>;
    sendRates: Generated<string>;
  };
  sendTokens: {
    id: string;
    userId: string;
    topicId: string | null;
    name: string;
    tokenHash: string;
    sealedToken: string;
    last4: string;
    defaultChannels: string[];
    defaultPriority: Generated<Priority>;
    defaultFallback: Generated<string[]>;
    defaultEscalate: Json<Escalation | null>;
    defaultMustAcknowledge: Generated<boolean>;
    lastUsedAt: Date | null;
    createdAt: Date;
  };
  channelInstances: {
    id: string;
    userId: string;
    type: string;
    code: string;
    name: string;
    sealedSettings: string;
    isDefault: boolean;
    problem: Reason | null;
    createdAt: Date;
  };
  channelBindings: {
    id: string;
    userId: string;
    type: string;
    target: string;
    problem: Reason | null;
    createdAt: Date;
  };
  messages: {
    id: string;
    userId: string;
    tokenId: string | null;
    topicId: string | null;
    createdAt: Date;
    deletedAt: Date | null;
    source: string | null;
    title: string;
    contentType: ContentType;
    priority: Priority;
    requestedChannels: string[];
    url: string | null;
    params: Json<Record<string, string> | null>;
    content: string;
    isNotice: Generated<boolean>;
    key: string | null;
    count: Generated<number>;
    alertId: string | null;
    changedCount: number | null;
    resolved: Generated<boolean>;
    fallback: string[] | null;
    rule: (RuleName & { sentPriority: Priority }) | null;
    fellBackAt: Date | null;
    actions: Json<Action[] | null>;
    sealedRequests: string | null;
    question: Json<Question | null>;
    answerTo: string[] | null;
    tags: string[] | null;
    fileCount: Generated<number>;
  };
  alerts: {
    id: string;
    userId: string;
    sourceId: string;
    messageId: string;
    state: AlertState;
    firedAt: Date;
    openUntil: Date | null;
  };
  alertEvents: Omit<AlertEvent, 'createdAt' | 'name' | 'toName'> & {
    toUserId: string | null;
    id: Generated<number>;
    alertId: string;
    messageId: string;
    createdAt: Date;
  };
  inboxEntries: {
    messageId: string;
    userId: string;
    seq: number;
    changedSeq: number | null;
    readAt: Date | null;
    fromTopic: Generated<boolean>;
    isStarred: Generated<boolean>;
    isSpared: Generated<boolean>;
    teamId: string | null;
    state: Generated<'listed' | 'folded' | 'deleted'>;
  };
  deliveries: {
    id: string;
    messageId: string;
    userId: string;
    recipientId: string | null;
    targetId: string | null;
    createdAt: Date;
    updatedAt: Date;
    dueAt: Date | null;
    waitsFor: DeliveryWait | null;
    loudness: Generated<number>;
    alertId: string | null;
    attempts: Generated<number>;
    claim: Generated<number>;
    cause: Generated<DeliveryCause>;
    channel: string;
    instanceCode: string | null;
    status: DeliveryStatus;
    error: Reason | null;
    note: Reason | null;
    providerMessageId: string | null;
    pushedDevices: string[] | null;
    followsDefault: Generated<boolean>;
    isNotice: Generated<boolean>;
  };
  deliveryAttempts: { deliveryId: string; claim: number; startedAt: Date; durationMs: number; error: Reason | null };
  idempotencyKeys: { tokenId: string; key: string; fingerprint: string; reply: Json<SendReply>; expiresAt: Date };
  paces: { key: string; heldUntil: Date | null; expiresAt: Date };
  sendCounts: {
    userId: string;
    quarter: Date;
    settledLater: Generated<boolean>;
    sent: number;
    delivered: number;
    failed: number;
    silenced: Generated<number>;
    superseded: Generated<number>;
  };
}
