import { useState } from 'react';
import { useLocation, useNavigate } from 'react-router';
import type { z } from 'zod';

type Fields = Partial<Record<string, string>>;

function queryOf(filter: Fields, defaults: Fields) {
  const params = new URLSearchParams();
  for (const [name, value] of Object.entries(filter)) if (value && value !== defaults[name]) params.set(name, value);
  return params.size > 0 ? `?${params.toString()}` : '';
}

/** Keeps a list's filter in the address, so that Reload and Back do too. Its copy here lets typing show at once. */
export function useAddressFilter<Filter extends Fields>(schema: z.ZodType<Filter>) {
  const defaults = schema.parse({});
  const filterOf = (query: string) => schema.safeParse(Object.fromEntries(new URLSearchParams(query))).data ?? defaults;
  const { search: query } = useLocation();
  const navigate = useNavigate();
  const [held, hold] = useState(() => ({ query, filter: filterOf(query) }));
  if (query !== held.query)
    hold({ query, filter: query === queryOf(held.filter, defaults) ? held.filter : filterOf(query) });

  function change(filter: Filter) {
    hold({ query, filter });
    void navigate({ search: queryOf(filter, defaults) }, { replace: true, flushSync: true });
  }

  return [held.filter, change] as const;
}
