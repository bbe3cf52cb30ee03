import type { Generated } from 'kysely';
import type { Stage } from './stages.ts';

interface BindingTables {
  bindingRequests: {
    id: string;
    userId: string;
    type: string;
    stage: Stage;
    codeDigest: string | null;
    sealedDetails: string;
    expiresAt: Date;
  };
  providerTokens: { key: string; sealedToken: string; expiresAt: Date };
  seenCallbacks: { key: string; contentHash: string | null; expiresAt: Date };
  clawbotSessions: {
    bindingId: string;
    sealedBot: string;
    sealedCursor: string | null;
    sealedContext: string | null;
    wroteAt: Date | null;
    turn: Generated<number>;
    sent: Generated<number>;
    refused: Generated<boolean>;
  };
  pollers: { id: string; expiresAt: Date };
  polls: { id: string; userId: string; requestId: string | null; bindingId: string | null; pollerId: string | null };
}

declare module '../../db/tables.ts' {
  interface Tables extends BindingTables {}
}
