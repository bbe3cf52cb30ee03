import type { Scope } from '@multipush/contract/route';

declare module '../../db/tables.ts' {
  interface Tables {
    apiKeys: {
      id: string;
      userId: string;
      name: string;
      scopes: Scope[];
      isPhone: boolean;
      keyHash: string;
      last4: string;
      createdAt: Date;
      lastUsedAt: Date | null;
    };
  }
}
