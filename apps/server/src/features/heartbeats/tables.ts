import type { Generated, Selectable } from 'kysely';
import type { Heartbeat, Schedule } from '@multipush/contract/heartbeats';
import type { Priority } from '@multipush/contract/message';

export type HeartbeatRow = Selectable<HeartbeatTables['heartbeats']>;

export interface HeartbeatTables {
  heartbeats: {
    id: string;
    userId: string;
    name: string;
    keyHash: string;
    sealedKey: string;
    schedule: Schedule;
    graceSeconds: number;
    channels: Generated<string[]>;
    priority: Generated<Priority>;
    state: Generated<Heartbeat['state']>;
    lastPingAt: Date | null;
    expectedAt: Date | null;
    checkAt: Date | null;
  };
  outages: { beganAt: Date; endedAt: Date; expiresAt: Date };
}

declare module '../../db/tables.ts' {
  interface Tables extends HeartbeatTables {}
}
