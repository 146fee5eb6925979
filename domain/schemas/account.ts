import { z } from 'zod';
import { LANGUAGES } from '../limits';
import { createTextSchema, idSchema, instantSchema, returnUrlSchema } from './common';
import { operatorConfigSchema } from './config';
import { topUpSchema } from './topUps';

const languageSchema = z.enum(LANGUAGES);

/** `GET /me`, and the reply of each route that changes it. `GET /me/export` is a JSON file. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: instantSchema,
  notifyAutoRecharge: z.boolean(),
  notifyService: z.boolean(),
  pushToken: z.string().nullable(),
  language: languageSchema.describe('Taken from Accept-Language at sign-up'),
});

/** `PATCH /me`. */
export const userUpdateSchema = userSchema.pick({ language: true });

/** `PUT /me/notification-settings`. */
export const notificationSettingsSchema = userSchema
  .pick({ notifyAutoRecharge: true, notifyService: true })
  .partial();

/** `PUT /me/push-token`. */
export const pushTokenRequestSchema = z.object({
  pushToken: createTextSchema(1024).min(1).nullable(),
});

export const paymentMethodSchema = z.object({
  id: idSchema,
  brand: z.string(),
  last4: z.string(),
  expiryMonth: z.int(),
  expiryYear: z.int(),
  isDefault: z.boolean(),
});

/** `POST /me/payment-methods`. The next `GET /me/payment-methods` looks the result up. */
export const paymentMethodSetupRequestSchema = z.object({ returnUrl: returnUrlSchema.nullish() });
export const paymentMethodSetupSchema = z.object({ checkoutUrl: z.string() });

/** `PATCH /me/payment-methods/:id` returns the whole list. */
export const paymentMethodUpdateSchema = z.object({ isDefault: z.literal(true) });

/** `GET /overview`: all that the app needs on opening, beside `GET /cards`. */
export const overviewSchema = z.object({
  user: userSchema,
  config: operatorConfigSchema,
  serverTime: instantSchema,
  unreadNoticeCount: z.int().describe('Counted up to 100'),
  recentTopUps: z.array(topUpSchema).describe('The newest four'),
  unfinishedTopUps: z.array(topUpSchema).describe('Unpaid purchases, and unwritten NFC top-ups'),
  paymentMethods: z.array(paymentMethodSchema),
});

export type User = z.infer<typeof userSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;
export type PaymentMethodSetup = z.infer<typeof paymentMethodSetupSchema>;
export type Overview = z.infer<typeof overviewSchema>;
