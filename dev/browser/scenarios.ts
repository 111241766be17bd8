import { DEFAULT_SETTINGS } from '@/domain/settings-schema';
import { STORAGE_KEYS } from '@/state/preferences';

import { createMalformedFile, createSampleFiles } from '../samples/sample-files';
import { FAILING_WRITES_KEY, storeFile } from './browser-storage';

function installSamples(): void {
  const sampleFiles = createSampleFiles(Date.now());
  sampleFiles.forEach(storeFile);
  const settings = { ...DEFAULT_SETTINGS, disclaimerAccepted: true };
  localStorage.setItem(STORAGE_KEYS.settings, JSON.stringify(settings));
  localStorage.setItem(STORAGE_KEYS.openFileName, JSON.stringify(sampleFiles[0]?.fileName));
}

const SCENARIOS: Record<string, (() => void) | undefined> = {
  fresh: () => undefined,
  samples: installSamples,
  'failing-writes': () => {
    installSamples();
    sessionStorage.setItem(FAILING_WRITES_KEY, 'true');
  },
  'malformed-file': () => {
    installSamples();
    storeFile(createMalformedFile(Date.now()));
  },
};

/**
 * Resets the stored data to the scenario in the URL, and removes the parameter so that a reload
 * acts as a relaunch. A first visit without a scenario gets the samples.
 */
export function applyUrlScenario(): void {
  const url = new URL(location.href);
  const scenarioName = url.searchParams.get('scenario');
  const installScenario = SCENARIOS[scenarioName ?? (localStorage.length === 0 ? 'samples' : '')];
  if (installScenario === undefined) return;

  localStorage.clear();
  sessionStorage.clear();
  installScenario();
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
}
