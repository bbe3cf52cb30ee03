import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { ErrorReply, errors, type ErrorCode } from './errors.ts';
import { routesTagged, TEAM_HEADER, type Access, type Route } from './route.ts';

const route = routesTagged('Server');

export const getOpenApi = route({
  method: 'GET',
  path: '/api/openapi.json',
  access: 'public',
  summary: 'Get this document',
  reply: z.looseObject({ openapi: z.string() }),
});

export const getReference = route({
  method: 'GET',
  path: '/docs',
  access: 'public',
  summary: 'Read this document as a page',
  reply: z.string(),
  replyType: 'text/html',
});

const RULES: Record<Access, { schemes: string[]; errors: ErrorCode[] }> = {
  public: { schemes: [], errors: [] },
  user: { schemes: ['accessToken'], errors: ['not_signed_in'] },
  reviewer: { schemes: ['accessToken'], errors: ['not_signed_in', 'forbidden'] },
  operator: { schemes: ['accessToken'], errors: ['not_signed_in', 'forbidden'] },
  token: { schemes: ['sendToken'], errors: ['invalid_token'] },
  sender: { schemes: ['sendToken'], errors: ['invalid_token'] },
  key: { schemes: [], errors: [] },
  userOrToken: { schemes: ['sendToken', 'accessToken'], errors: ['invalid_token', 'not_signed_in'] },
  userOrTopicToken: { schemes: ['topicToken', 'accessToken'], errors: ['invalid_token', 'not_signed_in'] },
};

const NONE = z.object({});

const bearer = (description: string) => ({ type: 'http', scheme: 'bearer', description }) as const;

function errorResponses({
  access,
  scope,
  team,
  teamFrom,
  params,
  query,
  body,
  idempotent,
  errors: listed = [],
  refusal,
}: Route) {
  if (refusal) {
    const { type = 'application/json', schema, description } = refusal;
    return { default: { description, content: { [type]: { schema } } } };
  }
  const codes = new Set<ErrorCode>([...RULES[access].errors, ...listed]);
  if (params || query || body) codes.add('invalid_request');
  if (scope) codes.add('invalid_key').add('out_of_scope');
  if (team) codes.add(teamFrom === 'team' ? 'team_not_found' : 'not_a_member');
  if (team === 'admin') codes.add('not_an_admin');
  if (idempotent) codes.add('idempotency_conflict');

  const responseFor = (sharingStatus: ErrorCode[]) => {
    const examples = Object.fromEntries(
      sharingStatus.map((code) => [code, { value: { code, message: errors[code][1] } }]),
    );
    const description = sharingStatus.map((code) => `\`${code}\``).join(', ');
    return { description, content: { 'application/json': { schema: ErrorReply, examples } } };
  };
  const byStatus = Map.groupBy(codes, (code) => errors[code][0]);
  return Object.fromEntries(Array.from(byStatus, ([status, sharingStatus]) => [status, responseFor(sharingStatus)]));
}

const securityOf = ({ access, scope }: Route): Record<string, string[]>[] => [
  ...RULES[access].schemes.map((scheme) => ({ [scheme]: [] })),
  ...(scope ? [{ apiKey: [scope] }] : []),
];

const TeamHeader = z.uuid().optional().describe('Acts for the team with this id, in your current role.');

const headersOf = ({ headers = NONE, team, teamFrom }: Route) =>
  team && !teamFrom ? headers.extend({ [TEAM_HEADER]: TeamHeader }) : headers;

function describeOperation(declared: Route): ZodOpenApiOperationObject {
  const { method, path, tag, summary, description, params, query, body, reply } = declared;
  const { alsoTakes = [], replyType = 'application/json', replyStatus = 200 } = declared;
  return {
    operationId: `${method.toLowerCase()}${path.replace(/^\/api/, '')}`.replace(/\W+(\w?)/g, (_, initial: string) =>
      initial.toUpperCase(),
    ),
    tags: [tag],
    summary,
    description,
    security: params?.shape.token ? [] : securityOf(declared),
    requestParams: { path: params ?? NONE, query: query ?? NONE, header: headersOf(declared) },
    requestBody: body && {
      content: Object.fromEntries(
        ['application/json', ...alsoTakes].map((type) => [
          type,
          { schema: type.startsWith('text/') ? z.string() : body },
        ]),
      ),
    },
    responses: {
      ...(reply
        ? { [replyStatus]: { description: 'OK', content: { [replyType]: { schema: reply } } } }
        : !declared.refusal && { 204: { description: 'Done' } }),
      ...errorResponses(declared),
    },
  };
}

export function buildOpenApi(routes: Route[], serverUrl: string) {
  const paths: ZodOpenApiPathsObject = {};
  for (const declared of routes) {
    const path = declared.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [declared.method.toLowerCase()]: describeOperation(declared) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Multipush',
      version: '1',
      description:
        'One request reaches a phone inbox, WeChat, SMS, email, webhooks and chat robots. Start with `POST /api/send`.',
    },
    servers: [{ url: serverUrl }],
    paths,
    components: {
      securitySchemes: {
        sendToken: bearer('From Token & Docs. It can send, list targets by name and read its own results.'),
        topicToken: bearer("From a topic's settings. It can post to that topic."),
        apiKey: bearer('From Account, under API keys. It reaches the routes that name one of its scopes.'),
        accessToken: bearer('From POST /api/auth/verify.'),
      },
    },
  });
}
