import type { CardLinkUpdate } from '../domain/schemas/cards';
import {
  deleteCardLink,
  fetchCardLinks,
  patchCardLink,
  postAccessRequest,
} from '../services/api/cardSharing';
import { ignoreNotFound } from '../utils/ignoreNotFound';
import { cardsResource, putCard } from './cardsStore';
import { createKeyedResource } from './resource/createKeyedResource';
import { createResource } from './resource/createResource';

/** The other accounts' links to a card. Only its holder may load them. */
export const getCardLinksResource = createKeyedResource((cardId) =>
  createResource({ fetchData: () => fetchCardLinks(cardId) }),
);

export async function requestCardAccess(cardId: string): Promise<void> {
  putCard(await postAccessRequest(cardId));
}

export async function changeLinkRole(
  cardId: string,
  linkId: string,
  role: CardLinkUpdate['role'],
): Promise<void> {
  await patchCardLink(cardId, linkId, { role });
  // A hand-over also changes the role of this account.
  if (role === 'holder') await cardsResource.load();
  getCardLinksResource(cardId).updateData((links) =>
    links.map((link) => (link.id === linkId ? { ...link, role } : link)),
  );
}

export async function removeCardLink(cardId: string, linkId: string): Promise<void> {
  await deleteCardLink(cardId, linkId).catch(ignoreNotFound);
  getCardLinksResource(cardId).updateData((links) => links.filter(({ id }) => id !== linkId));
  cardsResource.invalidate();
}
