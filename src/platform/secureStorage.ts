import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';
import type {KeyValueStorage} from '../types/platform';

// The default access control asks for biometrics, which a background sync cannot give.
const OPTIONS = {service: 'app.elakka', accessControl: 'none'} as const;

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const item = await getItem(key, OPTIONS);
    return item?.value ?? null;
  },
  async setItem(key, value) {
    await setItem(key, value, OPTIONS);
  },
  async removeItem(key) {
    await deleteItem(key, OPTIONS);
  },
};
