import cluster from 'node:cluster';
import { once } from 'node:events';
import type { Settings } from './settings/settings.ts';

/** Runs this entry point as several identical processes on one port, and replaces any that dies after it has started. */
export function runProcesses({ PROCESSES: count, mailIn }: Settings) {
  let isStopping = false;

  function stop() {
    isStopping = true;
    for (const child of Object.values(cluster.workers ?? {})) child?.process.kill('SIGTERM');
  }

  async function fork() {
    let hasStarted = false;
    const child = cluster.fork().on('exit', (code) => {
      if (hasStarted && !isStopping) return void fork();
      process.exitCode ||= isStopping ? code : 1;
      stop();
    });
    await once(child, 'listening');
    if (mailIn.MAIL_IN_PORT) await once(child, 'listening');
    hasStarted = true;
  }

  // One at a time, so that a fault of the set-up is told once, and all are listening when the last says so.
  async function forkInTurn() {
    for (let started = 0; started < count && !isStopping; started++) await fork();
  }

  process.on('SIGINT', stop).on('SIGTERM', stop);
  void forkInTurn();
}
