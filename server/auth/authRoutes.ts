import { z } from 'zod';
import { parseEmail, parseSignInCode } from '../../domain/input';
import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshRequestSchema,
  signInSchema,
} from '../../domain/schemas/auth';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { unwrapParseResult } from '../http/apiError';
import { negotiateLanguage } from '../text/language';
import { getClientKey } from './rateLimit';
import { endSession, refreshSession } from './sessions';
import { sendSignInCode, signInWithCode } from './signInCodes';
import type { SignInAttempt } from './signInLimits';

function parseAttempt(emailInput: string, ipAddress: string): SignInAttempt {
  return { email: unwrapParseResult(parseEmail(emailInput)), clientKey: getClientKey(ipAddress) };
}

export function registerAuthRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/auth/otp/request',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Send a sign-in code',
        body: codeRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const attempt = parseAttempt(request.body.email, request.ip);
      await sendSignInCode(context, attempt, negotiateLanguage(request));
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/otp/verify',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in or sign up with a code',
        body: codeVerificationSchema,
        response: { 200: signInSchema },
      },
    },
    async (request) => {
      const attempt = parseAttempt(request.body.email, request.ip);
      const code = unwrapParseResult(parseSignInCode(request.body.code));
      return signInWithCode(context, attempt, code, negotiateLanguage(request));
    },
  );

  api.post(
    '/auth/refresh',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Rotate the tokens',
        body: refreshRequestSchema,
        response: { 200: signInSchema },
      },
    },
    async ({ body }) => refreshSession(context, body.refreshToken),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this sign-in', response: { 204: z.undefined() } } },
    async ({ caller }, reply) => {
      await endSession(context.db, { id: caller.sessionId, userId: caller.userId });
      return reply.status(204).send();
    },
  );
}
