import { existsSync } from 'node:fs';
import { exitWithError, SetupError } from '../../dev/setupError';
import { loadOpenApiDocument, type OpenApiDocument } from './openApiDocument';
import { recordExchanges, type Exchange } from './recordExchanges';

const SCHEMAS = '#/components/schemas/';

/** The document has these schemas, but does not attach them to their operations. */
const UNATTACHED_REPLY_SCHEMAS: Record<string, string> = {
  'GET /payments/list': `${SCHEMAS}PaymentListResponse`,
  'POST /payments/{payment_id}/cancel': `${SCHEMAS}PaymentsResponse`,
};

function getSchemaReference(message: any): string | undefined {
  return message?.content?.['application/json']?.schema?.$ref;
}

function checkQuery(document: OpenApiDocument, operation: any, url: URL): string[] {
  const query = Object.fromEntries(url.searchParams);
  // This schema is generated from the router's struct. The operation's own list differs from it.
  if (operation.name === 'GET /payments/list') {
    const constraints = { ...query, limit: Number(query.limit) };
    return document.validateValue(`${SCHEMAS}PaymentListConstraints`, constraints);
  }
  const knownNames = (operation.parameters ?? []).map((parameter: any) => parameter.name);
  return Object.keys(query)
    .filter((name) => !knownNames.includes(name))
    .map((name) => `unknown query parameter ${name}`);
}

function checkReply(document: OpenApiDocument, operation: any, exchange: Exchange): string[] {
  if (exchange.status >= 400) {
    // The router nests an error under `error` and sends `error_type` as `type`.
    const { type, ...fields } = exchange.replyBody.error;
    const error = { error_type: type, ...fields };
    return document.validateValue(`${SCHEMAS}GenericErrorResponseOpenApi`, error);
  }
  const reference =
    getSchemaReference(operation.responses[exchange.status]) ??
    UNATTACHED_REPLY_SCHEMAS[operation.name];
  if (!reference) return [`status ${exchange.status} has no schema`];
  return document.validateValue(reference, exchange.replyBody);
}

function checkExchange(document: OpenApiDocument, exchange: Exchange): string[] {
  const operation = document.findOperation(exchange.method, exchange.url.pathname);
  if (!operation) return [`${exchange.method} ${exchange.url.pathname}: unknown operation`];
  const requestReference = getSchemaReference(operation.requestBody);
  return [
    ...checkQuery(document, operation, exchange.url),
    ...(requestReference ? document.validateValue(requestReference, exchange.requestBody) : []),
    ...checkReply(document, operation, exchange),
  ].map((problem) => `${operation.name}: ${problem}`);
}

async function checkHyperswitch(path: string | undefined) {
  if (!path || !existsSync(path)) {
    throw new SetupError("Usage: npm run check:hyperswitch -- <Hyperswitch's v1 OpenAPI file>");
  }
  const document = loadOpenApiDocument(path);
  const { exchanges, webhooks } = await recordExchanges();
  const problems = new Set([
    ...exchanges.flatMap((exchange) => checkExchange(document, exchange)),
    ...webhooks.flatMap((webhook) => document.validateValue(`${SCHEMAS}OutgoingWebhook`, webhook)),
  ]);

  for (const problem of problems) console.error(problem);
  console.log(
    `${exchanges.length} requests with their replies, ${webhooks.length} webhooks: ` +
      `${problems.size} problems`,
  );
  process.exitCode = problems.size > 0 ? 1 : 0;
}

checkHyperswitch(process.argv[2]).catch(exitWithError);
