import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT = 'v1';

/** The device refused a write, in practice because it is full. */
export class StorageError extends Error {}

export interface UserStorage<Value> {
  write(name: string, value: Value): Promise<void>;
  remove(name: string): Promise<void>;
  read(name: string): Promise<Value | undefined>;
  /** Every value of the area, by name. */
  readAll(): Promise<Record<string, Value>>;
}

let ownerPrefix = '';

export function setStorageOwner(userId: string): void {
  ownerPrefix = `${FORMAT}/${userId}/`;
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** One area of the current user's storage, with an entry for each value. */
export function userStorage<Value>(area: string): UserStorage<Value> {
  const keyOf = (name: string): string => `${ownerPrefix}${area}/${name}`;
  return {
    write: (name, value) =>
      AsyncStorage.setItem(keyOf(name), JSON.stringify(value)).catch((cause: unknown) => {
        throw new StorageError('The device refused a write', { cause });
      }),
    remove: (name) => AsyncStorage.removeItem(keyOf(name)),
    async read(name) {
      const text = await AsyncStorage.getItem(keyOf(name));
      return text ? (JSON.parse(text) as Value) : undefined;
    },
    async readAll() {
      const prefix = keyOf('');
      const entries = await AsyncStorage.multiGet(await keysUnder(prefix));
      return Object.fromEntries(
        entries.flatMap(([key, text]) =>
          text ? [[key.slice(prefix.length), JSON.parse(text) as Value]] : [],
        ),
      );
    },
  };
}

export async function wipeUserStorage(): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(ownerPrefix));
}
