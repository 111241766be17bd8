import { getTileText, getTimerText, renderStage } from '@test/support/calculator';
import {
  enterText,
  enterValues,
  readStoredPatient,
  suspendApp,
  tap,
} from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { getDurationSeconds } from '@/domain/timer';

let services;

beforeEach(async () => {
  services = await renderStage('legsUp');
});

describe('after Start', () => {
  beforeEach(() => tap('Start'));

  it('shows 2:00 after being locked at 4:00 for 120 s', async () => {
    await suspendApp(services, MINUTE_MS);
    expect(getTimerText()).toBe('Remaining 4:00');
    await suspendApp(services, 2 * MINUTE_MS);
    expect(getTimerText()).toBe('Remaining 2:00');
  });

  it('is not paused by the second tap of a double tap', async () => {
    await tap('Pause');
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  it('resumes from the time at which it was paused', async () => {
    await suspendApp(services, MINUTE_MS);
    await tap('Pause');
    await suspendApp(services, 10 * MINUTE_MS);
    await tap('Resume');
    await suspendApp(services, 30_000);
    expect(getTimerText()).toBe('Remaining 3:30');
  });

  it('is stored as stopped at 5:00 once it has finished', async () => {
    await suspendApp(services, 20 * MINUTE_MS);
    expect(getDurationSeconds(readStoredPatient(services).stages[0].timer)).toBe(300);
  });

  it('holds at 0:00 when it has finished', async () => {
    await suspendApp(services, 20 * MINUTE_MS);
    expect(getTimerText()).toBe('Remaining 0:00');
    expect(screen.getByText('Finished')).toBeVisible();
  });
});

it('shows PCWP (V-W) beside the V-wave inputs', async () => {
  await tap('Large V-Waves', 'switch');
  await enterValues({ 'V-high': 30, 'V-low': 15 });
  expect(getTileText('PCWP (V-W)')).toBe('20 mmHg');
});

it('shows the CO result in the Cardiac output section', async () => {
  await enterText('Thermodilution CO', '5');
  expect(getTileText('CO (T)')).toBe('5.0 L/min');
});

it('has no result summary', () => {
  expect(screen.queryAllByLabelText(/^Summary/)).toEqual([]);
});
