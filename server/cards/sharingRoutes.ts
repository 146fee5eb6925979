import { z } from 'zod';
import { cardLinkSchema, cardLinkUpdateSchema, cardSchema } from '../../domain/schemas/cards';
import { idParamsSchema, idSchema } from '../../domain/schemas/common';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { getCard } from './cardQueries';
import { changeLinkRole, listOtherLinks, removeOtherLink, requestAccess } from './sharing';

const linkParamsSchema = idParamsSchema.extend({ linkId: idSchema });

export function registerSharingRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/cards/:id/access-request',
    { schema: { params: idParamsSchema, response: { 200: cardSchema } } },
    async ({ caller, params }) => {
      await requestAccess(context, caller.userId, params.id);
      return getCard(context, caller.userId, params.id);
    },
  );

  api.get(
    '/cards/:id/links',
    { schema: { params: idParamsSchema, response: { 200: z.array(cardLinkSchema) } } },
    ({ caller, params }) => listOtherLinks(context.db, caller.userId, params.id),
  );

  api.patch(
    '/cards/:id/links/:linkId',
    { schema: { params: linkParamsSchema, body: cardLinkUpdateSchema } },
    async ({ caller, params, body }, reply) => {
      await changeLinkRole(context, caller.userId, params, body.role);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/cards/:id/links/:linkId',
    { schema: { params: linkParamsSchema } },
    async ({ caller, params }, reply) => {
      await removeOtherLink(context, caller.userId, params);
      return reply.status(204).send();
    },
  );
}
