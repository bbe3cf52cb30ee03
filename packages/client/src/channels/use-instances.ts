import { deleteInstance, type Instance, listInstances } from '@multipush/contract/instances';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';

/** Those of one channel type, or all of them. */
export function useInstances(type?: string) {
  const select = ({ items }: { items: Instance[] }) => items.filter((instance) => !type || instance.type === type);
  return useRouteQuery('channels', listInstances, {}, { select });
}

export const useDeleteInstance = () => useRouteMutation(deleteInstance, { refreshes: ['channels'] });
