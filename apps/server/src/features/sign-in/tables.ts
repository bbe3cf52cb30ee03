import type { LinkPurpose } from '@multipush/contract/links';
import type { PairingStatus } from '@multipush/contract/pairing';
import type { Generated } from 'kysely';

export interface SignInTables {
  signInLinks: {
    id: string;
    secretHash: string;
    purpose: LinkPurpose;
    userId: string | null;
    createdBy: string | null;
    teamId: string | null;
    createdAt: Date;
    expiresAt: Date;
  };
  pairings: {
    id: string;
    deviceId: string;
    codeDigest: string;
    status: Generated<PairingStatus>;
    secretHash: string | null;
    phoneName: string | null;
    checkNumber: number | null;
    phoneId: string | null;
    expiresAt: Date;
  };
  wrongGuesses: { key: string; failures: number; expiresAt: Date };
}

declare module '../../db/tables.ts' {
  interface Tables extends SignInTables {}
}
