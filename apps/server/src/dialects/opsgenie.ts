import type { FastifyRequest } from 'fastify';
import { OpsgenieAlert, opsgenieRoutes } from '@multipush/contract/dialects/opsgenie';
import type { Priority } from '@multipush/contract/message';
import { newId } from '../db/ids.ts';
import type { Dialect } from './shared/dialect.ts';
import { notApplied } from './shared/fit.ts';
import { findOwnAlert, handleByKey, readFiring, withoutCount, type PagingNeeds } from './shared/paging.ts';
import { readObject, readParameter, readPath } from './shared/read.ts';
import { worstOf } from './shared/severity.ts';

const PRIORITIES = new Map<string, Priority>([
  ['P1', 'urgent'],
  ['P2', 'high'],
]);

const tokenOf = (request: FastifyRequest) =>
  request.headers.authorization?.match(/^(?:geniekey|bearer)\s+(\S+)/i)?.[1] ?? readParameter(request, 'apiKey');

const keyOf = (alias: string) => `opsgenie:${alias}`;

/** A request is done by the time that it is answered, so its id need only say which alert it was about. */
const receiptFor = (alias = '') => ({
  result: 'Request will be processed',
  took: 0,
  requestId: Buffer.from(alias).toString('base64url'),
});

function describe({ message, description, note, priority, tags, details, entity, source, responders }: OpsgenieAlert) {
  const { members, labels } = readFiring(description);
  const severity = details?.severity ?? labels.severity;
  const url = source?.startsWith('http') ? source : undefined;
  return {
    title: withoutCount(message),
    content: [description?.trim(), note].filter(Boolean).join('\n\n'),
    contentType: 'text' as const,
    url,
    tags: tags?.split(','),
    params: { severity, entity, source: url ? undefined : source, ...details, ...notApplied({ responders }) },
    priority: priority ? PRIORITIES.get(priority.toUpperCase()) : worstOf([severity])?.priority,
    members,
  };
}

const operation = (routes: Dialect['routes'], answer: Dialect['answer']): Dialect => ({
  routes,
  answer,
  tokenOf,
  refusal: ({ status, message }) => ({
    status: status === 400 ? 422 : status,
    body: { message, took: 0, requestId: newId() },
  }),
});

export function opsgenie(needs: PagingNeeds) {
  const handle = (act: 'acknowledge' | 'resolve') => async (request: FastifyRequest) => {
    const { alias = '' } = readPath(request);
    await handleByKey(needs, act, tokenOf(request), keyOf(alias));
    return receiptFor(alias);
  };

  return [
    operation(opsgenieRoutes.create, async (request, send) => {
      const { alias = newId(), ...alert } = OpsgenieAlert.parse(await readObject(request));
      await send({ ...describe(alert), key: keyOf(alias) });
      return receiptFor(alias);
    }),
    operation(opsgenieRoutes.acknowledge, handle('acknowledge')),
    operation(opsgenieRoutes.close, handle('resolve')),
    operation(opsgenieRoutes.update, async (request) => receiptFor(readPath(request).alias)),
    operation(opsgenieRoutes.status, async (request) => {
      const { request: requestId = '' } = readPath(request);
      const alias = Buffer.from(requestId, 'base64url').toString();
      const success = (await findOwnAlert(needs.db, tokenOf(request), keyOf(alias))).alert !== undefined;
      const status = success ? 'Processed' : 'Alert does not exist';
      return { data: { success, isSuccess: success, status, alertId: alias, alias }, took: 0, requestId };
    }),
  ];
}
