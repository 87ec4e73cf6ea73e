import type {KeyValueStorage} from '../../../src/types/platform';

export function createStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${namespace}:${key}`),
  };
}
