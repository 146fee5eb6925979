import { parseAlias } from '../domain/input';
import type { Card } from '../domain/schemas/cards';
import {
  deleteCard,
  deleteLostReport,
  fetchCardTopUps,
  fetchTrips,
  patchCard,
  putLostReport,
} from '../services/api/cardDetail';
import { ApiError } from '../utils/apiError';
import { ignoreNotFound } from '../utils/ignoreNotFound';
import { putCard, removeCard, syncCards } from './cardsStore';
import { overviewResource } from './overviewStore';
import { createKeyedResource } from './resource/createKeyedResource';
import { createResource } from './resource/createResource';
import { getTopUpListResource } from './topUpsStore';

// Neither history has a cache key: a card's movements are never written to the device.
export const getTripsResource = createKeyedResource((cardId) =>
  createResource({ fetchData: () => fetchTrips(cardId) }),
);
export const getCardTopUpsResource = createKeyedResource((cardId) =>
  createResource({ fetchData: () => fetchCardTopUps(cardId) }),
);

/** Reads the card system, then marks the card's three lists as stale. */
export async function refreshCardDetail(cardId: string): Promise<void> {
  await syncCards();
  getTripsResource(cardId).invalidate();
  getCardTopUpsResource(cardId).invalidate();
  getTopUpListResource({ cardId }).invalidate();
}

export async function renameCard(cardId: string, typedAlias: string): Promise<void> {
  const alias = parseAlias(typedAlias);
  if (!alias.ok) throw new ApiError(alias.code);
  putCard(await patchCard(cardId, { alias: alias.value }));
}

export async function saveLowBalanceAlert(
  cardId: string,
  lowBalanceAlertCents: Card['lowBalanceAlertCents'],
): Promise<void> {
  putCard(await patchCard(cardId, { lowBalanceAlertCents }));
}

export async function unlinkCard(cardId: string): Promise<void> {
  await deleteCard(cardId).catch(ignoreNotFound);
  removeCard(cardId);
  overviewResource.invalidate();
}

export async function reportCardLost(cardId: string): Promise<void> {
  putCard(await putLostReport(cardId));
}

export async function reportCardFound(cardId: string): Promise<void> {
  putCard(await deleteLostReport(cardId));
}
