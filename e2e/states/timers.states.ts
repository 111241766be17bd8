import { buildReferencePatient, buildStage } from '@test/support/builders';

import { enterValues, getControl, tap } from '../support/app';
import { buildCase, openStage, scrollToTop } from '../support/calculator';

const LOW_LOAD_INPUTS = { wattLoad: 20, rap: 15, spap: 54, dpap: 24, pcwp: 24, coThermo: 6.4 };

function buildExerciseCase(inputs) {
  const [rest, legsUp] = buildReferencePatient().stages;
  return buildCase([rest, legsUp, buildStage('exercise', inputs)]);
}

async function runExercise(page, durationText) {
  await openStage(page, buildExerciseCase(LOW_LOAD_INPUTS), 'Exercise');
  await tap(page, 'Start');
  await page.clock.fastForward(durationText);
}

async function runSecondLoad(page, durationText) {
  await runExercise(page, '02:00');
  await tap(page, '+20 W');
  await tap(page, 'Keep as Exercise 20 W');
  await tap(page, 'Up');
  // Playwright scrolls while it waits for the sheet to close. The tab scrolls back to the top.
  await tap(page, 'Exercise', 'tab');
  await page.clock.fastForward(durationText);
}

async function runLegsUp(page, durationText) {
  await openStage(page, buildReferencePatient(), 'Legs Up');
  await tap(page, 'Start');
  await page.clock.fastForward(durationText);
}

export const states = {
  'exercise-idle': (page) => openStage(page, buildExerciseCase({}), 'Exercise'),
  'exercise-countdown': (page) => runSecondLoad(page, '00:30'),
  'exercise-total': (page) => runSecondLoad(page, '01:48'),
  'exercise-load-question': async (page) => {
    await runExercise(page, '02:00');
    await tap(page, '+20 W');
  },
  'exercise-unchanged-load': async (page) => {
    await runExercise(page, '02:00');
    await tap(page, 'Up');
  },
  'exercise-refused-load': async (page) => {
    await runExercise(page, '01:05:00');
    await enterValues(page, { 'Watt load': 600 });
  },
  'exercise-undo': async (page) => {
    await runSecondLoad(page, '02:10');
    await tap(page, 'Stop');
  },
  'exercise-stopped': (page) => openStage(page, buildReferencePatient(), 'Exercise'),
  'exercise-derived': async (page) => {
    await runSecondLoad(page, '01:48');
    await tap(page, 'Large V-Waves', 'switch');
    await enterValues(page, {
      'Heart rate': 108,
      RAP: 17,
      sPAP: 66,
      dPAP: 30,
      'V-high': 39,
      'V-low': 21,
      'Thermodilution CO': 7.6,
    });
    await scrollToTop(getControl(page, 'Derived'));
  },
  'exercise-chip-on-home': async (page) => {
    await runExercise(page, '00:20');
    await tap(page, 'Back');
  },
  'legs-up-idle': (page) => openStage(page, buildReferencePatient(), 'Legs Up'),
  'legs-up-running': (page) => runLegsUp(page, '01:00'),
  'legs-up-paused': async (page) => {
    await runLegsUp(page, '01:00');
    await tap(page, 'Pause');
  },
  'legs-up-finished': (page) => runLegsUp(page, '05:10'),
  'legs-up-v-waves': async (page) => {
    await runLegsUp(page, '01:00');
    await tap(page, 'Large V-Waves', 'switch');
    await enterValues(page, { 'V-high': 30, 'V-low': 15, 'Thermodilution CO': 5.2 });
    await scrollToTop(getControl(page, 'Pressures'));
  },
};
