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
  };
}
