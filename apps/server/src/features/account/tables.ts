import type { Generated } from 'kysely';

interface AccountTables {
  webLoginSessions: {
    id: string;
    secretHash: string;
    clientInfo: string;
    status: Generated<'waiting' | 'scanned' | 'confirmed' | 'collected'>;
    deviceId: string | null;
    expiresAt: Date;
  };
  appleRevocations: { id: string; sealedToken: string; expiresAt: Date };
}

declare module '../../db/tables.ts' {
  interface Tables extends AccountTables {}
}
