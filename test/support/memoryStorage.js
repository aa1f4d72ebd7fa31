/** Stands in for the phone's secure store or its AsyncStorage. */
export function memoryStorage() {
  const entries = new Map();
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    contents: () => [...entries.values()].join('\n'),
  };
}
