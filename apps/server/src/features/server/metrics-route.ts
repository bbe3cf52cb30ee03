import { collectDefaultMetrics, Gauge } from 'prom-client';
import { getMetrics } from '@multipush/contract/server';
import { longestWait } from '../../delivery/queue.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { bearerToken } from '../../http/body.ts';
import { currentTime } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { isSameSecret } from '../../vault.ts';

export function addMetrics(
  api: Api,
  { db, clock, settings, metrics }: Pick<Parts, 'db' | 'clock' | 'settings' | 'metrics'>,
  countConnections: () => number,
) {
  const { METRICS_TOKEN } = settings;
  const { registry } = metrics;

  const gauge = (name: string, help: string, measure: () => number | Promise<number>) =>
    new Gauge({
      registers: [registry],
      name,
      help,
      async collect() {
        this.set(await measure());
      },
    });

  gauge('multipush_live_connections', 'Live connections to this process.', countConnections);
  // The rest are wanted most when the database is away.
  gauge(
    'multipush_oldest_waiting_delivery_seconds',
    'How long the oldest delivery that is due has waited for a worker.',
    () => longestWait(db, currentTime(clock)).catch(() => NaN),
  );
  if (METRICS_TOKEN) collectDefaultMetrics({ register: registry });

  api.raw(getMetrics, async ({ request, reply }) => {
    if (!METRICS_TOKEN || !isSameSecret(bearerToken(request) ?? '', METRICS_TOKEN)) throw new ApiError('not_found');
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
