import { z } from 'zod';
import { ruleStatusSchema } from './chargeRules';
import {
  calendarDateSchema,
  centsSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  signedCentsSchema,
} from './common';
import { topUpSchema } from './topUps';

export const cardModelSchema = z.enum(['standard', 'personalised', 'qr']);
export const profileCodeSchema = z.enum([
  'general',
  'youth',
  'senior',
  'child',
  'large_family',
  'other',
]);
const linkMethodSchema = z.enum(['manual', 'nfc', 'photo', 'qr']);

/** `holder` and `approved` may read trips. `requested` has asked the holder for approval. */
const linkRoleSchema = z.enum(['holder', 'approved', 'requested', 'linked']);

/** What the card system records about a card. `POST /cards/validate` returns this. */
export const cardFactsSchema = z.object({
  number: z.string().regex(/^\d{6,32}$/),
  model: cardModelSchema,
  isPhysical: z.boolean(),
  isPersonalised: z.boolean(),
  status: z.enum(['active', 'blocked', 'expired', 'unknown']),
  profileCode: profileCodeSchema,
  cardExpiry: calendarDateSchema,
  walletBalanceCents: signedCentsSchema,
  passProductId: createTextSchema(100).nullable(),
  passName: createTextSchema(200).nullable(),
  passExpiry: calendarDateSchema.nullable().describe('Last valid day; it may be in the past'),
  queuedPass: z
    .object({
      passProductId: createTextSchema(100),
      passName: createTextSchema(200),
      startDate: calendarDateSchema,
      endDate: calendarDateSchema,
    })
    .nullable()
    .describe('A loaded renewal that starts after the current pass'),
});

const pendingTopUpSchema = topUpSchema
  .pick({
    kind: true,
    amountCents: true,
    channel: true,
    state: true,
    passName: true,
    passStartDate: true,
    isInDoubt: true,
    readyAt: true,
    createdAt: true,
  })
  .extend({ id: idSchema.nullable().describe('null when another account paid') });

export const cardSchema = cardFactsSchema.extend({
  id: idSchema,
  userId: idSchema,
  alias: z.string().nullable(),
  lastSyncedAt: instantSchema.describe('When the card system last confirmed these values'),
  linkMethod: linkMethodSchema,
  role: linkRoleSchema,
  pendingTopUps: z.array(pendingTopUpSchema).describe('Paid by any account and not yet loaded'),
  openWalletCents: centsSchema.describe('Sum of the open wallet top-ups, unpaid ones included'),
  autoRecharge: ruleStatusSchema,
  passRenewal: ruleStatusSchema,
  lowBalanceAlertCents: centsSchema.nullable(),
  lastTopUpCents: centsSchema.nullable().describe('Last manual wallet top-up by this account'),
  lostAt: instantSchema.nullable(),
  canReportLost: z.boolean().describe('May call `PUT` and `DELETE /cards/:id/lost`'),
});

/** Number and alias are checked by the parsers in `domain/`, which name the cause of an error. */
export const linkCardRequestSchema = z.object({
  number: z.string().max(200),
  alias: z.string().nullish(),
  linkMethod: linkMethodSchema.optional(),
});

/** `PATCH /cards/:id`. An absent field is left unchanged. */
export const cardUpdateSchema = z.object({
  alias: z.string().nullish(),
  lowBalanceAlertCents: centsSchema.nullish(),
});

/**
 * `GET /cards/:id/links` lists the links of the other accounts, for the holder, who changes one
 * with `PATCH` or `DELETE /cards/:id/links/:linkId`. Others `POST /cards/:id/access-request`.
 */
export const cardLinkSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: linkRoleSchema,
  linkedAt: instantSchema,
});

/** `approved` approves, `linked` revokes or declines, and `holder` hands the card over. */
export const cardLinkUpdateSchema = z.object({ role: linkRoleSchema.exclude(['requested']) });

export const tripSchema = z.object({
  cardId: idSchema,
  at: instantSchema,
  line: createTextSchema(200),
  stop: createTextSchema(200).nullable(),
  fareCents: centsSchema,
});

export const cardTopUpSchema = z.object({
  cardId: idSchema,
  at: instantSchema,
  amountCents: centsSchema,
  source: createTextSchema(200).describe('`online`, `nfc`, `kiosk`, or the name of a sales point'),
});

export type Card = z.infer<typeof cardSchema>;
export type CardFacts = z.infer<typeof cardFactsSchema>;
export type CardStatus = Card['status'];
export type LinkMethod = Card['linkMethod'];
export type LinkRole = Card['role'];
export type PendingTopUp = z.infer<typeof pendingTopUpSchema>;
export type LinkCardRequest = z.infer<typeof linkCardRequestSchema>;
export type CardUpdate = z.infer<typeof cardUpdateSchema>;
export type CardLink = z.infer<typeof cardLinkSchema>;
export type CardLinkUpdate = z.infer<typeof cardLinkUpdateSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type CardTopUp = z.infer<typeof cardTopUpSchema>;
