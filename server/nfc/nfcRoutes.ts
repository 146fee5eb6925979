import { idParamsSchema } from '../../domain/schemas/common';
import {
  nfcSessionRequestSchema,
  nfcSessionSchema,
  nfcStepReplySchema,
  nfcStepRequestSchema,
} from '../../domain/schemas/nfc';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { relayNfcStep, startNfcSession } from './nfcSessions';

export function registerNfcRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/nfc/sessions',
    { schema: { body: nfcSessionRequestSchema, response: { 200: nfcSessionSchema } } },
    ({ caller, body }) => startNfcSession(context, caller.userId, body),
  );

  api.post(
    '/nfc/sessions/:id/steps',
    {
      schema: {
        params: idParamsSchema,
        body: nfcStepRequestSchema,
        response: { 200: nfcStepReplySchema },
      },
    },
    ({ caller, params, body }) => relayNfcStep(context, caller.userId, params.id, body),
  );
}
