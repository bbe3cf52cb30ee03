import type { GeneratedAlways } from 'kysely';
import type { Draft } from '../../send/draft.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    scheduledSends: {
      id: string;
      position: GeneratedAlways<number>;
      userId: string;
      tokenId: string;
      sendAt: Date;
      createdAt: Date;
      key: string | null;
      title: string;
      targets: GeneratedAlways<Pick<Draft, 'channels' | 'fallback' | 'escalate' | 'answerTo'>>;
      sealedActions: string | null;
      draft: GeneratedAlways<Draft>;
    };
  }
}
