import type { Reason } from '@multipush/contract/reasons';
import { reasonSentence } from '@multipush/contract/reasons/word';

/** A stored delivery as the API shows it: its error or note as a sentence, as a code, and whole. */
export const describeDelivery = <Row extends { error: Reason | null; note: Reason | null }>(row: Row) => ({
  ...(row as Omit<Row, 'error' | 'note'>),
  error: row.error && reasonSentence(row.error),
  errorCode: row.error?.code ?? null,
  note: row.note && reasonSentence(row.note),
  noteCode: row.note?.code ?? null,
  reason: row.error ?? row.note,
});
