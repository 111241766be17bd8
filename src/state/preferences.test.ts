import { createFakeServices } from '@test/fakes/fake-services';

import { DEFAULT_THRESHOLD_SET, DEFAULT_THRESHOLD_SETS } from '@/domain/preinstalled-sets';
import { DEFAULT_SETTINGS } from '@/domain/settings-schema';

import { createPreferences, getActiveThresholdSet, STORAGE_KEYS } from './preferences';

const CUSTOM_SET = { ...DEFAULT_THRESHOLD_SET, id: 'custom', name: 'Site 04' };
const DEFAULT_STATE = { settings: DEFAULT_SETTINGS, thresholdSets: DEFAULT_THRESHOLD_SETS };

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function loadPreferences() {
  const preferences = createPreferences(services);
  await preferences.load();
  await preferences.flush();
  return preferences;
}

async function loadState() {
  return (await loadPreferences()).store.getState();
}

function storeValue(name, value) {
  services.settingsStore.values.set(STORAGE_KEYS[name], JSON.stringify(value));
}

describe('loading', () => {
  it('uses the defaults on a fresh install, without a failure', async () => {
    expect(await loadState()).toMatchObject({ ...DEFAULT_STATE, hasReadFailure: false });
  });

  it('seeds the preinstalled sets', async () => {
    await loadPreferences();
    const storedText = services.settingsStore.values.get(STORAGE_KEYS.thresholdSets);
    expect(JSON.parse(storedText)).toEqual(DEFAULT_THRESHOLD_SETS);
  });

  it.each([
    ['settings', { ...DEFAULT_SETTINGS, clockOffsetMs: 43_200_001 }],
    ['settings', { ...DEFAULT_SETTINGS, clockOffsetMs: '120000' }],
    ['settings', null],
    ['thresholdSets', []],
    ['thresholdSets', [CUSTOM_SET, CUSTOM_SET]],
    ['thresholdSets', [{ ...CUSTOM_SET, rules: [{ ...CUSTOM_SET.rules[0], max: null }] }]],
    ['thresholdSets', [{ ...CUSTOM_SET, rules: [{ ...CUSTOM_SET.rules[0], parameter: 'svr' }] }]],
  ])('reports invalid %s and uses the defaults (case %#)', async (name, value) => {
    storeValue(name, value);
    expect(await loadState()).toMatchObject({ ...DEFAULT_STATE, hasReadFailure: true });
  });

  it('keeps valid settings beside invalid sets', async () => {
    storeValue('settings', { ...DEFAULT_SETTINGS, clockOffsetMs: -30_000 });
    storeValue('thresholdSets', {});
    expect((await loadState()).settings.clockOffsetMs).toBe(-30_000);
  });

  it('does not seed over sets that it failed to read', async () => {
    storeValue('thresholdSets', [CUSTOM_SET]);
    services.settingsStore.isFailingReads = true;
    expect(await loadState()).toMatchObject({ ...DEFAULT_STATE, hasReadFailure: true });
    services.settingsStore.isFailingReads = false;
    expect((await loadState()).thresholdSets).toEqual([CUSTOM_SET]);
  });

  it('falls back to the first set if the active set is missing', async () => {
    storeValue('settings', { ...DEFAULT_SETTINGS, activeThresholdSetId: 'missing' });
    expect(getActiveThresholdSet(await loadState())).toEqual(DEFAULT_THRESHOLD_SET);
  });
});

describe('writing', () => {
  it('keeps settings and sets across launches', async () => {
    const preferences = await loadPreferences();
    preferences.saveThresholdSet(CUSTOM_SET);
    preferences.updateSettings({ activeThresholdSetId: 'custom' });
    await preferences.flush();
    expect(getActiveThresholdSet(await loadState())).toEqual(CUSTOM_SET);
  });

  it('stores a change that is made during a write', async () => {
    const preferences = await loadPreferences();
    const { setItem } = services.settingsStore;
    jest.spyOn(services.settingsStore, 'setItem').mockImplementationOnce((key, text) => {
      preferences.updateSettings({ clockOffsetMs: 2000 });
      return setItem(key, text);
    });
    preferences.updateSettings({ clockOffsetMs: 1000 });
    await preferences.flush();
    expect((await loadState()).settings.clockOffsetMs).toBe(2000);
  });

  it('keeps a change in memory after a failed write, until a retry stores it', async () => {
    const preferences = await loadPreferences();
    services.settingsStore.isFailingWrites = true;
    preferences.updateSettings({ clockOffsetMs: 120_000 });
    await preferences.flush();
    expect(preferences.store.getState().saveStatus).toBe('failed');
    services.settingsStore.isFailingWrites = false;
    expect(await preferences.flush()).toBe(true);
    expect((await loadState()).settings.clockOffsetMs).toBe(120_000);
  });

  it('writes the other keys while one key fails', async () => {
    const preferences = await loadPreferences();
    const { setItem } = services.settingsStore;
    services.settingsStore.setItem = (key, text) =>
      key === STORAGE_KEYS.thresholdSets
        ? Promise.reject(new Error('Write failed'))
        : setItem(key, text);
    preferences.saveThresholdSet(CUSTOM_SET);
    preferences.setOpenFileName('T1.json');
    expect(await preferences.flush()).toBe(false);
    expect((await loadState()).openFileName).toBe('T1.json');
  });
});

describe('deleteThresholdSet', () => {
  it('activates the default set in place of the deleted one', async () => {
    const preferences = await loadPreferences();
    preferences.saveThresholdSet(CUSTOM_SET);
    preferences.updateSettings({ activeThresholdSetId: 'custom' });
    preferences.deleteThresholdSet('custom');
    expect(preferences.store.getState()).toMatchObject(DEFAULT_STATE);
  });

  it('keeps a preinstalled set', async () => {
    const preferences = await loadPreferences();
    preferences.deleteThresholdSet('allay-hf');
    expect(preferences.store.getState()).toMatchObject(DEFAULT_STATE);
  });
});
