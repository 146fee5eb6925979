import { Platform } from 'react-native';

type Callback = (error?: string | null, ...results: unknown[]) => void;

const IS_IOS = Platform.OS === 'ios';
const CANCELLED_ERROR = IS_IOS ? 'NFCError:200' : 'cancelled';
const TAG_LOST_ERROR = IS_IOS ? 'NFCError:100' : 'android.nfc.TagLostException: Tag was lost.';

export function createReaderState() {
  return {
    isSupported: true,
    isEnabled: true,
    /** The response of the card to any command. null means that the card has left the field. */
    response: null as number[] | null,
    commands: [] as number[][],
    /** iOS's reader session, or Android's reader mode. */
    isOpen: false,
    options: {} as Record<string, unknown>,
    pendingRequest: null as Callback | null,
    timeoutMs: null as number | null,
    sheetError: null as string | null,
  };
}

/** The native side of react-native-nfc-manager 4.3, following its Swift and Java sources. */
export function createNfcNativeModule(reader: ReturnType<typeof createReaderState>) {
  function cancelPendingRequest() {
    reader.pendingRequest?.(CANCELLED_ERROR);
    reader.pendingRequest = null;
  }

  const shared = {
    addListener() {},
    removeListeners() {},
    start: (callback: Callback) => callback(),
    isSupported: (_technology: string, callback: Callback) => callback(null, reader.isSupported),
  };

  const ios = {
    requestTechnology(_technologies: string[], options: object, callback: Callback) {
      if (reader.isOpen) return callback('Duplicated registration');
      Object.assign(reader, { isOpen: true, options, pendingRequest: callback });
    },
    sendCommandAPDUBytes(command: number[], callback: Callback) {
      reader.commands.push(command);
      if (!reader.response) return callback(TAG_LOST_ERROR);
      callback(null, reader.response.slice(0, -2), ...reader.response.slice(-2));
    },
    invalidateSessionWithError(sheetError: string | null, callback: Callback) {
      if (!reader.isOpen) return callback('Not even registered');
      Object.assign(reader, { isOpen: false, sheetError });
      cancelPendingRequest();
      callback();
    },
    cancelTechnologyRequest: (callback: Callback) => ios.invalidateSessionWithError(null, callback),
  };

  const android = {
    isEnabled: (callback: Callback) => callback(null, reader.isEnabled),
    hasTagEventRegistration: (callback: Callback) => callback(null, reader.isOpen),
    registerTagEvent(options: object, callback: Callback) {
      Object.assign(reader, { isOpen: true, options });
      callback();
    },
    unregisterTagEvent(callback: Callback) {
      reader.isOpen = false;
      callback();
    },
    requestTechnology(_technologies: string[], _options: object, callback: Callback) {
      if (reader.pendingRequest) return callback('You can only issue one request at a time');
      reader.pendingRequest = callback;
    },
    setTimeout(timeoutMs: number, callback: Callback) {
      reader.timeoutMs = timeoutMs;
      callback();
    },
    transceive(command: number[], callback: Callback) {
      reader.commands.push(command);
      callback(reader.response ? null : TAG_LOST_ERROR, reader.response);
    },
    cancelTechnologyRequest(callback: Callback) {
      cancelPendingRequest();
      callback();
    },
  };

  return { ...shared, ...(IS_IOS ? ios : android) };
}
