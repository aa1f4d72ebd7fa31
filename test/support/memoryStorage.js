/** Stands in for the phone's secure store or its AsyncStorage. */
export function memoryStorage() {
  const entries = new Map();
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    contents: () => [...entries.values()].join('\n'),
  };
}
