import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '../outside/clock.ts';

interface Listener {
  onNotice(this: void, payload: string): void;
  /** Notices sent while the connection was down are lost. */
  onResumed?(this: void): void;
}

const PROBE_INTERVAL = 10 * SECOND;

/** Holds one connection that listens to these channels for as long as it takes, and gives the function that ends it. */
export async function listen(url: string, log: Logger, listeners: Record<string, Listener>) {
  let stopped = false;

  async function connect() {
    const client = new pg.Client({
      connectionString: url,
      application_name: 'multipush',
      connectionTimeoutMillis: PROBE_INTERVAL,
      query_timeout: PROBE_INTERVAL,
    });
    const hangUp = () => void client.connection.stream.destroy();
    client.on('error', hangUp).on('notification', ({ channel, payload = '' }) => listeners[channel]?.onNotice(payload));
    try {
      await client.connect();
      for (const channel in listeners) await client.query(`listen ${channel}`);
    } catch (error) {
      hangUp();
      throw error;
    }
    // A connection that only listens would never notice a silent network.
    const probe = setInterval(() => void client.query('select').catch(hangUp), PROBE_INTERVAL);
    return client.once('end', () => clearInterval(probe));
  }

  async function keepConnected() {
    while (!stopped) {
      await once(current, 'end').catch(() => {});
      if (!stopped) log.warn('Live events lost their database connection');
      await reconnect();
    }
  }

  async function reconnect() {
    while (!stopped) {
      const client = await connect().catch(() => pause(SECOND / 2));
      if (!client) continue;
      current = client;
      return stopped ? client.end() : Object.values(listeners).forEach(({ onResumed }) => onResumed?.());
    }
  }

  let current = await connect();
  void keepConnected();
  return async () => {
    stopped = true;
    await current.end();
  };
}
