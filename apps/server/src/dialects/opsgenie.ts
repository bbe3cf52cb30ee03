import type { FastifyRequest } from 'fastify';
import { OpsgenieAlert, opsgenieRoutes } from '@multipush/contract/dialects/opsgenie';
import type { Priority } from '@multipush/contract/message';
import { printable, singleLine } from '@multipush/contract/text';
import { newId } from '../db/ids.ts';
import { NO_ALARM } from './hooks/no-alarm.ts';
import type { Dialect } from './shared/dialect.ts';
import { notApplied, type Incoming } from './shared/fit.ts';
import {
  findOwnAlert,
  handleByKey,
  readFiring,
  reviseByKey,
  withoutCount,
  type PagingNeeds,
  type Revision,
} from './shared/paging.ts';
import { readObject, readParameter, readPath } from './shared/read.ts';
import { paragraphs } from './shared/robot.ts';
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
    content: paragraphs(description?.trim(), note),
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

/** Gives nothing for what the alert says already: Alertmanager follows each create with the same text as updates. */
function updateOf({ message, description, priority, note }: OpsgenieAlert, latest: Incoming) {
  const { content = '' } = latest;
  const says = (text: string) => `\n\n${content}\n\n`.includes(`\n\n${printable(text).trim()}\n\n`);
  const title = singleLine(withoutCount(message));
  const newPriority = priority && (PRIORITIES.get(priority.toUpperCase()) ?? 'normal');
  if (title && title !== latest.title && !says(title)) return { title };
  if (description && !says(description)) return { content: description.trim() };
  if (newPriority && newPriority !== latest.priority) return { priority: newPriority };
  if (note && !says(note)) return { content: paragraphs(content, note) };
}

export function opsgenie(needs: PagingNeeds) {
  /** An operation on the alert that the path names. */
  const onAlert = (routes: Dialect['routes'], act?: 'acknowledge' | 'resolve') =>
    operation(routes, async (request, send) => {
      const { alias = '' } = readPath(request);
      const [token, key] = [tokenOf(request), keyOf(alias)];
      const given = OpsgenieAlert.parse(await readObject(request));
      const revise = (change: Revision) => reviseByKey(needs.db, send, token, key, change);

      if (act === 'resolve' && given.note) {
        await revise(({ title }) => ({ ...NO_ALARM, title: `Resolved: ${title}`, content: given.note, members: [] }));
      } else {
        if (act) await handleByKey(needs, act, token, key);
        await revise((latest) => updateOf(act ? { note: given.note } : given, latest));
      }
      return receiptFor(alias);
    });

  return [
    operation(opsgenieRoutes.create, async (request, send) => {
      const { alias = newId(), ...alert } = OpsgenieAlert.parse(await readObject(request));
      await send({ ...describe(alert), key: keyOf(alias) });
      return receiptFor(alias);
    }),
    onAlert(opsgenieRoutes.acknowledge, 'acknowledge'),
    onAlert(opsgenieRoutes.close, 'resolve'),
    onAlert(opsgenieRoutes.update),
    operation(opsgenieRoutes.status, async (request) => {
      const { request: requestId = '' } = readPath(request);
      const alias = Buffer.from(requestId, 'base64url').toString();
      const success = (await findOwnAlert(needs.db, tokenOf(request), keyOf(alias))).alert !== undefined;
      const status = success ? 'Processed' : 'Alert does not exist';
      return { data: { success, isSuccess: success, status, alertId: alias, alias }, took: 0, requestId };
    }),
  ];
}
