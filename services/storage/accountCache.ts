import { getDeviceServices } from '../deviceServices';
import { getCredentials } from './credentials';

const KEY_PREFIX = 'saldika.account.';
/** Increment when the shape of a cached value changes, so that an update ignores older entries. */
const CACHE_VERSION = 1;

function getStorageKey(key: string): string {
  const credentials = getCredentials();
  if (!credentials) throw new Error(`The account cache key "${key}" was used while signed out.`);
  return `${KEY_PREFIX}v${CACHE_VERSION}.${credentials.userId}.${key}`;
}

export async function readAccountCache<Value>(key: string): Promise<Value | null> {
  const json = await getDeviceServices().storage.cache.getItem(getStorageKey(key));
  return json === null ? null : (JSON.parse(json) as Value);
}

export async function writeAccountCache(key: string, value: unknown): Promise<void> {
  await getDeviceServices().storage.cache.setItem(getStorageKey(key), JSON.stringify(value));
}

export async function removeAccountCache(key: string): Promise<void> {
  await getDeviceServices().storage.cache.removeItem(getStorageKey(key));
}

/** Removes the entries of every account that has used this device. */
export async function clearAccountCaches(): Promise<void> {
  const { cache } = getDeviceServices().storage;
  const accountKeys = (await cache.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(accountKeys.map((key) => cache.removeItem(key)));
}
