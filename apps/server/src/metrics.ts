import { Counter, Registry } from 'prom-client';

export function createMetrics() {
  const registry = new Registry();
  return {
    registry,
    sends: new Counter({
      registers: [registry],
      name: 'multipush_sends_accepted_total',
      help: 'Sends that this process has accepted.',
    }),
    attempts: new Counter({
      registers: [registry],
      name: 'multipush_delivery_attempts_total',
      help: 'Attempts that this process has made, by the status in which each left its delivery.',
      labelNames: ['channel', 'status'],
    }),
  };
}
