import type { LiveSubject } from '@multipush/contract/live';
import type { ReplyOf, Route } from '@multipush/contract/route';
import {
  useMutation,
  type UseMutationOptions,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { ApiError } from './api-error.ts';
import { takesTeam, type Request, type RequestAnd } from './api.ts';
import { useApi } from './context.ts';
import type { CallOptions } from './transport.ts';

/** Starts every query key, so that a live event about the subject refreshes the query. */
export type Subject = LiveSubject | 'inbox' | 'older-messages' | 'server';

export const queryKeyOf = (subject: Subject, route: Route, request: object = {}, teamId?: string) => [
  subject,
  route.path,
  request,
  ...(teamId && takesTeam(route) ? [teamId] : []),
];

type QueryOptions<R extends Route, Data> = Omit<UseQueryOptions<ReplyOf<R>, Error, Data>, 'queryKey' | 'queryFn'>;

export function useRouteQuery<R extends Route, Data = ReplyOf<R>>(
  subject: Subject,
  route: R,
  request: Request<R>,
  options?: QueryOptions<R, Data>,
) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeyOf(subject, route, request, api.teamId),
    queryFn: ({ signal }) => api.call(route, ...([request, { signal }] as RequestAnd<R, CallOptions>)),
    ...options,
  });
}

export type Variables<R extends Route> = object extends Request<R> ? Request<R> | void : Request<R>;

interface MutationOptions<R extends Route>
  extends Omit<UseMutationOptions<ReplyOf<R>, Error, Variables<R>>, 'mutationFn'>, Pick<CallOptions, 'timeoutMs'> {
  /** Their queries are refreshed before the mutation counts as done, so no list lags behind a save. */
  refreshes?: Subject[];
}

const showsStaleScreen = (error: unknown) =>
  error instanceof ApiError && (error.status === 404 || error.status === 409);

export function useRouteMutation<R extends Route>(
  route: R,
  { refreshes = [], timeoutMs, ...options }: MutationOptions<R> = {},
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const refresh = () => Promise.all(refreshes.map((subject) => queryClient.invalidateQueries({ queryKey: [subject] })));
  return useMutation({
    async mutationFn(request: Variables<R>): Promise<ReplyOf<R>> {
      try {
        const reply = await api.call(route, ...([request, { timeoutMs }] as RequestAnd<R, CallOptions>));
        await refresh();
        return reply;
      } catch (error) {
        if (showsStaleScreen(error)) void refresh();
        throw error;
      }
    },
    ...options,
  });
}
