import type { CameraCapturedPicture } from 'expo-camera';
import { create } from 'zustand';

import type { Card, CardFacts, LinkMethod } from '../domain/schemas/cards';
import { createCardLink, fetchCardPreview } from '../services/api/cardLinking';
import { playHaptic } from '../services/haptics';
import { hasErrorCode } from '../utils/apiError';
import { onSignOut } from './accountScope';
import { cardsResource, putCard } from './cardsStore';

/** A card that the server has validated and the rider has yet to confirm. */
export interface LinkCandidate {
  facts: CardFacts;
  linkMethod: LinkMethod;
}

export const useLinkCardStore = create<{ candidate: LinkCandidate | null }>(() => ({
  candidate: null,
}));

function clearCandidate(): void {
  useLinkCardStore.setState({ candidate: null });
}

onSignOut(clearCandidate);

export async function previewCard(number: string, linkMethod: LinkMethod): Promise<void> {
  useLinkCardStore.setState({ candidate: { facts: await fetchCardPreview(number), linkMethod } });
}

export async function linkCard(
  { facts, linkMethod }: LinkCandidate,
  alias: string | null,
): Promise<Card> {
  const card = await createCardLink({ number: facts.number, alias, linkMethod }).catch(
    (error: unknown) => recoverLinkedCard(facts.number, error),
  );
  putCard(card);
  clearCandidate();
  return card;
}

/** After a valid preview, `card_already_linked` means that an earlier attempt lost only its reply. */
async function recoverLinkedCard(number: string, error: unknown): Promise<Card> {
  if (!hasErrorCode(error, 'card_already_linked')) throw error;
  await cardsResource.load();
  const card = cardsResource.getData()?.find((linkedCard) => linkedCard.number === number);
  if (!card) throw error;
  return card;
}

export async function readCardPhoto(photo: CameraCapturedPicture): Promise<string> {
  const { readNumberFromPhoto } = await import('../services/camera/photoReader');
  const number = await readNumberFromPhoto(photo);
  playHaptic('success');
  return number;
}
