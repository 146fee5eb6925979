import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'axios';

import type { Notice } from '../../domain/schemas/notices';
import type { NfcStatus } from '../../types/nfc';

/** A test stores its own id under this key, so that parallel tests don't share a phone. */
const PHONE_ID_KEY = 'dev.phoneId';
const REQUEST_TIMEOUT_MS = 10_000;

interface PhoneState {
  model: string;
  nfc: NfcStatus;
  pushPermission: 'granted' | 'denied';
  /** The card that lies on the phone. */
  cardNumber: string | null;
}

interface PhoneClient {
  getPhoneId(): Promise<string>;
  getState(): Promise<PhoneState>;
  updateState(changes: Partial<PhoneState>): Promise<void>;
  /** Takes and returns hex. Rejects when no card lies on the phone. */
  sendApdu(command: string): Promise<string>;
  /** Long-polls for the notices that were pushed to the phone. */
  takePushes(signal: AbortSignal): Promise<Notice[]>;
}

async function getPhoneId(): Promise<string> {
  return (await AsyncStorage.getItem(PHONE_ID_KEY)) ?? 'default';
}

async function getPhonePath(): Promise<string> {
  return `/phones/${encodeURIComponent(await getPhoneId())}`;
}

/** A client for the stand-in phone that the dev console serves. */
export function createPhoneClient(devConsoleUrl: string): PhoneClient {
  const http = create({ baseURL: devConsoleUrl, timeout: REQUEST_TIMEOUT_MS });

  return {
    getPhoneId,
    async getState() {
      return (await http.get<PhoneState>(await getPhonePath())).data;
    },
    async updateState(changes) {
      await http.patch(await getPhonePath(), changes);
    },
    async sendApdu(command) {
      const path = `${await getPhonePath()}/apdu`;
      return (await http.post<{ response: string }>(path, { command })).data.response;
    },
    async takePushes(signal) {
      return (await http.get<Notice[]>(`${await getPhonePath()}/pushes`, { signal, timeout: 0 }))
        .data;
    },
  };
}
