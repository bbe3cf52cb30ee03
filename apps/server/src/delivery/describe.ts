import type { Reason } from '@multipush/contract/reasons';
import { reasonSentence } from '@multipush/contract/reasons/word';

/** A stored delivery as the API shows it: its error or note as a sentence, as a code, and whole. */
export const describeDelivery = <Row extends { error: Reason | null; note: Reason | null }>({
  error,
  note,
  ...rest
}: Row) => ({
  ...rest,
  error: error && reasonSentence(error),
  errorCode: error?.code ?? null,
  note: note && reasonSentence(note),
  noteCode: note?.code ?? null,
  reason: error ?? note,
});
