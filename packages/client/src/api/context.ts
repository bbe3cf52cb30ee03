import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, createElement, type ReactNode, use } from 'react';
import { hasCode } from './api-error.ts';
import type { Api } from './api.ts';

export const ApiContext = createContext<Api | undefined>(undefined);

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // After a timeout the reader has waited long enough to be told.
      queries: {
        staleTime: 5_000,
        retry: (failures, error) => failures < 1 && hasCode(error, 'network', 'unavailable'),
      },
      // Offline, a save fails in sight instead of waiting in memory.
      mutations: { networkMode: 'always' },
    },
  });

export const ApiProvider = ({
  api,
  queryClient,
  children,
}: {
  api: Api;
  queryClient: QueryClient;
  children: ReactNode;
}) => createElement(ApiContext, { value: api }, createElement(QueryClientProvider, { client: queryClient }, children));

export function useApi() {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi needs an ApiProvider above it');
  return api;
}
