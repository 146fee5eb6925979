import type { ResourceResult } from './useResource';

/** Joins several `useResource` results into one, which has data once all of them have. */
export function combineResources<Data extends object>(resultsByKey: {
  [Key in keyof Data]: ResourceResult<Data[Key]>;
}): ResourceResult<Data> {
  const entries = Object.entries<ResourceResult<unknown>>(resultsByKey);
  const results = entries.map(([, result]) => result);
  const isComplete = results.every(({ data }) => data !== undefined);

  return {
    data: isComplete
      ? (Object.fromEntries(entries.map(([key, { data }]) => [key, data])) as Data)
      : undefined,
    error: results.find(({ error }) => error)?.error ?? null,
    isLoading: results.some(({ isLoading }) => isLoading),
    isStale: results.some(({ isStale }) => isStale),
    updatedAt: results.map(({ updatedAt }) => updatedAt).sort()[0],
    reload: async () => void (await Promise.all(results.map(({ reload }) => reload()))),
  };
}
