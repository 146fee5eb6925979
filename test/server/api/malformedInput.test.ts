import * as fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { beforeAll, describe, expect, test } from 'vitest';
import { API_ERRORS } from '../../../domain/errors';
import { idSchema } from '../../../domain/schemas/common';
import { setUpBackend } from '../../support/setUpBackend';
import {
  ALL_ROUTES,
  createSampleAccount,
  SESSION_ENDING_ROUTES,
  toInjectOptions,
  type SampleAccount,
  type SampleRequest,
} from './sampleRequests';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RANDOM_RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 5);
const INTERNALS =
  /node_modules|\.ts:\d|\bat \w+ \(|\b(SELECT|INSERT) |violates|FST_|[a-z]Error\b|postgres/;

const EXTREME_TEXTS = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\ud800',
  '\u202e',
  '🚌'.repeat(40),
  '９'.repeat(12),
  '9'.repeat(30),
  'a'.repeat(5000),
  '%',
  '\\',
  "'; --",
  '<b>"&',
  '=1+1',
  '__proto__',
  'constructor',
  '-1',
  '1e999',
  '2147483648',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '00000000-0000-0000-0000-000000000000',
  'saldika://',
  'saldika://[',
  'saldika://a b/ñ?%',
  'ñ@ñ.example',
];
const EXTREME_NUMBERS = [0, -1, 0.5, 1000, 100_000_000, 2 ** 31, 2 ** 53, 1e308];
const textArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...EXTREME_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const anyValueArbitrary = fc.oneof(fc.constantFrom(undefined, null), textArbitrary, fc.jsonValue());

/** Mostly of the type of `validValue`, as those values pass the schema and reach the handler. */
function createValueArbitrary(validValue: unknown): fc.Arbitrary<unknown> {
  if (typeof validValue === 'number') {
    return fc.oneof(fc.constantFrom(...EXTREME_NUMBERS), fc.nat(20_000), anyValueArbitrary);
  }
  if (typeof validValue !== 'string') return anyValueArbitrary;
  const variantArbitrary = fc.oneof(
    textArbitrary.map((suffix) => validValue + suffix),
    fc.constant(validValue.toUpperCase()),
  );
  return fc.oneof(textArbitrary, variantArbitrary, anyValueArbitrary);
}

const rawRequestArbitrary = fc.record({
  payload: fc.oneof(
    // Keeps the valid body.
    fc.constant(undefined),
    fc.constantFrom(
      '',
      '{',
      'null',
      '[]',
      '{"__proto__":{"a":1}}',
      '['.repeat(30_000) + ']'.repeat(30_000),
      `"${'a'.repeat(70_000)}"`,
    ),
    fc.json(),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  ),
  querySuffix: fc.constantFrom('', '&%', '&%00=%ff', '&limit=1&limit=2', '&__proto__[a]=1'),
  headers: fc.record(
    {
      'content-type': fc.constantFrom(
        'application/json',
        'text/plain',
        'multipart/form-data',
        'multipart/form-data; boundary=a',
        ';;',
      ),
      'accept-language': fc.string(),
      'x-forwarded-for': fc.oneof(fc.string(), fc.ipV4Extended(), fc.ipV6()),
    },
    { requiredKeys: [] },
  ),
});

const harness = setUpBackend();
let account: SampleAccount;

beforeAll(async () => {
  account = await createSampleAccount(harness);
});

async function expectCleanReply(route: string, options: InjectOptions) {
  const { statusCode, headers, body } = await harness.backend.server.api.inject(options);
  expect(statusCode, body).toBeLessThan(500);
  if (statusCode >= 400) expect(body).not.toMatch(INTERNALS);
  if (statusCode >= 400 && !String(headers['content-type']).startsWith('text/html')) {
    expect(JSON.parse(body)).toEqual({
      code: expect.toBeOneOf(Object.keys(API_ERRORS)),
      message: expect.any(String),
    });
  }
  // A limit or a sign-out would keep the next inputs from reaching the handler.
  if (statusCode === 429) await harness.db.deleteFrom('rateLimits').execute();
  if (statusCode === 204 && route in SESSION_ENDING_ROUTES) {
    account.accessToken = (await harness.signIn()).accessToken;
  }
}

/** `label` varies the seed, so that routes and fields do not all get the same values. */
function getRunOptions(label: string) {
  return { seed: SEED + fc.hash(label), numRuns: RANDOM_RUN_COUNT, unbiased: true };
}

async function fuzzField(route: string, part: keyof SampleRequest, field: string) {
  const buildRequest = ALL_ROUTES[route]!;
  const validValue = buildRequest(account)[part]![field];
  const extremeValues = typeof validValue === 'number' ? EXTREME_NUMBERS : EXTREME_TEXTS;
  // The schemas accept no extreme text as an id or a boolean, so random values suffice there.
  const isConstrained = idSchema.safeParse(validValue).success || typeof validValue === 'boolean';
  const examples = isConstrained
    ? []
    : extremeValues.map((value): [object] => [{ [field]: value }]);

  const mutationArbitrary = fc.record({ [field]: createValueArbitrary(validValue) });
  const property = fc.asyncProperty(mutationArbitrary, (mutation: object) => {
    const request = buildRequest(account);
    request[part] = { ...request[part], ...mutation };
    return expectCleanReply(route, toInjectOptions(route, request, account.accessToken));
  });
  const numRuns = examples.length + RANDOM_RUN_COUNT;
  await fc.assert(property, { ...getRunOptions(route + field), examples, numRuns });
}

describe.each(Object.entries(ALL_ROUTES))(
  '%s gives no 5xx and no internals',
  (route, buildRequest) => {
    test('for a malformed body, query or header', async () => {
      const property = fc.asyncProperty(
        rawRequestArbitrary,
        ({ payload, querySuffix, headers }) => {
          const options = toInjectOptions(
            route,
            { ...buildRequest(account), headers },
            account.accessToken,
          );
          return expectCleanReply(route, {
            ...options,
            url: options.url + querySuffix,
            payload: payload ?? options.payload,
          });
        },
      );
      await fc.assert(property, getRunOptions(route));
    });

    test('for an extreme value in any field', async () => {
      const request = buildRequest(account);
      for (const part of ['params', 'query', 'body'] as const) {
        for (const field of Object.keys(request[part] ?? {})) await fuzzField(route, part, field);
      }
      await expectCleanReply(route, toInjectOptions(route, request, account.accessToken));
    });
  },
);
