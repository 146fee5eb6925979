import type { SecretStorage } from '../../types/device';

export const secretStorage: SecretStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  onExternalChange(listener) {
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
};
