import { ErrorReply } from '@multipush/contract/errors';
import type { ReplyOf, Route } from '@multipush/contract/route';
import axios, { isAxiosError, isCancel } from 'axios';
import { ApiError } from './api-error.ts';

const TIMEOUT_MS = 10_000;

export interface CallOptions {
  signal?: AbortSignal;
  /** For a route that waits on a provider. */
  timeoutMs?: number;
  /** Sent in place of the sign-in, such as a send token. */
  bearer?: string;
  /** Sent in place of the JSON body. */
  form?: FormData;
}

export interface RequestParts {
  params?: Record<string, string | number>;
  query?: object;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

/** One HTTP exchange. It fails with an `ApiError`, unless it was cancelled. */
export async function exchange<R extends Route>(
  serverUrl: string,
  route: R,
  { params = {}, query, headers, body }: RequestParts,
  { signal, timeoutMs = TIMEOUT_MS, bearer, form }: CallOptions = {},
) {
  try {
    const reply = await axios.request<ReplyOf<R>>({
      baseURL: serverUrl,
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
      params: query,
      data: form ?? (route.body && (body ?? {})),
      // Outside a browser, axios would label a POST without a body as a form.
      headers: {
        ...headers,
        'Content-Type': form ? 'multipart/form-data' : route.body ? 'application/json' : false,
        Authorization: bearer && `Bearer ${bearer}`,
      },
      responseType: route.replyType ? 'text' : undefined,
      timeout: timeoutMs,
      transitional: { clarifyTimeoutError: true },
      signal,
    });
    // A captive portal answers every request with its own page.
    if (route.reply && !route.replyType && typeof reply.data === 'string') {
      throw new ApiError({ code: 'network', message: 'something other than the server answered' });
    }
    return reply.data;
  } catch (error) {
    throw asApiError(error);
  }
}

const isErrorReply = (data: unknown): data is ErrorReply => ErrorReply.safeParse(data).success;

// The axios error is left behind, because it carries the request's token and body.
function asApiError(error: unknown) {
  if (!isAxiosError(error)) return error;
  const { response, code } = error;
  if (isCancel(error)) return new DOMException('the request was cancelled', 'AbortError');
  if (!response) return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network', message: 'no answer' });
  if (isErrorReply(response.data)) return new ApiError(response.data, response.status);
  return new ApiError({ code: 'unavailable', message: `HTTP ${response.status}` }, response.status);
}
