import { getMetrics } from '@multipush/contract/server';
import { longestWait } from '../../delivery/queue.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { bearerToken } from '../../http/body.ts';
import { currentTime } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { isSameSecret } from '../../vault.ts';

type Needs = Pick<Parts, 'db' | 'clock' | 'settings' | 'metrics'>;

async function createRegistry({ db, clock, metrics }: Needs, countConnections: () => number) {
  const { collectDefaultMetrics, Counter, Gauge, Registry } = await import('prom-client');
  const registry = new Registry();

  new Counter({
    registers: [registry],
    name: 'multipush_sends_accepted_total',
    help: 'Sends that this process has accepted.',
    collect() {
      this.reset();
      this.inc(metrics.sends);
    },
  });
  new Counter({
    registers: [registry],
    name: 'multipush_delivery_attempts_total',
    help: 'Attempts that this process has made, by the status in which each left its delivery.',
    labelNames: ['channel', 'status'],
    collect() {
      this.reset();
      for (const [channel, byStatus] of Object.entries(metrics.attempts))
        for (const [status, count] of Object.entries(byStatus)) this.inc({ channel, status }, count);
    },
  });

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
  collectDefaultMetrics({ register: registry });
  return registry;
}

export function addMetrics(api: Api, needs: Needs, countConnections: () => number) {
  const { METRICS_TOKEN } = needs.settings;
  const creating = METRICS_TOKEN && createRegistry(needs, countConnections);

  api.raw(getMetrics, async ({ request, reply }) => {
    if (!creating || !isSameSecret(bearerToken(request) ?? '', METRICS_TOKEN)) throw new ApiError('not_found');
    const registry = await creating;
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
