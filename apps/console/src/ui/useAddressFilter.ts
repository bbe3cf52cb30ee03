import { useState } from 'react';
import { useLocation, useNavigate } from 'react-router';
import type { z } from 'zod';

type Fields = Partial<Record<string, string>>;

function queryOf(filter: Fields) {
  const params = new URLSearchParams();
  for (const [name, value] of Object.entries(filter)) if (value) params.set(name, value);
  return params.size > 0 ? `?${params.toString()}` : '';
}

/** Keeps a list's filter in the address, so that Reload and Back do too. Its copy here lets typing show at once. */
export function useAddressFilter<Filter extends Fields>(schema: z.ZodType<Filter>) {
  const filterOf = (query: string) =>
    schema.safeParse(Object.fromEntries(new URLSearchParams(query))).data ?? schema.parse({});
  const { search: query } = useLocation();
  const navigate = useNavigate();
  const [held, hold] = useState(() => ({ query, filter: filterOf(query) }));
  if (query !== held.query) hold({ query, filter: query === queryOf(held.filter) ? held.filter : filterOf(query) });

  function change(changes: Partial<Filter>) {
    const filter = { ...held.filter, ...changes };
    hold({ query, filter });
    void navigate({ search: queryOf(filter) }, { replace: true, flushSync: true });
  }

  return [held.filter, change] as const;
}
