import type { NfcService } from '../../types/nfc';

function rejectAsUnsupported(): Promise<never> {
  return Promise.reject(new Error('A browser has no ISO-DEP reader.'));
}

/** Web NFC exchanges only NDEF messages, so no browser can reach a transit card. */
export function createDeviceNfc(): NfcService {
  return {
    getReader: async () => ({ status: 'absent', phoneModel: '' }),
    openSettings: rejectAsUnsupported,
    connect: rejectAsUnsupported,
    transceive: rejectAsUnsupported,
    release: async () => undefined,
  };
}
