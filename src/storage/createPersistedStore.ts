import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import * as v from 'valibot';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';

import { showToast } from '@/stores/toast';

import { clearResponseCache } from './responseCache';
import { parseStoredJson } from './storedJson';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

interface PersistedStoreOptions<State> {
  name: string;
  /** Raise it, and add a step to `migrate`, whenever the stored shape changes. */
  version: number;
  /** Replaces each invalid field with its default. */
  schema: v.GenericSchema<unknown, State>;
  initialState: State;
  migrate?: (state: unknown, storedVersion: number) => unknown;
}

const envelopeSchema = v.object({ state: v.unknown(), version: v.number() });

const storage: PersistStorage<unknown> = {
  getItem: async (key) => parseStoredJson(await AsyncStorage.getItem(key), envelopeSchema),
  setItem: (key, envelope) => saveUserData(key, JSON.stringify(envelope)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** Creates a store under the key `store/<name>`. List it in stores/persistedStores.ts. */
export function createPersistedStore<State>({
  name,
  version,
  schema,
  initialState,
  migrate = (state) => state,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: `store/${name}`,
      version,
      storage,
      migrate,
      skipHydration: true,
      merge: (storedState) => {
        const result = v.safeParse(schema, storedState);
        return result.success ? result.output : initialState;
      },
    }),
  );
}

/** When the write fails, as on a full device, clears the response cache and writes again. */
async function saveUserData(key: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, text).catch(async () => {
      await clearResponseCache();
      await AsyncStorage.setItem(key, text);
    });
  } catch {
    showToast({ tone: 'error', message: t('common.saveFailed') });
  }
}
