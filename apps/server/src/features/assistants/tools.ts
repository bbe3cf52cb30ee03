import type { McpServer } from '@modelcontextprotocol/server';
import { z } from 'zod';
import { asksQuestion } from '@multipush/contract/actions';
import { limits } from '@multipush/contract/limits';
import { Step } from '@multipush/contract/message';
import { getAnswer } from '@multipush/contract/questions';
import { Content, IdempotencyKey, sendMessage, SendRequest } from '@multipush/contract/send';
import { fitsIn, Id } from '@multipush/contract/text';
import type { Callers } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { resolveMessage } from '../alerting/handle.ts';
import { describeDeliveries } from '../deliveries/queries.ts';
import { awaitAnswer } from '../questions/wait.ts';
import { cancelSend, scheduledBy } from '../scheduled/routes.ts';
import { awaitFirstResults } from '../send/wait.ts';
import { nameTargets } from '../targets/overview.ts';
import { portable, readArguments, reportingFaults } from './arguments.ts';
import { FilesArgument, sendWithFiles } from './files.ts';
import { resultOf } from './results.ts';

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

const wait = getAnswer.query.shape.wait;
/** A client that hears nothing for much longer may give up on the call. */
const USUAL_WAIT = 25;

const AskArguments = SendArguments.pick({
  title: true,
  content: true,
  url: true,
  channels: true,
  priority: true,
  actions: true,
  allowReply: true,
  answerWithinSeconds: true,
  idempotencyKey: true,
}).extend({ wait });

const askInput = portable(z.preprocess(readArguments, AskArguments));
const answerInput = portable(
  z.preprocess(readArguments, z.object({ id: Id.describe('The id that ask_user gave.'), wait })),
);
const sendInput = portable(z.preprocess(readArguments, SendArguments));
const messageInput = portable(MessageArguments);

export function addTools(server: McpServer, parts: Parts, caller: Callers['token'] & { token: string }) {
  // A tool's error goes out under HTTP 200, so nothing else notes it.
  const note = (error: unknown) => parts.noteRefusal(caller.token, 'POST /mcp', error);
  function noteAndThrow(error: unknown): never {
    note(error);
    throw error;
  }

  server.registerTool(
    'send_message',
    {
      title: 'Send a message',
      description:
        "Notify the user. Give a title, a content or both; the title is what a lock screen shows, so put the outcome there. Leave channels out to use the user's defaults. A result means that the message is in their inbox, so don't send it again, even if a delivery is queued or has failed.",
      inputSchema: reportingFaults(sendInput, note),
      annotations: { destructiveHint: false },
    },
    ({ idempotencyKey, wait, files, ...request }) =>
      resultOf(parts, async () => {
        const sent = await sendWithFiles(parts, { token: caller.token, request, idempotencyKey }, files).catch(
          noteAndThrow,
        );
        const deliveries = wait ? await awaitFirstResults(parts, sent, wait) : sent.deliveries;
        const isAlert = request.key || request.escalate || request.mustAcknowledge;
        const story = isAlert ? await describeDeliveries(parts.db, caller, sent.id) : undefined;
        return { id: sent.id, deliveries, sendAt: sent.sendAt, alert: story?.alert, warnings: sent.warnings };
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
    ({ id }) => resultOf(parts, () => describeDeliveries(parts.db, caller, id)),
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
    ({ id }) => resultOf(parts, async () => ({ alert: await resolveMessage(parts, caller, id) })),
  );

  server.registerTool(
    'ask_user',
    {
      title: 'Ask the user',
      description:
        'Ask the user something that they answer from their phone, and wait a little for the answer. Put the question in the title. Give up to three actions, each an id and a label, or allowReply for a typed reply, or both. While the state is open, call get_answer with the id; never ask again. Only an answer is consent: a question that is open or has expired is not.',
      inputSchema: reportingFaults(askInput, note),
      annotations: { destructiveHint: false },
    },
    ({ idempotencyKey, wait = USUAL_WAIT, ...asked }) =>
      resultOf(parts, async () => {
        const request = {
          ...asked,
          contentType: 'markdown',
          allowReply: asked.allowReply || !asksQuestion(asked),
        } as const;
        const { id } = await parts.send({ token: caller.token, request, idempotencyKey }).catch(noteAndThrow);
        // It has been asked, so an error must not make the model ask again. get_answer will tell what is wrong.
        const found = await awaitAnswer(parts, caller, id, wait).catch(() => ({ state: 'open', answer: null }));
        return { id, ...found };
      }),
  );

  server.registerTool(
    'get_answer',
    {
      title: 'Get an answer',
      description:
        'Wait a little for the answer to a question. `answer.action` is the id of the button that was pressed, and `answer.text` the typed reply. People can take many minutes, so call it again while the state is open or scheduled.',
      inputSchema: answerInput,
      annotations: { readOnlyHint: true },
    },
    ({ id, wait = USUAL_WAIT }) => resultOf(parts, () => awaitAnswer(parts, caller, id, wait)),
  );

  server.registerTool(
    'list_scheduled',
    {
      title: 'List scheduled messages',
      description: 'List the messages that were sent with sendAt or delaySeconds and are still waiting.',
      annotations: { readOnlyHint: true },
    },
    () => resultOf(parts, () => scheduledBy(parts.db, caller)),
  );

  server.registerTool(
    'cancel_scheduled',
    {
      title: 'Cancel a scheduled message',
      description: 'Cancel a message that is still waiting for its time.',
      inputSchema: messageInput,
    },
    ({ id }) => resultOf(parts, () => cancelSend(parts.db, caller, id).then(() => ({ cancelled: true }))),
  );

  server.registerTool(
    'list_channels',
    {
      title: 'List channels',
      description: "List where the user can be reached. Each `target` can go in send_message's channels.",
      annotations: { readOnlyHint: true },
    },
    () => resultOf(parts, async () => ({ items: await nameTargets(parts, caller.userId) })),
  );
}
