import type { CameraCapturedPicture } from 'expo-camera';
import { create } from 'zustand';

import type { Card, CardFacts, LinkMethod } from '../domain/schemas/cards';
import { createCardLink, fetchCardPreview } from '../services/api/cardLinking';
import { playHaptic } from '../services/haptics';
import { onSignOut } from './accountScope';
import { putCard } from './cardsStore';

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
  const card = await createCardLink({ number: facts.number, alias, linkMethod });
  putCard(card);
  clearCandidate();
  return card;
}

export async function readCardPhoto(photo: CameraCapturedPicture): Promise<string> {
  const { readNumberFromPhoto } = await import('../services/camera/photoReader');
  const number = await readNumberFromPhoto(photo);
  playHaptic('success');
  return number;
}
