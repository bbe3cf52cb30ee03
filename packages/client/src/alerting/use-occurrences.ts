import { listOccurrences } from '@multipush/contract/inbox';
import { usePages } from '../topics/use-pages.ts';

/** The sends that share a message's inbox row, newest first. */
export const useOccurrences = (id: string) => usePages('inbox', listOccurrences, { params: { id } });
