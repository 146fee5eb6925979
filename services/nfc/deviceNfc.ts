import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import type * as NfcLibrary from 'react-native-nfc-manager';

import type { NfcConnectResult, NfcReader, NfcService } from '../../types/nfc';

/** Android's default is under a second, which a card can exceed while it commits a write. */
const ANDROID_TRANSCEIVE_TIMEOUT_MS = 5_000;

/** The library initialises its native module on import, so it is loaded on first use. */
function loadLibrary(): Promise<typeof NfcLibrary> {
  return import('react-native-nfc-manager');
}

async function getReader(): Promise<NfcReader> {
  const { default: manager, NfcTech } = await loadLibrary();
  const phoneModel = modelName ?? '';
  if (!(await manager.isSupported(NfcTech.IsoDep))) return { status: 'absent', phoneModel };
  return { status: (await manager.isEnabled()) ? 'on' : 'off', phoneModel };
}

async function openSettings(): Promise<void> {
  const { default: manager } = await loadLibrary();
  // iOS has no NFC switch.
  if (Platform.OS === 'android') await manager.goToNfcSetting();
}

async function requestCard(prompt: string, signal: AbortSignal): Promise<NfcConnectResult> {
  const { default: manager, NfcAdapter, NfcError, NfcTech } = await loadLibrary();
  await manager.start();
  if (signal.aborted) return 'cancelled';

  try {
    const technology = await Promise.race([
      manager.requestTechnology(NfcTech.IsoDep, {
        alertMessage: prompt,
        // Reader mode keeps Android from pausing the app or offering the card to another one.
        isReaderModeEnabled: true,
        readerModeFlags:
          NfcAdapter.FLAG_READER_NFC_A |
          NfcAdapter.FLAG_READER_NFC_B |
          NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
      }),
      new Promise<null>((resolve) => signal.addEventListener('abort', () => resolve(null))),
    ]);
    if (signal.aborted) return 'cancelled';
    // Android resolves with null when it finds a tag and cannot connect to it.
    if (!technology) return 'no_card';
    if (Platform.OS === 'android') await manager.setTimeout(ANDROID_TRANSCEIVE_TIMEOUT_MS);
    return 'connected';
  } catch (error) {
    if (error instanceof NfcError.UserCancel) return 'cancelled';
    const isDenied =
      error instanceof NfcError.SecurityViolation || error instanceof NfcError.RadioDisabled;
    return isDenied ? 'denied' : 'no_card';
  }
}

async function transceive(command: Uint8Array): Promise<Uint8Array> {
  const { default: manager } = await loadLibrary();
  return Uint8Array.from(await manager.isoDepHandler.transceive([...command]));
}

async function releaseReader(errorMessage?: string): Promise<void> {
  const { default: manager } = await loadLibrary();
  if (errorMessage && Platform.OS === 'ios')
    await manager.invalidateSessionWithErrorIOS(errorMessage);
  else await manager.cancelTechnologyRequest();
}

export function createDeviceNfc(): NfcService {
  let lastRelease = Promise.resolve();

  return {
    getReader,
    openSettings,
    transceive,
    async connect({ prompt, signal }) {
      // Android leaves reader mode a second after a release, which would disable a newer request.
      await lastRelease;
      return requestCard(prompt, signal);
    },
    release(errorMessage) {
      // iOS rejects the call when the rider or the system has already closed the session.
      lastRelease = releaseReader(errorMessage).catch(() => undefined);
      return lastRelease;
    },
  };
}
