import { routes, type RouteName } from '@tripspan/core';
import { bodySchemas, paramSchemas, querySchemas } from '@tripspan/core/schemas';
import type Joi from 'joi';
import manifest from '../../../../package.json' with { type: 'json' };

type JsonSchema = { properties?: Record<string, unknown>; required?: string[] };
type SchemasByRoute = Partial<Record<RouteName, Joi.Schema>>;

const jsonSchemaOf = (schema: Joi.Schema) =>
  schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' }) as JsonSchema;
const asJson = (schema: unknown) => ({ 'application/json': { schema } });

const FILE_TYPES: Partial<Record<RouteName, string>> = {
  tripCalendar: 'text/calendar',
  availabilityCsv: 'text/csv',
};
const SECURITY = { open: [], optional: [{}, { bearer: [] }], user: [{ bearer: [] }] };

const PROBLEM = {
  type: 'object',
  required: ['code', 'message'],
  properties: Object.fromEntries(
    ['code', 'message', 'reason', 'field'].map((key) => [key, { type: 'string' }]),
  ),
};

function operationOf(name: RouteName) {
  const { path, access } = routes[name];
  const body = (bodySchemas as SchemasByRoute)[name];
  const query = (querySchemas as SchemasByRoute)[name];
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query) : {};
  const fileType = FILE_TYPES[name];
  return {
    operationId: name,
    security: SECURITY[access],
    parameters: [
      ...(path.match(/(?<=:)\w+/g) ?? []).map((key) => ({
        name: key,
        in: 'path',
        required: true,
        schema: jsonSchemaOf(paramSchemas[key]!),
      })),
      ...Object.entries(properties).map(([key, schema]) => ({
        name: key,
        in: 'query',
        required: required.includes(key),
        schema,
      })),
    ],
    requestBody: body && { required: true, content: asJson(jsonSchemaOf(body)) },
    responses: {
      200: {
        description: 'Done',
        content: fileType ? { [fileType]: {} } : asJson({ type: 'object' }),
      },
      default: {
        description: 'Refused',
        content: asJson({ $ref: '#/components/schemas/Problem' }),
      },
    },
  };
}

/** The route table and its schemas as OpenAPI 3.1. */
export function openApiDocument(origin: string) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const name of Object.keys(routes) as RouteName[]) {
    const { method, path } = routes[name];
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = operationOf(name);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Tripspan', version: manifest.version },
    servers: [{ url: origin }],
    paths,
    components: {
      schemas: { Problem: PROBLEM },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
