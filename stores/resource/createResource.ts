import { createStore, type StoreApi } from 'zustand';

import { connectivityStore } from '../../services/http/connectivity';
import {
  readAccountCache,
  removeAccountCache,
  writeAccountCache,
} from '../../services/storage/accountCache';
import { onSignOut } from '../accountScope';

export type ResourceState<Data> = {
  /** The last good value. A failed load keeps it. */
  data: Data | undefined;
  /** Why the last load failed; null if it succeeded. */
  error: unknown;
  isLoading: boolean;
  /** True until the server has confirmed `data`, and again after `invalidate`. */
  isStale: boolean;
  /** When the server last sent `data`, as an ISO timestamp. */
  updatedAt: string | undefined;
};

/** One piece of server data, owned by the signed-in account. */
export type Resource<Data> = {
  store: StoreApi<ResourceState<Data>>;
  getData(): Data | undefined;
  /** Fetches the data. Parallel calls share a request. Never rejects: see `error` in the state. */
  load(): Promise<void>;
  /** As `load`, with another source for the same data. Supersedes a request in flight. */
  loadFrom(fetchData: () => Promise<Data>): Promise<void>;
  /** Replaces the data with a complete reply from the server. */
  setData(data: Data): void;
  /** Changes part of the data. Does nothing to a resource that has none yet. */
  updateData(update: (data: Data) => Data): void;
  /** Marks the data as stale, so that the screens that show it load it again. */
  invalidate(): void;
  /** Fills an empty resource from the disk cache. */
  restoreFromCache(): Promise<void>;
  /** Empties the resource and its disk cache. */
  discard(): Promise<void>;
};

type ResourceOptions<Data> = {
  fetchData: () => Promise<Data>;
  /** Keeps the last good value on disk under this key. */
  cacheKey?: string;
};

type CacheEntry<Data> = Pick<ResourceState<Data>, 'data' | 'updatedAt'>;

export function createResource<Data>({
  fetchData,
  cacheKey,
}: ResourceOptions<Data>): Resource<Data> {
  const store = createStore<ResourceState<Data>>(() => ({
    data: undefined,
    error: null,
    isLoading: false,
    isStale: true,
    updatedAt: undefined,
  }));
  // Only the reply to this request is applied; every other one has been superseded.
  let currentRequest: Promise<void> | null = null;
  // A reply that was requested before a change may not include it, so it is requested again.
  let hasChangedSinceRequest = false;

  onSignOut(restoreInitialState);
  connectivityStore.subscribe(({ isOffline }, previousState) => {
    if (previousState.isOffline && !isOffline && store.getState().error && !currentRequest)
      invalidate();
  });

  function restoreInitialState(): void {
    currentRequest = null;
    store.setState(store.getInitialState());
  }

  function invalidate(): void {
    store.setState({ isStale: true, error: null });
    hasChangedSinceRequest = true;
  }

  function saveToCache(): void {
    if (!cacheKey) return;
    const { data, updatedAt } = store.getState();
    // With a full disk the app still works; only the next offline start shows older data.
    writeAccountCache(cacheKey, { data, updatedAt }).catch(() => undefined);
  }

  async function restoreFromCache(): Promise<void> {
    if (!cacheKey) return;
    const entry = await readAccountCache<CacheEntry<Data>>(cacheKey).catch(() => null);
    if (entry && store.getState().data === undefined) store.setState(entry);
  }

  function setData(data: Data): void {
    currentRequest = null;
    const updatedAt = new Date().toISOString();
    store.setState({ data, updatedAt, error: null, isLoading: false, isStale: false });
    saveToCache();
  }

  function setError(error: unknown): void {
    currentRequest = null;
    store.setState({ error, isLoading: false });
  }

  function loadFrom(fetchFromSource: () => Promise<Data>): Promise<void> {
    // A superseded request resolves with its successor, so that callers wait for the data.
    const request: Promise<void> = fetchFromSource().then(
      (data) => {
        if (request !== currentRequest) return currentRequest ?? undefined;
        return hasChangedSinceRequest ? loadFrom(fetchData) : setData(data);
      },
      (error) => (request === currentRequest ? setError(error) : (currentRequest ?? undefined)),
    );
    currentRequest = request;
    hasChangedSinceRequest = false;
    store.setState({ isLoading: true });
    return request;
  }

  return {
    store,
    setData,
    loadFrom,
    invalidate,
    restoreFromCache,
    getData: () => store.getState().data,
    load: () => currentRequest ?? loadFrom(fetchData),
    updateData(update) {
      const { data } = store.getState();
      if (data !== undefined) {
        store.setState({ data: update(data) });
        saveToCache();
      }
      hasChangedSinceRequest = true;
    },
    async discard() {
      restoreInitialState();
      if (cacheKey) await removeAccountCache(cacheKey);
    },
  };
}
