import { z } from 'zod';
import { operatorConfigSchema, passProductSchema } from '../domain/schemas/config';
import { nfcCommandsSchema } from '../domain/schemas/nfc';
import {
  cardSnapshotSchema,
  nfcVerdictSchema,
  operatorEventSchema,
  orderSchema,
  passPeriodSchema,
} from '../server/gateways/cardSystem';
import { API_KEY_HEADER, OPERATIONS, type Operation } from '../server/gateways/cardSystemContract';

type SchemaRegistry = z.core.$ZodRegistry<{ id: string }>;

const SHARED_SCHEMAS = {
  Config: operatorConfigSchema,
  PassProduct: passProductSchema,
  PassPeriod: passPeriodSchema,
  CardSnapshot: cardSnapshotSchema,
  Order: orderSchema,
  NfcCommands: nfcCommandsSchema,
  NfcVerdict: nfcVerdictSchema,
  Event: operatorEventSchema,
};

const ID_PARAMETER = {
  name: 'id',
  in: 'path',
  required: true,
  description: 'Chosen by Saldika',
  schema: { type: 'string', format: 'uuid' },
};

function getSchemaUri(id: string): string {
  return `#/components/schemas/${id}`;
}

/** Registers `schema` as `defaultId` unless it already has an id. */
function buildJsonContent(registry: SchemaRegistry, schema: z.ZodType, defaultId: string): object {
  const id = registry.get(schema)?.id ?? defaultId;
  registry.add(schema, { id });
  return { 'application/json': { schema: { $ref: getSchemaUri(id) } } };
}

function buildOperation(registry: SchemaRegistry, name: string, operation: Operation): object {
  const { path, summary, description, body, reply } = operation;
  const typeName = name.charAt(0).toUpperCase() + name.slice(1);
  return {
    operationId: name,
    summary,
    description,
    parameters: path.includes('{id}') ? [ID_PARAMETER] : undefined,
    requestBody: body && {
      required: true,
      content: buildJsonContent(registry, body, `${typeName}Request`),
    },
    responses: {
      200: {
        description: 'The result',
        content: buildJsonContent(registry, reply, `${typeName}Reply`),
      },
      default: { description: 'An error. Saldika treats the outcome as unknown and retries' },
    },
  };
}

export function buildCardSystemOpenApi(): object {
  const registry: SchemaRegistry = z.registry();
  for (const [id, schema] of Object.entries(SHARED_SCHEMAS)) registry.add(schema, { id });

  const paths: Record<string, object> = {};
  for (const [name, operation] of Object.entries(OPERATIONS)) {
    paths[operation.path] = {
      ...paths[operation.path],
      [operation.method.toLowerCase()]: buildOperation(registry, name, operation),
    };
  }

  const { schemas } = z.toJSONSchema(registry, {
    io: 'input',
    uri: getSchemaUri,
    override({ jsonSchema }) {
      // The pattern only repeats the format.
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  });
  for (const schema of Object.values(schemas)) {
    delete schema.$schema;
    delete schema.$id;
  }

  return {
    openapi: '3.1.0',
    info: {
      title: 'Saldika card system API',
      version: '1.0.0',
      description:
        'Implemented by the transit operator and called by the Saldika server. Amounts are euro ' +
        'cents, instants are in UTC and end in Z, and dates are in the time zone of the operator.',
    },
    security: [{ apiKey: [] }],
    paths,
    components: {
      securitySchemes: { apiKey: { type: 'apiKey', in: 'header', name: API_KEY_HEADER } },
      schemas,
    },
  };
}
