import { createFakeSettingsStore } from '@test/fakes/fake-settings-store';
import { z } from 'zod/v3';

import { createStoredValue } from './stored-value';

function createFixture(storedText) {
  const settingsStore = createFakeSettingsStore();
  settingsStore.values.set('count', storedText);
  const services = { settingsStore, clock: { getEpochMs: () => 1000 } };
  return {
    settingsStore,
    storedValue: createStoredValue(services, 'count', z.number()),
    getEntries: () => Object.fromEntries(settingsStore.values),
  };
}

it('replaces a valid value without a backup', async () => {
  const { storedValue, getEntries } = createFixture('1');
  expect(await storedValue.read()).toEqual({ kind: 'stored', value: 1 });
  await storedValue.write(2);
  expect(getEntries()).toEqual({ count: '2' });
});

it.each(['{', '"text"', ''])(
  'backs up the invalid text %j before the first write',
  async (text) => {
    const { storedValue, getEntries } = createFixture(text);
    expect(await storedValue.read()).toEqual({ kind: 'unreadable' });
    await storedValue.write(2);
    await storedValue.write(3);
    expect(getEntries()).toEqual({ count: '3', 'count.backup.1000': text });
  },
);

it('does not replace a value until it can be read for the backup', async () => {
  const { settingsStore, storedValue, getEntries } = createFixture('1');
  settingsStore.isFailingReads = true;
  await storedValue.read();
  await expect(storedValue.write(2)).rejects.toThrow();
  expect(getEntries()).toEqual({ count: '1' });
  settingsStore.isFailingReads = false;
  await storedValue.write(2);
  expect(getEntries()).toEqual({ count: '2', 'count.backup.1000': '1' });
});
