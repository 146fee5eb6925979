import { z } from 'zod';
import { hasControlCharacters } from '../input';

const MAX_CENTS = 100_000_000;
const MAX_PAGE_SIZE = 200;

export const idSchema = z.guid();
export const instantSchema = z.iso.datetime();
export const calendarDateSchema = z.iso.date();
export const centsSchema = z.int().min(0).max(MAX_CENTS);
export const signedCentsSchema = z.int().min(-MAX_CENTS).max(MAX_CENTS);

/** Single-line text that PostgreSQL can store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !hasControlCharacters(text), 'must not contain control characters');
}

export const returnUrlSchema = createTextSchema(500);
export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
  before: idSchema.optional(),
});

export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
