import type { Generated } from 'kysely';
import type { Attachment } from '@multipush/contract/attachments';

interface FileTables {
  files: {
    id: string;
    userId: string;
    messageId: string | null;
    position: number | null;
    name: string;
    type: string;
    size: number | null;
    url: string | null;
    state: Generated<Attachment['state'] | 'arriving' | 'copy'>;
    isHeld: Generated<boolean>;
    eraseAt: Date | null;
  };
  fileUsage: { userId: string; used: Generated<number> };
}

declare module '../db/tables.ts' {
  interface Tables extends FileTables {}
}
