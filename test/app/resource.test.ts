import { beforeEach, describe, expect, test } from 'vitest';

import type { SignIn } from '../../domain/schemas/auth';
import { setDeviceServices } from '../../services/deviceServices';
import { saveCredentials } from '../../services/storage/credentials';
import { createPagedResource, type PageQuery } from '../../stores/resource/createPagedResource';
import { createResource } from '../../stores/resource/createResource';
import type { DeviceServices } from '../../types/device';
import { createMemoryStorage } from '../support/memoryStorage';

const signInAs = (id: string) => saveCredentials({ user: { id } } as SignIn);

/** A resource whose requests stay pending until the test settles them. */
function createManualResource() {
  const requests: { resolve(data: string): void; reject(error: Error): void }[] = [];
  const fetchData = () =>
    new Promise<string>((resolve, reject) => requests.push({ resolve, reject }));
  return { requests, resource: createResource({ fetchData, cacheKey: 'subject' }) };
}

beforeEach(async () => {
  setDeviceServices({ storage: createMemoryStorage() } as DeviceServices);
  await signInAs('first-account');
});

describe('a resource', () => {
  test('shares one request between parallel loads', () => {
    const { resource, requests } = createManualResource();
    void resource.load();
    void resource.load();
    expect(requests).toHaveLength(1);
  });

  test('keeps its data when a load fails', async () => {
    const { resource, requests } = createManualResource();
    const error = new Error('request failed');
    resource.setData('stored');
    const load = resource.load();
    requests[0].reject(error);
    await load;
    expect(resource.store.getState()).toMatchObject({ data: 'stored', error, isLoading: false });
  });

  test('ignores a reply that was requested before a change', async () => {
    const { resource, requests } = createManualResource();
    const observedData = new Set<string | undefined>();
    resource.store.subscribe(({ data }) => observedData.add(data));
    resource.setData('initial');

    const load = resource.load();
    resource.updateData(() => 'changed');
    requests[0].resolve('outdated');
    await expect.poll(() => requests).toHaveLength(2);
    requests[1].resolve('current');
    await load;
    expect([...observedData]).toEqual(['initial', 'changed', 'current']);
  });

  test('ignores a reply to the previous account', async () => {
    const { resource, requests } = createManualResource();
    const load = resource.load();
    await signInAs('second-account');
    requests[0].resolve('private');
    await load;
    expect(resource.getData()).toBeUndefined();
  });

  test('does not restore the cache of another account', async () => {
    const { resource } = createManualResource();
    resource.setData('private');
    await signInAs('second-account');
    await resource.restoreFromCache();
    expect(resource.getData()).toBeUndefined();
  });

  test('does not replace fresh data with the cache', async () => {
    createManualResource().resource.setData('cached');
    const { resource } = createManualResource();
    const restore = resource.restoreFromCache();
    resource.setData('fresh');
    await restore;
    expect(resource.getData()).toBe('fresh');
  });
});

describe('a paged resource', () => {
  async function loadTwoPages(rowCount: number) {
    const rows = Array.from({ length: rowCount }, (_, index) => ({ id: `row-${index}` }));
    async function fetchPage({ limit, before }: PageQuery) {
      const startIndex = rows.findIndex(({ id }) => id === before) + 1;
      return rows.slice(startIndex, startIndex + limit);
    }
    const resource = createPagedResource({ fetchPage });
    await resource.load();
    await Promise.all([resource.loadMore(), resource.loadMore()]);
    return { rows, resource };
  }

  test('appends each page once', async () => {
    const { rows, resource } = await loadTwoPages(45);
    expect(resource.getData()).toMatchObject({ items: rows, hasMore: false });
  });

  test('keeps the loaded pages when a reload brings a new row', async () => {
    const { rows, resource } = await loadTwoPages(45);
    rows.unshift({ id: 'newest' });
    await resource.load();
    expect(resource.getData()?.items).toEqual(rows);
  });
});
