/** The errors that arise in the app, beside those that the server sends. */
export type ClientErrorCode = 'offline' | 'timeout' | 'passkey_cancelled' | 'unexpected';
