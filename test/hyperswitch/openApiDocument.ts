import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2019';
import addFormats from 'ajv-formats';

function forbidUnknownFields(schema: object) {
  return { allOf: [schema], unevaluatedProperties: false };
}

/**
 * A `JSON.parse` reviver from OpenAPI 3.0 to JSON Schema. It also closes each nested object, since
 * a misspelt optional field would otherwise pass.
 */
function convertSchema(key: string, value: any) {
  // The document's minimum is 100, which a captured or a zero-amount payment cannot meet.
  if (key === 'amount_capturable' && value?.minimum) return { ...value, minimum: 0 };
  if (value?.type === 'object') {
    for (const name of Object.keys(value.properties ?? {})) {
      value.properties[name] = forbidUnknownFields(value.properties[name]);
    }
  }
  if (value?.type === 'array' && value.items) value.items = forbidUnknownFields(value.items);
  if (value?.nullable !== true) return value;
  return { anyOf: [{ ...value, nullable: undefined }, { type: 'null' }] };
}

export function loadOpenApiDocument(path: string) {
  const { paths, components } = JSON.parse(readFileSync(path, 'utf8'), convertSchema);
  const ajv = addFormats(new Ajv({ strict: false, logger: false }));
  ajv.addSchema({ components }, 'openapi');

  return {
    /** A literal path wins over a template that also matches. */
    findOperation(method: string, pathname: string) {
      const templates = Object.keys(paths).filter((template) =>
        new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
      );
      const template = templates.includes(pathname) ? pathname : templates[0];
      const operation = template && paths[template][method.toLowerCase()];
      return operation && { ...operation, name: `${method} ${template}` };
    },
    /** Returns the violations of the schema at `reference`, such as `#/components/schemas/X`. */
    validateValue(reference: string, value: unknown): string[] {
      if (ajv.validate(forbidUnknownFields({ $ref: `openapi${reference}` }), value)) return [];
      const { instancePath, message, params } = ajv.errors![0]!;
      return [`${reference}${instancePath} ${message} ${JSON.stringify(params)}`];
    },
  };
}

export type OpenApiDocument = ReturnType<typeof loadOpenApiDocument>;
