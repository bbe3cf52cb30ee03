import { useApi } from '@multipush/client/api/context';
import { useServerInfo } from '@multipush/client/server/use-server-info';
import { tagsOf } from '@multipush/contract/scrub';
import { useEffect } from 'react';
import type { Monitor } from '../../platform/account.ts';
import { type Platform, usePlatform } from '../../platform/platform.ts';

// Outside React, as it must outlive the tree that a crash takes down.
let current: { dsn: string | null; monitor?: Promise<Monitor | undefined> } = { dsn: null };

function reportTo(dsn: string | null, startMonitor: Platform['startMonitor']) {
  if (dsn === current.dsn) return;
  const replace = async (previous = current.monitor) => {
    await (await previous)?.close();
    return dsn ? startMonitor(dsn) : undefined;
  };
  // The app works as well without its reports.
  current = { dsn, monitor: replace().catch(() => undefined) };
}

/** Reports crashes and the server's errors to the Sentry that the server names, if any. Called only after consent. */
export function useMonitoring() {
  const api = useApi();
  const { startMonitor } = usePlatform();
  const dsn = useServerInfo().data?.sentryDsn;

  useEffect(() => {
    if (dsn === undefined) return;
    reportTo(dsn, startMonitor);
    return api.onFailure((error, { method, path }) => {
      // A refusal or a lost connection is nobody's bug. The path is the route's pattern, with no id in it.
      if ((error.status ?? 0) < 500) return;
      const tags = tagsOf(error, `calling ${method} ${path}`);
      void current.monitor?.then((monitor) => monitor?.captureException(error, { tags }));
    });
  }, [api, dsn, startMonitor]);
}
