import { z } from 'zod';

const inputSchema = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

const json = (schema) => ({ 'application/json': { schema } });

const envelope = (success, properties) => ({
  type: 'object',
  properties: { success: { const: success }, ...properties },
});

const RESPONSES = {
  Success: {
    description: 'Done. Lists give `{ items, next }` as `data`.',
    content: json(envelope(true, { data: {} })),
  },
  Refusal: {
    description: 'Refused. `message` is fit to show, and bad input has `data.fields`.',
    content: json(envelope(false, { code: { type: 'string' }, message: { type: 'string' }, data: {} })),
  },
};

const ROLES = { read: 'any member', edit: 'an editor or the owner', manage: 'the owner' };

function parametersOf(route) {
  const inPath = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = route.query ? inputSchema(route.query) : {};
  return [
    ...inPath,
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function requestBodyOf({ body, form }) {
  if (form) return { content: { 'multipart/form-data': { schema: inputSchema(form) } } };
  return body && { content: json(inputSchema(body)) };
}

function operationOf(route) {
  const caller = route.auth === 'moderator' ? 'a moderator' : ROLES[route.trip?.action];
  return {
    summary: route.summary,
    description: caller && `The caller must be ${caller}.`,
    tags: [route.path.split('/')[1]],
    security: { none: [], optional: [{}, { token: [] }] }[route.auth],
    parameters: parametersOf(route),
    requestBody: requestBodyOf(route),
    responses: {
      [route.status ?? 200]: route.raw
        ? { description: 'The file itself.' }
        : { $ref: '#/components/responses/Success' },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi(routes) {
  const paths = {};
  for (const route of routes.filter(({ page }) => !page)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Gluten Free Trip Planner', version: '1' },
    servers: [{ url: '/api' }],
    security: [{ token: [] }],
    paths,
    components: { responses: RESPONSES, securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  };
}
