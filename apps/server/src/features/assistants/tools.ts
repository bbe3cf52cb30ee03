import type { CallToolResult, McpServer } from '@modelcontextprotocol/server';
import { z } from 'zod';
import type { ErrorCode } from '@multipush/contract/errors';
import { limits } from '@multipush/contract/limits';
import { Step } from '@multipush/contract/message';
import { Content, IdempotencyKey, sendMessage, SendRequest } from '@multipush/contract/send';
import { fitsIn, Id } from '@multipush/contract/text';
import { isOutage } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Callers } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { resolveMessage } from '../alerting/handle.ts';
import { describeDeliveries } from '../deliveries/queries.ts';
import { awaitFirstResults } from '../send/wait.ts';
import { nameTargets } from '../targets/overview.ts';
import { portable, readArguments } from './arguments.ts';
import { FilesArgument, sendWithFiles } from './files.ts';

const TOO_LONG = `content too long: shorten it to ${limits.content} characters, or link to the rest with url`;

/** Strict, so that a misnamed argument is pointed out rather than dropped. */
const SendArguments = z.strictObject({
  ...SendRequest.shape,
  ...sendMessage.query.shape,
  content: z
    .string()
    .refine((content) => fitsIn(content, limits.content), TOO_LONG)
    .pipe(Content)
    .optional()
    .meta({ ...SendRequest.shape.content.meta(), maxLength: limits.content }),
  // Described as a list alone, since not every model's API takes a choice of types.
  escalate: z
    .preprocess((steps) => [steps].flat(), z.array(Step).max(limits.escalationSteps))
    .optional()
    .describe('Steps that page the user until the alert is acknowledged or resolved. Use them only when asked to.'),
  files: FilesArgument,
  idempotencyKey: IdempotencyKey.optional().describe(
    'Any unique text. For 24 hours, repeating the call with it sends nothing more.',
  ),
});

const MessageArguments = z.object({ id: Id.describe('The id that send_message gave.') });

const sendInput = portable(z.preprocess(readArguments, SendArguments));
const messageInput = portable(MessageArguments);

const TRY_AGAIN = 'Try again in a few seconds, with the same idempotencyKey if you gave one.';

const ADVICE: Partial<Record<ErrorCode, string>> = {
  unknown_channel: 'Call list_channels to see which of them the user has set up.',
  idempotency_conflict: 'Use a new idempotencyKey for a new message.',
  message_not_found: 'Only messages sent with this token can be seen.',
  not_an_alert: 'There is nothing to resolve.',
  alert_fired_again: 'Use the id of the latest send with its key.',
  unavailable: TRY_AGAIN,
  internal_error: TRY_AGAIN,
};

const textOf = (text: string) => [{ type: 'text' as const, text }];

function explain({ code, message, retryAfter }: ApiError): CallToolResult {
  const advice = retryAfter ? `Nothing was sent. Try again in ${retryAfter} seconds.` : (ADVICE[code] ?? '');
  return { isError: true, content: textOf(`${code}: ${message}. ${advice}`.trim()) };
}

export function addTools(server: McpServer, parts: Parts, caller: Callers['token'] & { token: string }) {
  /** The SDK would pass on the text of any error that we throw, a database's included. */
  async function resultOf(work: () => Promise<Record<string, unknown>>): Promise<CallToolResult> {
    try {
      const json = JSON.stringify(await work());
      return { content: textOf(json), structuredContent: JSON.parse(json) };
    } catch (error) {
      if (error instanceof ApiError) return explain(error);
      parts.report(error, 'running an MCP tool');
      return explain(new ApiError(isOutage(error) ? 'unavailable' : 'internal_error'));
    }
  }

  server.registerTool(
    'send_message',
    {
      title: 'Send a message',
      description:
        "Notify the user. Give a title, a content or both; the title is what a lock screen shows, so put the outcome there. Leave channels out to use the user's defaults. A result means that the message is in their inbox, so don't send it again, even if a delivery is queued or has failed.",
      inputSchema: sendInput,
      annotations: { destructiveHint: false },
    },
    ({ idempotencyKey, wait, files, ...request }) =>
      resultOf(async () => {
        const sent = await sendWithFiles(parts, { token: caller.token, request, idempotencyKey }, files);
        const deliveries = wait ? await awaitFirstResults(parts, sent, wait) : sent.deliveries;
        const isAlert = request.key || request.escalate || request.mustAcknowledge;
        const story = isAlert ? await describeDeliveries(parts.db, caller, sent.id) : undefined;
        return { id: sent.id, deliveries, alert: story?.alert, warnings: sent.warnings };
      }),
  );

  server.registerTool(
    'get_delivery_status',
    {
      title: 'Get delivery status',
      description:
        'See what became of a message on each channel: queued, sending, delivered or failed, with the reason. A queued delivery is retried by itself, and a note says why a delivered one did not ring. `alert.state` is firing until the user acknowledges it or it is resolved.',
      inputSchema: messageInput,
      annotations: { readOnlyHint: true },
    },
    ({ id }) => resultOf(() => describeDeliveries(parts.db, caller, id)),
  );

  server.registerTool(
    'resolve_alert',
    {
      title: 'Resolve an alert',
      description:
        'Say that the trouble you reported is over. Its escalation stops, and whoever was paged is told. To word that yourself, call send_message with the same key and resolved: true instead.',
      inputSchema: messageInput,
      annotations: { destructiveHint: false, idempotentHint: true },
    },
    ({ id }) => resultOf(async () => ({ alert: await resolveMessage(parts, caller, id) })),
  );

  server.registerTool(
    'list_channels',
    {
      title: 'List channels',
      description: "List where the user can be reached. Each `target` can go in send_message's channels.",
      annotations: { readOnlyHint: true },
    },
    () => resultOf(async () => ({ items: await nameTargets(parts, caller.userId) })),
  );
}
