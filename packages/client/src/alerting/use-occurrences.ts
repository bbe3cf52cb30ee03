import { type InboxItem, type KeptMessage, listOccurrences } from '@multipush/contract/inbox';
import { usePages } from '../topics/use-pages.ts';

export const useOccurrencePages = (id: string) => usePages('inbox', listOccurrences, { params: { id } });

/** The sends that share a message's inbox row, newest first. Until the server answers, those kept with it stand in. */
export function useOccurrences(message: KeptMessage) {
  const query = useOccurrencePages(message.id);
  const data: InboxItem[] | undefined = query.data ?? (message.earlier && [message, ...message.earlier]);
  return { ...query, data };
}
