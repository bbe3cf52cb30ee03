import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Heartbeat, HeartbeatCall, Schedule } from '@multipush/contract/heartbeats';
import type { Escalation, Priority } from '@multipush/contract/message';

export type HeartbeatRow = Selectable<HeartbeatTables['heartbeats']>;

interface Run {
  id: string | null;
  startedAt: number;
  /** It can still raise an alert. Any other is kept only so that its end can be timed. */
  isWatched: boolean;
}

/** What a job tells us in one request. */
export type Call = Pick<HeartbeatCall, 'kind' | 'exitStatus' | 'runId' | 'durationMs'> & { output: string };

interface HeartbeatTables {
  heartbeats: {
    id: string;
    userId: string;
    name: string;
    slug: string | null;
    movedFrom: string | null;
    keyHash: string;
    sealedKey: string;
    schedule: Schedule;
    graceSeconds: number;
    channels: Generated<string[]>;
    priority: Generated<Priority>;
    fallback: Generated<string[]>;
    escalate: ColumnType<Escalation | null, string | null, string | null>;
    mustAcknowledge: Generated<boolean>;
    state: Generated<Heartbeat['state']>;
    isAlerted: Generated<boolean>;
    runs: Generated<Run[]>;
    callCount: Generated<number>;
    lastPingAt: Date | null;
    expectedAt: Date | null;
    dueAt: Date | null;
  };
  heartbeatCalls: Call & { heartbeatId: string; slot: number; number: number; createdAt: Date };
  pingKeys: { userId: string; keyHash: string; sealedKey: string };
  outages: { beganAt: Date; endedAt: Date; expiresAt: Date };
}

declare module '../../db/tables.ts' {
  interface Tables extends HeartbeatTables {}
}
