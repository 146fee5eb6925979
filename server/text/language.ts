import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { LANGUAGES, type Language } from '../../domain/limits';

const DEFAULT_LANGUAGE: Language = 'en';

/** Returns the supported language that the Accept-Language header prefers. */
export function negotiateLanguage(request: Pick<FastifyRequest, 'headers'>): Language {
  const preferred = new Negotiator(request).language([...LANGUAGES]);
  return LANGUAGES.find((language) => language === preferred) ?? DEFAULT_LANGUAGE;
}
