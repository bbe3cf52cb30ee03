import { z } from 'zod';
import { routesTagged } from './route.ts';

const route = routesTagged('AI assistants');

const JsonRpc = z.looseObject({ jsonrpc: z.literal('2.0') });

export const callMcp = route({
  method: 'POST',
  path: '/mcp',
  access: 'token',
  summary: 'Call the MCP service',
  description:
    'Stateless Streamable HTTP. Use an MCP client, which lists the tools for sending, asking and following up.',
  body: JsonRpc.extend({ method: z.string() }),
  reply: JsonRpc,
});

/** Older clients try these, and carry on only after a 405. */
export const mcpSessionRoutes = (['GET', 'DELETE'] as const).map((method) =>
  route({
    method,
    path: callMcp.path,
    access: 'public',
    summary: 'Learn that the MCP service keeps no sessions',
    refusal: { description: 'Always 405', schema: JsonRpc },
  }),
);

export const getSkill = route({
  method: 'GET',
  path: '/skills/multipush/SKILL.md',
  access: 'public',
  summary: 'Download the Agent Skill',
  reply: z.string(),
  replyType: 'text/markdown',
});
