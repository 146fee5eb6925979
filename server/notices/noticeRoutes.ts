import { z } from 'zod';
import { idParamsSchema } from '../../domain/schemas/common';
import { noticeQuerySchema, noticeSchema, noticeUpdateSchema } from '../../domain/schemas/notices';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { listNotices, setAllNoticesRead, setNoticeRead } from './noticeQueries';

export function registerNoticeRoutes(api: Api, { db }: ServerContext): void {
  api.get(
    '/notices',
    {
      schema: {
        summary: 'List the inbox',
        querystring: noticeQuerySchema,
        response: { 200: z.array(noticeSchema) },
      },
    },
    async ({ caller, query }) => listNotices(db, caller, query),
  );

  api.patch(
    '/notices/:id',
    {
      schema: {
        summary: 'Mark a notice as read or unread',
        params: idParamsSchema,
        body: noticeUpdateSchema,
        response: { 200: noticeSchema },
      },
    },
    async ({ caller, params, body }) => setNoticeRead(db, caller, params.id, body.read),
  );

  api.post(
    '/notices/read-all',
    { schema: { summary: 'Mark all notices as read', response: { 204: z.undefined() } } },
    async ({ caller }, reply) => {
      await setAllNoticesRead(db, caller.userId);
      return reply.status(204).send();
    },
  );
}
