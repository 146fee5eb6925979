import { z } from 'zod';
import {
  notificationSettingsSchema,
  overviewSchema,
  pushTokenRequestSchema,
  userSchema,
  userUpdateSchema,
} from '../../domain/schemas/account';
import { consumeRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { HOUR_MS } from '../time';
import { deleteAccount } from './deleteAccount';
import { createExportStream } from './exportAccount';
import { getOverview } from './overview';
import { setPushToken } from './pushToken';
import { getUser, updateUser } from './users';

const EXPORT_LIMIT: RateLimit = { name: 'account-export', maxCount: 20, windowMs: HOUR_MS };

export function registerAccountRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/overview',
    { schema: { summary: 'Get what the app needs on opening', response: { 200: overviewSchema } } },
    async ({ caller }) => getOverview(context, caller.userId),
  );

  api.get(
    '/me',
    { schema: { summary: 'Get the account', response: { 200: userSchema } } },
    async ({ caller }) => getUser(context.db, caller.userId),
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change the language',
        body: userUpdateSchema,
        response: { 200: userSchema },
      },
    },
    async ({ caller, body }) => updateUser(context.db, caller.userId, body),
  );

  api.put(
    '/me/notification-settings',
    {
      schema: {
        summary: 'Choose which notices are pushed and mailed',
        body: notificationSettingsSchema,
        response: { 200: userSchema },
      },
    },
    async ({ caller, body }) => updateUser(context.db, caller.userId, body),
  );

  api.put(
    '/me/push-token',
    {
      schema: {
        summary: 'Register or clear the push token',
        body: pushTokenRequestSchema,
        response: { 200: userSchema },
      },
    },
    async ({ caller, body }) => setPushToken(context.db, caller, body.pushToken),
  );

  api.get(
    '/me/export',
    { schema: { summary: 'Download all data of the account as a JSON file' } },
    async ({ caller }, reply) => {
      await consumeRateLimit(context, EXPORT_LIMIT, caller.userId);
      const stream = await createExportStream(context, caller);
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="saldika-data.json"')
        .send(stream);
    },
  );

  api.delete(
    '/me',
    { schema: { summary: 'Delete the account', response: { 204: z.undefined() } } },
    async ({ caller }, reply) => {
      await deleteAccount(context, caller.userId);
      return reply.status(204).send();
    },
  );
}
