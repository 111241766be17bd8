import { getTimerText, renderStage } from '@test/support/calculator';
import {
  advanceTime,
  readStoredPatient,
  relaunchApp,
  suspendApp,
  tap,
} from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

let services;

function getStoredStage() {
  return readStoredPatient(services).stages[0];
}

beforeEach(async () => {
  services = await renderStage('exercise', { wattLoad: 20, rap: 15 });
  await tap('Start');
});

it('saves Start at once', () => {
  expect(getStoredStage().timer.state).toBe('running');
});

it('keeps the total visible during the countdown', async () => {
  await suspendApp(services, 31_200);
  expect(getTimerText()).toBe('Countdown 0:59');
  expect(screen.getByLabelText('Total 0:31')).toBeVisible();
});

it('does not take the second tap of a double tap on Start as Up', async () => {
  await tap('Up');
  const { startedAt, countdownStartedAt } = getStoredStage().timer;
  expect(countdownStartedAt).toBe(startedAt);
});

it('shows the right total after 10 minutes in the background', async () => {
  await suspendApp(services, 10 * MINUTE_MS);
  expect(getTimerText()).toBe('Total 10:00');
});

it('is still running after a relaunch', async () => {
  await relaunchApp(services, { afterMs: 2 * MINUTE_MS, route: '/calculator' });
  expect(getTimerText()).toBe('Total 2:00');
});

it('shows no negative time when the device clock moves back', async () => {
  await suspendApp(services, -5 * MINUTE_MS);
  expect(getTimerText()).toBe('Countdown 1:30');
  expect(screen.getByLabelText('Total 0:00')).toBeVisible();
});

describe('Stop', () => {
  beforeEach(async () => {
    await suspendApp(services, 2 * MINUTE_MS);
    await tap('Stop');
  });

  it('is undone without losing time', async () => {
    await advanceTime(3000);
    await tap('Undo');
    expect(getTimerText()).toBe('Total 2:03');
  });

  it('offers Undo for a few seconds only', async () => {
    await advanceTime(8000);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('Reset', () => {
  beforeEach(() => tap('Reset'));

  it('changes nothing when it is cancelled', async () => {
    await tap('Cancel');
    expect(getStoredStage().timer.state).toBe('running');
  });

  it('clears the timer and the log, and keeps the load and the measurements', async () => {
    await tap('Reset timer');
    expect(getTimerText()).toBe('Ready 1:30');
    expect(getStoredStage()).toMatchObject({ loadChanges: [], wattLoad: 20, rap: 15 });
  });
});
