/** An in-memory `SettingsStore`. Like AsyncStorage, it fails with plain errors. */
export function createFakeSettingsStore() {
  const values = new Map();
  const store = {
    values,
    isFailingReads: false,
    isFailingWrites: false,
    async getItem(key) {
      if (store.isFailingReads) throw new Error(`Failed to read key ${key}`);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (store.isFailingWrites) throw new Error(`Failed to write key ${key}`);
      values.set(key, value);
    },
  };
  return store;
}
