import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { sweepExpired } from '../housekeeping/housekeeping.ts';
import { scheduleCallRetention } from './calls.ts';
import { createChecks } from './checks.ts';
import { addPings } from './ping.ts';
import { addHeartbeatRoutes } from './routes.ts';
import { createUptime } from './uptime.ts';
import { createWatchdog } from './watchdog.ts';

/** Gives the part that must be started and stopped with the service. */
export function addHeartbeats(api: Api, parts: Parts) {
  const { WATCHDOG_URL } = parts.settings;
  const uptime = createUptime(parts);
  const polls = [createChecks(parts, uptime), ...(WATCHDOG_URL ? [createWatchdog(WATCHDOG_URL, parts)] : [])];
  addHeartbeatRoutes(api, parts);
  addPings(api, parts, uptime);
  sweepExpired(parts, 'outages', ['outages']);
  scheduleCallRetention(parts);

  return {
    async start() {
      await uptime.start();
      for (const poll of polls) poll.start();
    },
    stop() {
      for (const part of [uptime, ...polls]) part.stop();
    },
  };
}
