import { API_PREFIX, contract, errorCatalog, type Endpoint } from '@hanekumi/shared';
import express from 'express';
import swaggerUi from 'swagger-ui-express';
import { z } from 'zod';
import { version } from '../../package.json';
import { queuedWriteHeadersSchema } from '../middleware/validateRequest';

const errorSchema = z.object({
  code: z.enum(Object.keys(errorCatalog)),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.unknown().optional(),
});

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { io, unrepresentable: 'any' });
}

function describeContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: toJsonSchema(schema, io) } };
}

function describeParameters(
  location: 'path' | 'query' | 'header',
  parameters?: z.ZodType,
): object[] {
  if (!parameters) return [];
  const { properties = {}, required = [] } = toJsonSchema(parameters, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeOperation(name: string, endpoint: Endpoint): object {
  const { path, access, params, query, body, response, limit, queued } = endpoint;
  const rateLimit = limit ? ` Rate limit: ${limit.calls} calls in ${limit.seconds} s.` : '';
  const successResponse = response
    ? { 200: { description: 'Success', content: describeContent(response, 'output') } }
    : { 204: { description: 'Success' } };
  return {
    operationId: name,
    summary: name,
    description: `Access: \`${access}\`.${rateLimit}`,
    tags: [path.split('/')[1]],
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    parameters: [
      ...describeParameters('path', params),
      ...describeParameters('query', query),
      ...describeParameters('header', queued && queuedWriteHeadersSchema),
    ],
    requestBody: body && { required: true, content: describeContent(body, 'input') },
    responses: { ...successResponse, default: { $ref: '#/components/responses/Error' } },
  };
}

function buildOpenApiDocument(): swaggerUi.JsonObject {
  const paths: Record<string, object> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(contract)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    const method = endpoint.method.toLowerCase();
    paths[path] = { ...paths[path], [method]: describeOperation(name, endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Hanekumi API', version },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'Error', content: describeContent(errorSchema, 'output') },
      },
    },
  };
}

/** Serves the contract as an OpenAPI document, and a page that displays it. */
export function createOpenApiRoutes(): express.Router {
  const document = buildOpenApiDocument();
  // Swagger UI's default validator is a third party's server.
  const showPage = swaggerUi.setup(document, {
    customSiteTitle: 'Hanekumi API',
    swaggerOptions: { validatorUrl: null },
  });
  return express
    .Router()
    .get('/openapi.json', (_request, response) => response.json(document))
    .use('/docs', swaggerUi.serve, showPage);
}
