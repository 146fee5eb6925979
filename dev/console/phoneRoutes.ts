import { z } from 'zod';
import type { Api } from '../../server/http/api';
import { SECOND_MS } from '../../server/time';
import { apduRequestSchema } from './cardRoutes';
import type { ConsoleContext } from './context';
import { phoneChangesSchema } from './phones';

const LONG_POLL_TIMEOUT_MS = 20 * SECOND_MS;

const params = z.object({ phoneId: z.string() });

export function registerPhoneRoutes(api: Api, { phones }: ConsoleContext): void {
  api.get('/phones/:phoneId', { schema: { params } }, async (request) =>
    phones.getState(request.params.phoneId),
  );
  api.patch('/phones/:phoneId', { schema: { params, body: phoneChangesSchema } }, (request) =>
    phones.updateState(request.params.phoneId, request.body),
  );
  api.post(
    '/phones/:phoneId/apdu',
    { schema: { params, body: apduRequestSchema } },
    async (request) => ({
      response: await phones.sendApdu(request.params.phoneId, request.body.command),
    }),
  );
  api.get('/phones/:phoneId/pushes', { schema: { params } }, (request, reply) => {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), LONG_POLL_TIMEOUT_MS);
    // A client that has disconnected must not take the pushes of its successor.
    reply.raw.once('close', () => {
      clearTimeout(timer);
      abortController.abort();
    });
    return phones.takePushes(request.params.phoneId, abortController.signal);
  });
}
