import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** A database of JSON values on the phone, which the native projects keep out of backups. */
export function openJsonStore(name: string) {
  const database = createAsyncStorage(name);
  return {
    read: async <Value>(key: string): Promise<Value | undefined> => {
      const json = await database.getItem(key);
      return json === null ? undefined : (JSON.parse(json) as Value);
    },
    write: (key: string, value: unknown): Promise<void> =>
      value === undefined ? database.removeItem(key) : database.setItem(key, JSON.stringify(value)),
    keys: () => database.getAllKeys(),
  };
}
