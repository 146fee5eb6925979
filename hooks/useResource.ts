import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Resource, ResourceState } from '../stores/resource/createResource';
import { useIsSignedIn } from '../stores/sessionStore';
import { onForeground } from '../utils/onForeground';
import { useIsOffline } from './useIsOffline';

/** A screen that gains focus this soon after a layout or a child requested its data reuses it. */
const PRELOAD_LIFETIME_MS = 5_000;

export type ResourceResult<Data> = ResourceState<Data> & { reload: () => Promise<void> };

const preloadTimesMs = new WeakMap<object, number>();

/**
 * For the screen whose subject is `resource`. Loads it when the screen gains focus, when the app
 * returns to the foreground or the connection returns, and when it is invalidated.
 */
export function useResource<Data>(resource: Resource<Data>): ResourceResult<Data> {
  const state = useStore(resource.store);
  const canLoad = useCanLoad();

  useFocusEffect(
    useCallback(() => {
      if (!canLoad) return;
      const isPreloaded = Date.now() - (preloadTimesMs.get(resource) ?? 0) < PRELOAD_LIFETIME_MS;
      preloadTimesMs.set(resource, 0);
      if (!isPreloaded) void resource.load();

      return onForeground(resource.load);
    }, [resource, canLoad]),
  );

  const shouldLoad = useIsFocused() && canLoad && needsLoad(state);
  useEffect(() => {
    if (shouldLoad) void resource.load();
  }, [resource, shouldLoad]);

  return { ...state, reload: resource.load };
}

/** For any other reader of `resource`. Sends a request only while the data is stale. */
export function useResourceData<Data>(resource: Resource<Data>): Data | undefined {
  const canLoad = useCanLoad();
  const shouldLoad = useStore(resource.store, needsLoad) && canLoad;

  useEffect(() => {
    if (!shouldLoad) return;
    if (!preloadTimesMs.has(resource)) preloadTimesMs.set(resource, Date.now());
    void resource.load();
  }, [resource, shouldLoad]);

  return useStore(resource.store, (state) => state.data);
}

function needsLoad({ isStale, isLoading, error }: ResourceState<unknown>): boolean {
  return isStale && !isLoading && !error;
}

/** While offline, only the HTTP layer's probe and the rider's own retries send requests. */
function useCanLoad(): boolean {
  const isOffline = useIsOffline();
  return useIsSignedIn() && !isOffline;
}
