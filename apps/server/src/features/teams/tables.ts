import type { ColumnType, Generated } from 'kysely';
import type { Step } from '@multipush/contract/message';
import type { Rota } from '../../delivery/rota.ts';
import type { Handles, Member } from '../../delivery/teams.ts';

export interface TeamTables {
  teams: {
    id: string;
    name: string;
    inviteHash: string;
    sealedInvite: string;
    ladder: ColumnType<Step[], string, string>;
    rota: Rota | null;
    onCallId: string | null;
    dueAt: Date | null;
  };
  teamMembers: Member & {
    teamId: string;
    feedHash: string;
    sealedFeed: string;
    joinedAt: Date;
    handles: Generated<Handles>;
  };
  overrides: { id: string; teamId: string; userId: string; startsAt: Date; endsAt: Date };
  teamDepartures: { teamId: string; userId: string; clearedTo: number | null };
}

declare module '../../db/tables.ts' {
  interface Tables extends TeamTables {}
}
