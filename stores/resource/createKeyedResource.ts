/** Returns a function that gives one resource for each key, such as a card id or a search text. */
export function createKeyedResource<KeyedResource>(
  createForKey: (key: string) => KeyedResource,
): (key: string) => KeyedResource {
  const resourcesByKey = new Map<string, KeyedResource>();

  return (key) => {
    const resource = resourcesByKey.get(key) ?? createForKey(key);
    resourcesByKey.set(key, resource);
    return resource;
  };
}
