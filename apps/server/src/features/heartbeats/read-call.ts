import type { FastifyRequest } from 'fastify';
import { limits } from '@multipush/contract/limits';
import { EXIT_STATUS, PingQuery } from '@multipush/contract/pings';
import { printable } from '@multipush/contract/text';
import { ApiError, parseInput } from '../../http/api-error.ts';
import { readQuery, readText } from '../../http/body.ts';
import { receiveEnd } from '../../http/receive.ts';
import { splitForm, type FormNames } from '../../http/split-form.ts';
import type { Call } from './tables.ts';

const NAMES: FormNames = { isText: (name) => name === 'msg', isKnown: (name) => name in PingQuery.shape };

/** Of a name given twice the last counts, as scripts append to the URL that Uptime Kuma shows. */
export function readPingQuery(request: FastifyRequest) {
  const fields = Object.entries(readQuery(request, { isLossy: true, split: (query) => splitForm(query, NAMES) }));
  const last = fields.map(([name, values]) => [name.toLowerCase(), [values].flat().at(-1)]);
  return parseInput(PingQuery, Object.fromEntries(last));
}

/** A log that is too long or cannot be read must not cost the alert. */
async function readLog(request: FastifyRequest, userId: string) {
  try {
    await receiveEnd(request, userId);
    return readText(request, { isLossy: true });
  } catch (error) {
    if (error instanceof ApiError) return `[The output was not kept: ${error.message}]`;
    throw error;
  }
}

function tailOf(log: string) {
  const end = printable(log)
    .trimEnd()
    .slice(-2 * limits.callOutput);
  return Array.from(end).slice(-limits.callOutput).join('').trimStart();
}

/** It is a failure if either the path or the query says so. */
export function outcomeOf(result = '', status = ''): Pick<Call, 'kind' | 'exitStatus'> {
  if (result === 'start' || result === 'log') return { kind: result, exitStatus: null };
  const failure = [result, status].find((word) => !/^(up|ok|success|0*)$/.test(word));
  const said = failure ?? (result || status);
  return { kind: failure ? 'failure' : 'success', exitStatus: EXIT_STATUS.test(said) ? Number(said) : null };
}

export async function readCall(
  request: FastifyRequest,
  userId: string,
  { result, status, rid, msg = '', ping = '' }: PingQuery & { result?: string },
): Promise<Call> {
  const durationMs = Math.round(Number.parseFloat(ping));
  return {
    ...outcomeOf(result, status),
    runId: rid || null,
    durationMs: Number.isSafeInteger(durationMs) && durationMs >= 0 ? durationMs : null,
    output: tailOf((await readLog(request, userId)) || msg),
  };
}
