import {
  createMcpHandler,
  isLegacyRequest,
  McpServer,
  originValidationResponse,
  WebStandardStreamableHTTPServerTransport,
  type AuthInfo,
} from '@modelcontextprotocol/server';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { callMcp } from '@multipush/contract/assistants';
import manifest from '../../../package.json' with { type: 'json' };
import { ApiError } from '../../http/api-error.ts';
import type { Callers } from '../../http/api.ts';
import { readText } from '../../http/body.ts';
import { isRecord, parseJson } from '../../http/decode.ts';
import type { Parts } from '../../parts.ts';
import { tokenOutsideBody } from '../send/fields.ts';
import { addTools } from './tools.ts';

const Caller = z.object({ token: z.string(), userId: z.string(), tokenId: z.string() });

const instructions =
  'Multipush reaches the user when they are away: on their phone, and on WeChat, SMS, email, webhooks or chat robots if they have set those up. Send when asked to notify them, as when a long task ends or needs their decision.';

/** Enough for a batch of full sends. */
const MAX_JSON_VALUES = 5000;
const PARSE_ERROR = -32700;

function readCall(request: FastifyRequest) {
  const call = parseJson(readText(request), MAX_JSON_VALUES);
  // Go writes an empty map as null.
  if (isRecord(call) && isRecord(call.params) && call.params.arguments === null) delete call.params.arguments;
  return call;
}

function refuseUnparsed(error: unknown) {
  if (!(error instanceof ApiError)) throw error;
  const { message, status } = error;
  return Response.json({ jsonrpc: '2.0', id: null, error: { code: PARSE_ERROR, message } }, { status });
}

export function createMcp(parts: Parts) {
  const endpoint = new URL(parts.settings.PUBLIC_URL + callMcp.path);

  function createServer({ authInfo }: { authInfo?: AuthInfo }) {
    const capabilities = { tools: { listChanged: false } };
    const server = new McpServer({ name: 'multipush', version: manifest.version }, { instructions, capabilities });
    addTools(server, parts, Caller.parse(authInfo?.extra));
    return server;
  }

  // The tools never change, and an open stream would keep the server from stopping.
  const handler = createMcpHandler(createServer, { maxSubscriptions: 0 });

  /** The handler answers the earlier revisions only with an event stream. */
  async function answerInJson(call: Request, options: { authInfo: AuthInfo; parsedBody: unknown }) {
    const server = createServer(options);
    const transport = new WebStandardStreamableHTTPServerTransport({ enableJsonResponse: true });
    await server.connect(transport);
    return transport.handleRequest(call, options).finally(() => server.close());
  }

  async function answer(request: FastifyRequest, caller: Callers['token']) {
    const headers = new Headers(Object.entries(request.headers).map(([name, value]) => [name, String(value)]));
    // The SDK refuses a client that says anything else.
    headers.set('accept', 'application/json, text/event-stream');
    headers.set('content-type', 'application/json');
    const call = new Request(endpoint, { method: 'POST', headers });
    const foreignOrigin = originValidationResponse(call, [endpoint.hostname]);
    if (foreignOrigin) return foreignOrigin;

    const token = tokenOutsideBody(request) ?? '';
    const authInfo = { token, clientId: caller.tokenId, scopes: [], extra: { ...caller, token } };
    const options = { authInfo, parsedBody: readCall(request) };
    const needsJson =
      !request.headers.accept?.includes('text/event-stream') && (await isLegacyRequest(call, options.parsedBody));
    return needsJson ? answerInJson(call, options) : handler.fetch(call, options);
  }

  return (request: FastifyRequest, caller: Callers['token']) => answer(request, caller).catch(refuseUnparsed);
}
