import { InboxFilter } from '@multipush/contract/inbox';
import { useState } from 'react';
import { useLocation, useNavigate } from 'react-router';

function filterOf(query: string): InboxFilter {
  return { filter: 'all', ...InboxFilter.safeParse(Object.fromEntries(new URLSearchParams(query))).data };
}

function queryOf({ filter, ...others }: InboxFilter) {
  const params = new URLSearchParams(filter === 'all' ? {} : { filter });
  for (const [name, value] of Object.entries(others)) if (value) params.set(name, value);
  return params.size > 0 ? `?${params.toString()}` : '';
}

/** The filter lives in the address, so that Reload and Back keep it. Its copy here lets typing show at once. */
export function useFilter() {
  const { search: query } = useLocation();
  const navigate = useNavigate();
  const [held, hold] = useState(() => ({ query, filter: filterOf(query) }));
  if (query !== held.query) hold({ query, filter: query === queryOf(held.filter) ? held.filter : filterOf(query) });

  function change(filter: InboxFilter) {
    hold({ query, filter });
    void navigate({ search: queryOf(filter) }, { replace: true, flushSync: true });
  }

  return [held.filter, change] as const;
}
