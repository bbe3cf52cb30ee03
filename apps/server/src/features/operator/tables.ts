import type { Act, ProviderId } from '@multipush/contract/operator';

declare module '../../db/tables.ts' {
  interface Tables {
    operatorActs: {
      id: string;
      action: Act['action'];
      isFromShell: boolean;
      operatorId: string | null;
      accountId: string | null;
      provider: ProviderId | null;
      createdAt: Date;
      expiresAt: Date;
    };
    healthSamples: { hour: Date; queued: number; databaseBytes: number; expiresAt: Date };
  }
}
