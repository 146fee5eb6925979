import { getDeviceServices } from '../services/deviceServices';
import type { NfcTapRequest } from '../services/nfc/relay';
import type { NfcTapOptions, NfcTapOutcome, NfcTapResult } from '../types/nfcTap';
import { cardsResource } from './cardsStore';
import { previewCard } from './linkCardStore';
import { getTopUpResource } from './topUpsStore';

async function runTap(request: NfcTapRequest, options: NfcTapOptions): Promise<NfcTapResult> {
  const { relayTap } = await import('../services/nfc/relay');
  return relayTap(getDeviceServices().nfc, request, options);
}

/** Reads a card's number and prepares its link preview. */
export async function previewCardByNfc(options: NfcTapOptions): Promise<NfcTapOutcome> {
  const { outcome, cardNumber } = await runTap({ purpose: 'read' }, options);
  if (cardNumber !== null) await previewCard(cardNumber, 'nfc');
  return outcome;
}

export async function refreshCardByNfc(
  expectedNumber: string,
  options: NfcTapOptions,
): Promise<NfcTapOutcome> {
  const { outcome, cardNumber } = await runTap({ purpose: 'read' }, options);
  if (outcome !== 'read') return outcome;
  if (cardNumber !== expectedNumber) return 'wrong_card';
  await reloadCards();
  return outcome;
}

export async function loadTopUpByNfc(
  topUpId: string,
  options: NfcTapOptions,
): Promise<NfcTapOutcome> {
  const topUpResource = getTopUpResource(topUpId);
  try {
    const { outcome } = await runTap({ purpose: 'load', topUpId }, options);
    // The cards load first, so that the success screen never shows the old balance.
    if (outcome === 'applied') await reloadCards();
    return outcome;
  } finally {
    // Also after a failed request: the card may have been written before the reply was lost.
    topUpResource.invalidate();
    await topUpResource.load();
  }
}

function reloadCards(): Promise<void> {
  cardsResource.invalidate();
  return cardsResource.load();
}
