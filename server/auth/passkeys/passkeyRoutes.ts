import { z } from 'zod';
import {
  passkeyExchangeSchema,
  passkeySchema,
  passkeyStartRequestSchema,
  passkeyStartSchema,
  signInSchema,
} from '../../../domain/schemas/auth';
import { idParamsSchema } from '../../../domain/schemas/common';
import type { ServerContext } from '../../context';
import type { Api } from '../../http/api';
import { negotiateLanguage } from '../../text/language';
import { HOUR_MS } from '../../time';
import { consumeRateLimit, getClientKey, type RateLimit } from '../rateLimit';
import { startFlow } from './flows';
import { confirmPasskey, deletePasskey, listPasskeys, signInWithPasskey } from './passkeys';

const SIGN_IN_LIMIT_PER_CLIENT: RateLimit = {
  name: 'passkey-sign-in',
  maxCount: 10_000,
  windowMs: HOUR_MS,
};
const REGISTRATION_LIMIT: RateLimit = {
  name: 'passkey-registration',
  maxCount: 20,
  windowMs: HOUR_MS,
};

/** The routes that the app calls. */
export function registerPasskeyRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/auth/passkey/start',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Start a passkey sign-in',
        body: passkeyStartRequestSchema,
        response: { 200: passkeyStartSchema },
      },
    },
    async (request) => {
      await consumeRateLimit(context, SIGN_IN_LIMIT_PER_CLIENT, getClientKey(request.ip));
      return startFlow(context, request.body, {
        userId: null,
        language: negotiateLanguage(request),
      });
    },
  );

  api.post(
    '/auth/passkey/exchange',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Exchange a hand-off code for a sign-in',
        body: passkeyExchangeSchema,
        response: { 200: signInSchema },
      },
    },
    async ({ body }) => signInWithPasskey(context, body),
  );

  api.get(
    '/me/passkeys',
    { schema: { summary: 'List the passkeys', response: { 200: z.array(passkeySchema) } } },
    async ({ caller }) => listPasskeys(context.db, caller.userId),
  );

  api.post(
    '/me/passkeys',
    {
      schema: {
        summary: 'Start adding a passkey',
        body: passkeyStartRequestSchema,
        response: { 200: passkeyStartSchema },
      },
    },
    async ({ caller, body }) => {
      await consumeRateLimit(context, REGISTRATION_LIMIT, caller.userId);
      return startFlow(context, body, caller);
    },
  );

  api.post(
    '/me/passkeys/confirm',
    {
      schema: {
        summary: 'Exchange a hand-off code for the new passkey',
        body: passkeyExchangeSchema,
        response: { 201: passkeySchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.status(201).send(await confirmPasskey(context, caller.userId, body)),
  );

  api.delete(
    '/me/passkeys/:id',
    {
      schema: {
        summary: 'Remove a passkey',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params }, reply) => {
      await deletePasskey(context.db, caller.userId, params.id);
      return reply.status(204).send();
    },
  );
}
