import { readFile } from 'node:fs/promises';
import { callMcp, getSkill, mcpSessionRoutes } from '@multipush/contract/assistants';
import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { fromRoot } from '../../root.ts';
import type { createMcp } from './mcp.ts';

const SKILL_FILE = fromRoot('skills/multipush/SKILL.md');
const NO_SESSIONS = { jsonrpc: '2.0', id: null, error: { code: -32000, message: 'This MCP service takes only POST.' } };

export function addAssistants(api: Api, parts: Parts) {
  let mcp: Promise<ReturnType<typeof createMcp>> | undefined;

  api.raw(callMcp, async ({ request, userId, tokenId }) => {
    // The SDK is slow to load, and many servers never need it.
    mcp ??= import('./mcp.ts').then((loaded) => loaded.createMcp(parts));
    return (await mcp)(request, { userId, tokenId });
  });

  for (const route of mcpSessionRoutes) {
    api.raw(route, ({ reply }) => reply.code(405).header('allow', 'POST').send(NO_SESSIONS));
  }

  api.raw(getSkill, async ({ reply }) => reply.type('text/markdown; charset=utf-8').send(await readFile(SKILL_FILE)));
}
