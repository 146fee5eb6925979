import { base16 } from 'rfc4648';

import type { NfcService } from '../../types/nfc';
import { createPhoneClient } from './phoneClient';

const POLL_INTERVAL_MS = 250;

/** An NFC reader that reaches the card which lies on the dev console's stand-in phone. */
export function createStandInNfc(devConsoleUrl: string): NfcService {
  const phone = createPhoneClient(devConsoleUrl);

  return {
    async getReader() {
      const { nfc, model } = await phone.getState();
      return { status: nfc, phoneModel: model };
    },
    openSettings: () => phone.updateState({ nfc: 'on' }),
    async connect({ signal }) {
      while (!signal.aborted) {
        const { nfc, cardNumber } = await phone.getState();
        if (nfc !== 'on') return 'denied';
        if (cardNumber !== null) return 'connected';
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      return 'cancelled';
    },
    transceive: async (command) => base16.parse(await phone.sendApdu(base16.stringify(command))),
    release: async () => undefined,
  };
}
