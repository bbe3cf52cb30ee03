import { z } from 'zod';
import type { Route } from '../route.ts';

type Shared = Omit<Route, 'method' | 'path' | 'params' | 'access' | 'tag'>;

function paramsOf(path: string) {
  const names = path.match(/(?<=:)\w+/g);
  return names ? z.object(Object.fromEntries(names.map((name) => [name, z.string()]))) : undefined;
}

/** The same operation for every method and path that a service takes it at. A GET has the body's fields in its query. */
export function dialectRoutes(methods: Route['method'][], paths: string[], { body, ...shared }: Shared): Route[] {
  return paths.flatMap((path) =>
    methods.map((method) => ({
      ...shared,
      ...(method === 'GET' && body instanceof z.ZodObject ? { query: body } : { body }),
      method,
      path,
      params: paramsOf(path),
      access: 'sender',
      tag: 'Other tools',
    })),
  );
}

export const FORMS = ['application/x-www-form-urlencoded', 'multipart/form-data'];
