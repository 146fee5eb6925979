import type { SecretStorage } from '../../types/device';

const LOCK_NAME = 'saldika.secrets';

export const secretStorage: SecretStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  // Browsers offer the Web Locks API only on HTTPS and localhost.
  runExclusive: async (task) =>
    isSecureContext ? navigator.locks.request(LOCK_NAME, task) : task(),
  onExternalChange(listener) {
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
};
