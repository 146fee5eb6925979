import { create } from 'zustand';

import { getDeviceServices } from '../services/deviceServices';
import type { NfcReader } from '../types/nfc';

const ABSENT_READER: NfcReader = { status: 'absent', phoneModel: '' };

export const useNfcReaderStore = create<{ reader: NfcReader | undefined }>(() => ({
  reader: undefined,
}));

/** Never rejects: if the query fails, the last known state stays, or else NFC is not offered. */
export async function refreshNfcReader(): Promise<void> {
  const reader = await getDeviceServices()
    .nfc.getReader()
    .catch(() => useNfcReaderStore.getState().reader ?? ABSENT_READER);
  useNfcReaderStore.setState({ reader });
}

export async function openNfcSettings(): Promise<void> {
  await getDeviceServices().nfc.openSettings();
  await refreshNfcReader();
}
