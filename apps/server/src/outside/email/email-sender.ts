import type { Readable } from 'node:stream';
import type { Outcome } from '../outcome.ts';

/** A header on all our mail, by which the mail port knows one that has come back. */
export const OUR_MARK = { name: 'X-Loop', value: 'Multipush' };

export interface Email {
  /** Codes never queue behind notices. */
  kind: 'code' | 'notice';
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** The HTML shows a picture by its `cid`. */
  attachments?: { filename: string; contentType: string; content: Readable; cid?: string }[];
  /** The same on every attempt, so that a mail client can drop a repeat. */
  id: string;
}

export interface EmailSender {
  send(email: Email, signal: AbortSignal): Promise<Outcome>;
  close?(): void;
}
