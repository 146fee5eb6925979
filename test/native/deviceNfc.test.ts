import { beforeEach, expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { createDeviceNfc } from '../../services/nfc/deviceNfc';
import { createNfcNativeModule, createReaderState } from './support/nfcNativeModule';

const SELECT_COMMAND = [
  0x00, 0xa4, 0x04, 0x00, 0x08, 0xf0, 0x53, 0x41, 0x4c, 0x44, 0x49, 0x4b, 0x41,
];

const reader = createReaderState();
NativeModules.NfcManager = createNfcNativeModule(reader);
const nfc = createDeviceNfc();

beforeEach(() => void Object.assign(reader, createReaderState()));

/** Starts `connect`, and returns once the native side waits for a card. */
async function startWaiting(signal = new AbortController().signal) {
  const connection = nfc.connect({ prompt: 'Hold your card', signal });
  await waitFor(() => expect(reader.pendingRequest).not.toBeNull());
  return { connection };
}

/** Runs `connect`, with the native side answering as given. */
async function connectWith(error: string | null, technology?: string | null) {
  const { connection } = await startWaiting();
  reader.pendingRequest?.(error, technology);
  reader.pendingRequest = null;
  return connection;
}

test('a phone without NFC reports an absent reader', async () => {
  reader.isSupported = false;
  expect(await nfc.getReader()).toMatchObject({ status: 'absent' });
});

test('a response reaches the caller with its status word', async () => {
  reader.response = [0x01, 0xff, 0x90, 0x00];
  expect(await connectWith(null, 'IsoDep')).toBe('connected');

  expect([...(await nfc.transceive(Uint8Array.from(SELECT_COMMAND)))]).toEqual([
    0x01, 0xff, 0x90, 0x00,
  ]);
  expect(reader.commands).toEqual([SELECT_COMMAND]);
});

test('transceive rejects when the card has left the field', async () => {
  await connectWith(null, 'IsoDep');
  await expect(nfc.transceive(Uint8Array.from(SELECT_COMMAND))).rejects.toBeInstanceOf(Error);
});

test('aborting ends the wait, and release closes the reader', async () => {
  const controller = new AbortController();
  const { connection } = await startWaiting(controller.signal);
  controller.abort();
  expect(await connection).toBe('cancelled');

  await nfc.release();
  expect(reader).toMatchObject({ isOpen: false, pendingRequest: null });
});

test('a release with an error also closes the reader', async () => {
  await connectWith(null, 'IsoDep');
  await nfc.release('The card moved too soon');
  expect(reader.isOpen).toBe(false);
});

if (Platform.OS === 'ios') {
  test('the sheet shows the prompt, and the error of a failed write', async () => {
    await connectWith(null, 'IsoDep');
    await nfc.release('The card moved too soon');
    expect(reader).toMatchObject({
      options: { alertMessage: 'Hold your card' },
      sheetError: 'The card moved too soon',
    });
  });

  test.each([
    ['NFCError:200', 'cancelled'],
    ['NFCError:201', 'no_card'],
    ['NFCError:2', 'denied'],
  ])('a session that ends with %s is reported as %s', async (error, expectedResult) => {
    expect(await connectWith(error)).toBe(expectedResult);
  });

  test('release resolves when the system has already closed the sheet', async () => {
    await expect(nfc.release('No card found')).resolves.toBeUndefined();
  });
} else {
  test('a switched-off adapter is reported as off', async () => {
    reader.isEnabled = false;
    expect(await nfc.getReader()).toMatchObject({ status: 'off' });
  });

  test('a card is connected in reader mode, with a raised timeout', async () => {
    await connectWith(null, 'IsoDep');
    expect(reader).toMatchObject({ options: { isReaderModeEnabled: true }, timeoutMs: 5000 });
  });

  test('a tag that cannot be connected is reported as no card', async () => {
    expect(await connectWith(null, null)).toBe('no_card');
  });

  test('a tap right after a release keeps reader mode on', async () => {
    await connectWith(null, 'IsoDep');
    await Promise.all([nfc.release(), connectWith(null, 'IsoDep')]);
    expect(reader.isOpen).toBe(true);
  });
}
