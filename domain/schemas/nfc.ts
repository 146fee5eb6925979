import { z } from 'zod';
import { createTextSchema, idSchema } from './common';

const apduListSchema = z.array(z.string().regex(/^([0-9a-fA-F]{2}){0,1024}$/)).max(32);

export const nfcOutcomeSchema = z.enum([
  'read',
  'applied',
  'not_written',
  'in_doubt',
  'wrong_card',
  'refused',
]);

/** A `load` takes a paid NFC top-up, or an online one that waits for a bus. */
export const nfcSessionRequestSchema = z.object({
  purpose: z.enum(['read', 'load']),
  topUpId: idSchema.nullish(),
  phoneModel: createTextSchema(100),
});

export const nfcCommandsSchema = z.object({ seq: z.int(), commands: apduListSchema });
export const nfcSessionSchema = nfcCommandsSchema.extend({ id: idSchema });

/** `seq` repeats the number of the commands that it answers. A repeated step replays its reply. */
export const nfcStepRequestSchema = z.object({
  seq: z.int().min(0).max(1000),
  responses: apduListSchema,
  error: z.literal('tag_lost').optional(),
});

/**
 * `cardNumber` is set once the card system has verified the card. Linking that number within 15
 * minutes counts as a verified read. An interrupted `read` ends as `not_written`.
 */
const nfcResultSchema = z.object({
  outcome: nfcOutcomeSchema,
  cardNumber: z.string().nullable(),
});

export const nfcStepReplySchema = z.union([nfcCommandsSchema, nfcResultSchema]);

export type NfcOutcome = z.infer<typeof nfcOutcomeSchema>;
export type NfcSessionRequest = z.infer<typeof nfcSessionRequestSchema>;
export type NfcCommands = z.infer<typeof nfcCommandsSchema>;
export type NfcSession = z.infer<typeof nfcSessionSchema>;
export type NfcStepRequest = z.infer<typeof nfcStepRequestSchema>;
export type NfcResult = z.infer<typeof nfcResultSchema>;
export type NfcStepReply = z.infer<typeof nfcStepReplySchema>;
