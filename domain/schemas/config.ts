import { z } from 'zod';
import { cardModelSchema, profileCodeSchema } from './cards';
import { calendarDateSchema, centsSchema, createTextSchema } from './common';

export const operatorConfigSchema = z.object({
  cardNumberLength: z.int().min(6).max(32),
  checkDigit: z.enum(['luhn', 'none']),
  cardLinkPrefix: createTextSchema(200)
    .nullable()
    .describe('Start of the link in the QR code of a card; the number follows it'),
  minTopUpCents: centsSchema.default(500),
  maxTopUpCents: centsSchema.default(10_000),
  maxBalanceCents: centsSchema.default(15_000),
  timeZone: createTextSchema(64),
  approvedPhoneModels: z.array(createTextSchema(100)),
  photoReadableModels: z.array(cardModelSchema),
  fareCentsByProfile: z.partialRecord(profileCodeSchema, centsSchema),
  contact: z.object({
    name: createTextSchema(200),
    phone: createTextSchema(40),
    email: createTextSchema(254),
  }),
});

export const passProductIdSchema = createTextSchema(100).min(1);

export const passProductSchema = z.object({
  id: passProductIdSchema,
  name: createTextSchema(200),
  durationDays: z.int().min(1),
  priceCents: centsSchema,
  allowedProfiles: z.array(profileCodeSchema),
});

/** `GET /cards/:id/pass-quote?passProductId=`. Fails with the code of a violated pass rule. */
export const passQuoteSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.describe('Last valid day'),
  priceCents: centsSchema,
  daysAtRisk: z.int().describe('Days of the pass that fall after the expiry of the card'),
});

export type OperatorConfig = z.infer<typeof operatorConfigSchema>;
export type PassProduct = z.infer<typeof passProductSchema>;
export type PassQuote = z.infer<typeof passQuoteSchema>;
