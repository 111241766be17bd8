import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_THRESHOLD_SET,
  DEFAULT_THRESHOLD_SETS,
  findPreinstalledSet,
} from '@/domain/preinstalled-sets';
import {
  DEFAULT_SETTINGS,
  openFileNameSchema,
  settingsSchema,
  thresholdSetsSchema,
} from '@/domain/settings-schema';
import type { Settings, ThresholdSet } from '@/domain/types';
import type { Services } from '@/services/types';

import { createStoredValue, type StoredValue } from './stored-value';
import { createWriteQueue, type SaveStatus } from './write-queue';

/** The values that persist in the settings store, each under its own key. */
interface StoredPreferences {
  settings: Settings;
  thresholdSets: ThresholdSet[];
  /** The file of the patient that a relaunch reopens. */
  openFileName: string | null;
}

type StoredName = keyof StoredPreferences;

export interface PreferencesState extends StoredPreferences {
  saveStatus: SaveStatus;
  /** True if a stored value could not be read, and its default is in use. */
  hasReadFailure: boolean;
}

export interface Preferences {
  store: StoreApi<PreferencesState>;
  load(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
  /** Replaces the set that has the same id, or appends `thresholdSet`. */
  saveThresholdSet(thresholdSet: ThresholdSet): void;
  /** Ignores a preinstalled set. If the deleted set was active, the default set becomes active. */
  deleteThresholdSet(setId: string): void;
  setOpenFileName(fileName: string | null): void;
  dismissReadFailure(): void;
  flush(): Promise<boolean>;
}

export const STORAGE_KEYS: Record<StoredName, string> = {
  settings: 'wedgeline.settings',
  thresholdSets: 'wedgeline.thresholdSets',
  openFileName: 'wedgeline.openFileName',
};

export function findThresholdSet(state: PreferencesState, setId: string): ThresholdSet | undefined {
  return state.thresholdSets.find((thresholdSet) => thresholdSet.id === setId);
}

export function getActiveThresholdSet(state: PreferencesState): ThresholdSet {
  const activeSet = findThresholdSet(state, state.settings.activeThresholdSetId);
  return activeSet ?? state.thresholdSets[0] ?? DEFAULT_THRESHOLD_SET;
}

export function createPreferences(services: Services): Preferences {
  const store = createStore<PreferencesState>(() => ({
    settings: DEFAULT_SETTINGS,
    thresholdSets: DEFAULT_THRESHOLD_SETS,
    openFileName: null,
    saveStatus: 'saved',
    hasReadFailure: false,
  }));
  const storedValues: { [Name in StoredName]: StoredValue<StoredPreferences[Name]> } = {
    settings: createStoredValue(services, STORAGE_KEYS.settings, settingsSchema),
    thresholdSets: createStoredValue(services, STORAGE_KEYS.thresholdSets, thresholdSetsSchema),
    openFileName: createStoredValue(services, STORAGE_KEYS.openFileName, openFileNameSchema),
  };
  const changedNames = new Set<StoredName>();

  async function writeValue<Name extends StoredName>(name: Name): Promise<void> {
    const state: StoredPreferences = store.getState();
    await storedValues[name].write(state[name]);
    if (store.getState()[name] === state[name]) changedNames.delete(name);
  }

  /** A key that cannot be written does not hold back the other keys. */
  async function writeChangedValues(): Promise<void> {
    const results = await Promise.allSettled([...changedNames].map(writeValue));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  const writeQueue = createWriteQueue(writeChangedValues, (saveStatus) =>
    store.setState({ saveStatus }),
  );

  function setValue<Name extends StoredName>(name: Name, value: StoredPreferences[Name]): void {
    store.setState({ [name]: value });
    changedNames.add(name);
    writeQueue.requestWrite();
  }

  async function loadValue(name: StoredName): Promise<void> {
    const outcome = await storedValues[name].read();
    if (outcome.kind === 'stored') store.setState({ [name]: outcome.value });
    else if (outcome.kind === 'unreadable') store.setState({ hasReadFailure: true });
    else if (name === 'thresholdSets') setValue(name, DEFAULT_THRESHOLD_SETS);
  }

  function updateSettings(changes: Partial<Settings>): void {
    setValue('settings', { ...store.getState().settings, ...changes });
  }

  return {
    store,
    updateSettings,
    flush: writeQueue.flush,
    async load() {
      await Promise.all((Object.keys(storedValues) as StoredName[]).map(loadValue));
    },
    saveThresholdSet(savedSet) {
      const { thresholdSets } = store.getState();
      const nextSets = findThresholdSet(store.getState(), savedSet.id)
        ? thresholdSets.map((storedSet) => (storedSet.id === savedSet.id ? savedSet : storedSet))
        : [...thresholdSets, savedSet];
      setValue('thresholdSets', nextSets);
    },
    deleteThresholdSet(setId) {
      if (findPreinstalledSet(setId)) return;
      const { thresholdSets, settings } = store.getState();
      if (settings.activeThresholdSetId === setId) {
        updateSettings({ activeThresholdSetId: DEFAULT_THRESHOLD_SET.id });
      }
      const remainingSets = thresholdSets.filter((storedSet) => storedSet.id !== setId);
      setValue('thresholdSets', remainingSets);
    },
    setOpenFileName(fileName) {
      if (fileName !== store.getState().openFileName) setValue('openFileName', fileName);
    },
    dismissReadFailure: () => store.setState({ hasReadFailure: false }),
  };
}
