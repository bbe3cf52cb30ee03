import type { ReplyOf, RequestOf, Route } from '@multipush/contract/route';

export interface Answer {
  status: number;
  headers: Headers;
  body: any;
}

type Input = Partial<Record<'params' | 'query' | 'headers' | 'body', any>>;

export type Client = ReturnType<typeof createClient>;

/** Calls a server over HTTP, as whoever `credentials` gives the headers of. */
export function createClient(
  url: string,
  credentials: () => Promise<Record<string, string>> | Record<string, string> = () => ({}),
) {
  async function fetchPath(
    path: string,
    init: Omit<RequestInit, 'headers'> & { headers?: Record<string, string> } = {},
  ): Promise<Answer> {
    const response = await fetch(url + path, { ...init, headers: { ...(await credentials()), ...init.headers } });
    const { status, headers } = response;
    return {
      status,
      headers,
      body: await (headers.get('content-type')?.match(/[/+]json/) ? response.json() : response.text()),
    };
  }

  /** Gives the answer, whatever its status. */
  function request({ method, path }: Route, { params, query = {}, headers, body }: Input = {}) {
    const search = new URLSearchParams(Object.entries<string>(query).filter(([, value]) => value !== undefined));
    const filled = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
    return fetchPath(search.size > 0 ? `${filled}?${search.toString()}` : filled, {
      method,
      headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
      ...(body && { body: JSON.stringify(body) }),
    });
  }

  /** Gives the reply, or throws if the route refused. */
  async function call<R extends Route>(route: R, input?: Partial<RequestOf<R>>): Promise<ReplyOf<R>> {
    const { status, body } = await request(route, input);
    if (status >= 400) throw new Error(`${route.method} ${route.path} answered ${status} ${JSON.stringify(body)}`);
    return body;
  }

  return { fetch: fetchPath, request, call };
}

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });
