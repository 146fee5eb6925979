import type { PassQuote } from '../domain/schemas/config';
import { fetchPassProducts, fetchPassQuote } from '../services/api/passes';
import { createKeyedResource } from './resource/createKeyedResource';
import { createResource, type Resource } from './resource/createResource';

/** The products that the card with this id may load. */
export const getPassProductsResource = createKeyedResource((cardId) =>
  createResource({ fetchData: () => fetchPassProducts(cardId) }),
);

const getCardQuoteResources = createKeyedResource((cardId) =>
  createKeyedResource((productId) =>
    createResource({ fetchData: () => fetchPassQuote(cardId, productId) }),
  ),
);

export function getPassQuoteResource(cardId: string, productId: string): Resource<PassQuote> {
  return getCardQuoteResources(cardId)(productId);
}
