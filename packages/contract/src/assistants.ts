import { z } from 'zod';
import { routesTagged } from './route.ts';

const route = routesTagged('AI assistants');

export const callMcp = route({
  method: 'POST',
  path: '/mcp',
  access: 'token',
  summary: 'Call the MCP service',
  description:
    'Stateless Streamable HTTP, with the tools `send_message`, `get_delivery_status` and `list_channels`. Use an MCP client.',
  body: z.looseObject({ jsonrpc: z.literal('2.0'), method: z.string() }),
  reply: z.looseObject({ jsonrpc: z.literal('2.0') }),
  errors: ['forbidden'],
});

export const getSkill = route({
  method: 'GET',
  path: '/skills/multipush/SKILL.md',
  access: 'public',
  summary: 'Download the Agent Skill',
  reply: z.string(),
  replyType: 'text/markdown',
});
