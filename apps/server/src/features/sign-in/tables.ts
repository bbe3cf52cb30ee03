import type { LinkPurpose } from '@multipush/contract/links';

export interface SignInTables {
  signInLinks: {
    id: string;
    secretHash: string;
    purpose: LinkPurpose;
    userId: string | null;
    createdBy: string | null;
    createdAt: Date;
    expiresAt: Date;
  };
}

declare module '../../db/tables.ts' {
  interface Tables extends SignInTables {}
}
