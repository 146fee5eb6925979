import { z } from 'zod';
import type { GatewaySettings } from '../gateways/createGateways';
import type { ServerSettings } from '../serverSettings';
import { SECOND_MS } from '../time';

const MIN_SECRET_KEY_LENGTH = 32;
/** One step makes up to three calls, and has to end within the lease of its top-up. */
const MAX_GATEWAY_TIMEOUT_MS = 6 * SECOND_MS;
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;

/** The message lists each missing or invalid variable by name, and never quotes a value. */
export class SettingsError extends Error {
  override name = 'SettingsError';
}

export interface ProductionSettings {
  databaseUrl: string;
  databasePoolSize: number;
  apiAddress: { host: string; port: number };
  metricsAddress: { host: string; port: number };
  logLevel: (typeof LOG_LEVELS)[number];
  server: ServerSettings;
  gateways: GatewaySettings;
}

function isSecureOrigin(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, origin, href } = new URL(text);
  const isLoopback = protocol === 'http:' && ['localhost', '127.0.0.1'].includes(hostname);
  return (protocol === 'https:' || isLoopback) && href === `${origin}/`;
}

const portSchema = z.coerce.number().int().min(1).max(65_535);
const countSchema = z.coerce.number().int().min(1);
const serviceUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' });
const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const appUrlSchema = z
  .string()
  .regex(/^(https?:\/\/[^/]|(?!https?:)[a-z][a-z\d+.-]*:\/\/)/, 'must list URLs such as saldika://')
  .transform((url) => (url.endsWith('/') ? url : `${url}/`));
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('none')], {
  error: 'must list IP addresses or CIDR ranges, or be "none"',
});

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: z.string().refine(isSecureOrigin, 'must be an https:// origin with no path'),
  SECRET_KEY: z
    .string()
    .min(MIN_SECRET_KEY_LENGTH, `must have at least ${MIN_SECRET_KEY_LENGTH} characters`),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)),
  CARD_SYSTEM_URL: serviceUrlSchema,
  CARD_SYSTEM_API_KEY: z.string(),
  HYPERSWITCH_URL: serviceUrlSchema,
  HYPERSWITCH_API_KEY: z.string(),
  HYPERSWITCH_WEBHOOK_SECRET: z.string(),
  HYPERSWITCH_PROFILE_ID: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  RECEIPT_ISSUER_NAME: z.string(),
  RECEIPT_ISSUER_TAX_ID: z.string(),
  RECEIPT_ISSUER_ADDRESS: z.string(),
  RECEIPT_TAX_PERCENT: z.string().regex(/^\d{1,2}(\.\d{1,2})?$/, 'must be a number such as 5.5'),
  APP_URLS: listSchema.pipe(z.array(appUrlSchema)).default(['saldika://']),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.default(9464),
  LOG_LEVEL: z.enum(LOG_LEVELS).default('info'),
  DATABASE_POOL_SIZE: countSchema.default(10),
  WORKER_CONCURRENCY: countSchema.default(16),
  GATEWAY_TIMEOUT_MS: countSchema.max(MAX_GATEWAY_TIMEOUT_MS).default(5 * SECOND_MS),
  MAX_EVENT_LOOP_DELAY_MS: z.coerce.number().int().min(0).default(500),
});

/** A variable that is empty or blank counts as missing. */
function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.Dict<string>,
): z.output<Schema> {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return values[name] === undefined ? `${name} is missing` : `${name} is invalid: ${message}`;
  });
  throw new SettingsError([...new Set(problems)].join('\n'));
}

export function readDatabaseUrl(environment: NodeJS.Dict<string>): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readSettings(environment: NodeJS.Dict<string>): ProductionSettings {
  const values = parseEnvironment(environmentSchema, environment);
  const timeoutMs = values.GATEWAY_TIMEOUT_MS;
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    apiAddress: { host: values.HOST, port: values.PORT },
    metricsAddress: { host: values.METRICS_HOST, port: values.METRICS_PORT },
    logLevel: values.LOG_LEVEL,
    server: {
      publicUrl: new URL(values.PUBLIC_URL).origin,
      appUrls: values.APP_URLS,
      secretKey: values.SECRET_KEY,
      trustedProxies: values.TRUSTED_PROXIES.filter((proxy) => proxy !== 'none'),
      receiptIssuer: {
        name: values.RECEIPT_ISSUER_NAME,
        taxId: values.RECEIPT_ISSUER_TAX_ID,
        address: values.RECEIPT_ISSUER_ADDRESS,
        taxRateBasisPoints: Math.round(Number(values.RECEIPT_TAX_PERCENT) * 100),
      },
      workerConcurrency: values.WORKER_CONCURRENCY,
      maxEventLoopDelayMs: values.MAX_EVENT_LOOP_DELAY_MS,
    },
    gateways: {
      cardSystem: {
        baseUrl: values.CARD_SYSTEM_URL,
        apiKey: values.CARD_SYSTEM_API_KEY,
        timeoutMs,
      },
      hyperswitch: {
        baseUrl: values.HYPERSWITCH_URL,
        apiKey: values.HYPERSWITCH_API_KEY,
        webhookSecret: values.HYPERSWITCH_WEBHOOK_SECRET,
        profileId: values.HYPERSWITCH_PROFILE_ID,
        timeoutMs,
      },
      smtp: { url: values.SMTP_URL, from: values.MAIL_FROM, timeoutMs: SMTP_TIMEOUT_MS },
    },
  };
}
