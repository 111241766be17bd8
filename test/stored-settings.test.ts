import { createPreferences } from '@/state/preferences';

import { createFakeServices } from './fakes/fake-services';
import { readFixture } from './support/builders';

it('opens the settings that version 1 stored', async () => {
  const storedValues = JSON.parse(readFixture('settings-v1.json'));
  const services = createFakeServices();
  for (const [key, value] of Object.entries(storedValues)) {
    services.settingsStore.values.set(key, JSON.stringify(value));
  }
  const preferences = createPreferences(services);
  await preferences.load();
  expect(preferences.store.getState()).toMatchObject({
    hasReadFailure: false,
    settings: storedValues['wedgeline.settings'],
    thresholdSets: storedValues['wedgeline.thresholdSets'],
    openFileName: storedValues['wedgeline.openFileName'],
  });
});
