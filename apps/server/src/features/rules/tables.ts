import type { Priority } from '@multipush/contract/message';

declare module '../../db/tables.ts' {
  interface Tables {
    /** As they are written. `RULES_OF_ACCOUNT` reads them. */
    rules: {
      id: string;
      userId: string;
      position: number;
      name: string;
      match: string;
      channels: string[] | null;
      priority: Priority | null;
      fallback: string[] | null;
      escalate: string | null;
      inboxOnly: boolean | null;
    };
  }
}
