import type { CallToolResult } from '@modelcontextprotocol/server';
import type { ErrorCode } from '@multipush/contract/errors';
import type { Core } from '../../core.ts';
import { isOutage } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';

const TRY_AGAIN = 'Try again in a few seconds, with the same idempotencyKey if you gave one.';

const ADVICE: Partial<Record<ErrorCode, string>> = {
  unknown_channel: 'Call list_channels to see which of them the user has set up.',
  idempotency_conflict: 'Use a new idempotencyKey for a new message.',
  message_not_found: 'It has been deleted or cancelled, or was not sent with this token.',
  not_an_alert: 'There is nothing to resolve.',
  alert_fired_again: 'Use the id of the latest send with its key.',
  not_a_question: 'Ask with ask_user.',
  unavailable: TRY_AGAIN,
  internal_error: TRY_AGAIN,
};

const textOf = (text: string) => [{ type: 'text' as const, text }];

function explain({ code, message, retryAfter }: ApiError): CallToolResult {
  const advice = retryAfter ? `Nothing was sent. Try again in ${retryAfter} seconds.` : (ADVICE[code] ?? '');
  return { isError: true, content: textOf(`${code}: ${message}. ${advice}`.trim()) };
}

/** The SDK would pass on the text of any error that we throw, a database's included. */
export async function resultOf(
  { report }: Pick<Core, 'report'>,
  work: () => Promise<Record<string, unknown>>,
): Promise<CallToolResult> {
  try {
    const json = JSON.stringify(await work());
    return { content: textOf(json), structuredContent: JSON.parse(json) };
  } catch (error) {
    if (error instanceof ApiError) return explain(error);
    report(error, 'running an MCP tool');
    return explain(new ApiError(isOutage(error) ? 'unavailable' : 'internal_error'));
  }
}
