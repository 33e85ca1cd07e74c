import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type StoredState<T> = UseBoundStore<StoreApi<T>> & { loaded: Promise<unknown> };

/** A small setting of this device that outlives the app and the account. Change it with `setState`. */
export function storedState<T extends object>(name: string, initial: T): StoredState<T> {
  const state = create<T>()(
    persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
  return Object.assign(state, { loaded: Promise.resolve(state.persist.rehydrate()) });
}
