import { buildPatient, buildStage, START_MS } from '@test/support/builders';

import { IDLE_TIMER, startTimer } from '@/domain/timer';

import { enterValues, openApp, tap } from '../support/app';

function openTimeSync(page, clockOffsetMs = 0, patient = null) {
  return openApp(page, { route: '/time-sync', settings: { clockOffsetMs }, patient });
}

export const states = {
  'time-sync-no-offset': (page) => openTimeSync(page),
  'time-sync-offset': (page) => openTimeSync(page, 120_000),
  'time-sync-large-offset': (page) => openTimeSync(page, -43_170_000),
  'time-sync-pending': async (page) => {
    await openTimeSync(page, 120_000);
    await tap(page, 'Lab clock is behind', 'radio');
    await enterValues(page, { 'Offset minutes': 0, 'Offset seconds': 30 });
  },
  'time-sync-refused': async (page) => {
    await openTimeSync(page);
    await enterValues(page, { 'Reference hour': 25, 'Reference minute': 61 });
    await tap(page, 'Set');
  },
  'time-sync-locked': (page) => {
    const timer = startTimer(IDLE_TIMER, START_MS);
    const stages = [buildStage('exercise', { wattLoad: 40 }, { timer })];
    return openTimeSync(page, 0, buildPatient({ stages }));
  },
};
