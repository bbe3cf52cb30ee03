import { createMcpHandler, McpServer, originValidationResponse } from '@modelcontextprotocol/server';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { callMcp } from '@multipush/contract/assistants';
import type { Callers } from '../../http/api.ts';
import { bearerToken, readQuery, readText } from '../../http/body.ts';
import type { Parts } from '../../parts.ts';
import { addTools } from './tools.ts';

const Caller = z.object({ token: z.string(), userId: z.string(), tokenId: z.string() });

const instructions =
  'Multipush reaches the user when they are away: on their phone, and on WeChat, SMS, email, webhooks or chat robots if they have set those up. Send when asked to notify them, as when a long task ends or needs their decision.';

export function createMcp(parts: Parts) {
  const endpoint = new URL(parts.settings.PUBLIC_URL + callMcp.path);

  const handler = createMcpHandler(
    ({ authInfo }) => {
      const capabilities = { tools: { listChanged: false } };
      const server = new McpServer({ name: 'multipush', version: '1' }, { instructions, capabilities });
      addTools(server, parts, Caller.parse(authInfo?.extra));
      return server;
    },
    // The tools never change, and an open stream would keep the server from stopping.
    { maxSubscriptions: 0 },
  );

  return async (request: FastifyRequest, caller: Callers['token']) => {
    const token = bearerToken(request) ?? String(readQuery(request).token);
    const headers = Object.entries(request.headers).map(([name, value]): [string, string] => [name, String(value)]);
    const call = new Request(endpoint, { method: 'POST', headers, body: readText(request) });
    const authInfo = { token, clientId: caller.tokenId, scopes: [], extra: { ...caller, token } };
    return originValidationResponse(call, [endpoint.hostname]) ?? handler.fetch(call, { authInfo });
  };
}
