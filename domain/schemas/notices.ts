import { z } from 'zod';
import { idSchema, instantSchema, pageQuerySchema } from './common';

const noticeKindSchema = z.enum([
  'auto_charge_made',
  'rule_paused',
  'rule_replaced',
  'monthly_limit_reached',
  'top_up_applied',
  'top_up_refunded',
  'top_up_uncollected',
  'low_balance',
  'pass_ending',
  'card_expiring',
  'payment_method_expiring',
  'card_linked_by_other',
  'access_requested',
  'role_changed',
  'link_removed',
  'card_lost',
  'card_found',
  'operator_message',
]);

/** `title` and `body` are in the language of the account. */
export const noticeSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(['auto_recharge', 'service']),
  kind: noticeKindSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
  read: z.boolean(),
  cardId: idSchema.nullable(),
  topUpId: idSchema.nullable(),
});

/** `GET /notices`. */
export const noticeQuerySchema = pageQuerySchema.extend({ unread: z.stringbool().optional() });

/** `PATCH /notices/:id` returns the notice. `POST /notices/read-all` marks all and returns 204. */
export const noticeUpdateSchema = z.object({ read: z.boolean() });

export type Notice = z.infer<typeof noticeSchema>;
export type NoticeKind = Notice['kind'];
