import type { MessagePort, Worker as Thread } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import { perTurn } from '../per-turn.ts';

/** Offers functions to the thread at the other end, and gives that thread's. */
export const linkThreads = <Theirs extends object>(port: MessagePort | Thread, ours: object = {}) =>
  createBirpc<Theirs, object>(ours, {
    post: perTurn((messages) => port.postMessage(messages)),
    on: (receive) => port.on('message', (messages: unknown[]) => messages.forEach((message) => receive(message))),
    // Every call has deadlines of its own, and a thread that dies ends the process.
    timeout: -1,
  });
