import { buildPatient, buildStage } from '@test/support/builders';
import { getTabNames, getTimerText, renderStage } from '@test/support/calculator';
import {
  advanceTime,
  enterText,
  readStoredPatient,
  renderApp,
  suspendApp,
  tap,
} from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

let services;

function getStoredStages() {
  return readStoredPatient(services).stages;
}

function getLoadField() {
  return screen.getByLabelText('Watt load');
}

describe('without measurements', () => {
  beforeEach(async () => {
    services = await renderApp({ route: '/calculator', patient: buildPatient() });
    await tap('Exercise', 'tab');
  });

  it('steps the load', async () => {
    for (const label of ['+20 W', '+5 W', '+5 W', '−5 W']) await tap(label);
    expect(getLoadField()).toHaveDisplayValue('25');
  });

  it('does not step below 0 W', async () => {
    await tap('−5 W');
    expect(getStoredStages()[2].wattLoad).toBe(0);
  });

  it('logs a typed load once, when editing ends', async () => {
    await tap('+20 W');
    await tap('Start');
    await suspendApp(services, 2 * MINUTE_MS);
    await enterText('Watt load', '100');
    expect(screen.getByText('2:00 · 100 W')).toBeVisible();
    expect(getStoredStages()[2].loadChanges.map(({ wattLoad }) => wattLoad)).toEqual([20, 100]);
  });

  it.each([
    ['Start is tapped', () => tap('Start')],
    ['another tab is chosen', () => tap('Rest', 'tab')],
    ['the app goes to the background', () => suspendApp(services, 0)],
  ])('takes a load that is still being typed when %s', async (_description, interruptTyping) => {
    await enterText('Watt load', '20', { skipBlur: true });
    await interruptTyping();
    expect(getStoredStages()[2].wattLoad).toBe(20);
  });
});

describe('during a run', () => {
  beforeEach(async () => {
    services = await renderStage('exercise', { wattLoad: 20 });
    await tap('Start');
    await suspendApp(services, 2 * MINUTE_MS);
  });

  it('keeps the load and says so when a typed one is refused', async () => {
    await enterText('Watt load', '600');
    expect(screen.getByText('Enter 0–500 W. The load is still 20 W.')).toBeVisible();
  });

  it('asks "Still 20 W?" after Up, until the load changes', async () => {
    await tap('Up');
    expect(screen.getByText('Still 20 W?')).toBeVisible();
    await tap('+20 W');
    expect(screen.queryByText(/^Still/)).toBeNull();
  });

  it('does not ask after an Up that follows a load change', async () => {
    await tap('+20 W');
    await tap('Up');
    expect(screen.queryByText(/^Still/)).toBeNull();
  });

  it('counts "At this load" from the last change', async () => {
    await tap('+20 W');
    await suspendApp(services, 48_000);
    expect(screen.getByLabelText('At this load 0:48')).toBeVisible();
  });
});

describe('with measurements at 20 W', () => {
  beforeEach(async () => {
    services = await renderStage('exercise', { wattLoad: 20, rap: 15 });
    await tap('Start');
    await suspendApp(services, 2 * MINUTE_MS);
  });

  it('holds the new load as a draft until the sheet is answered', async () => {
    await tap('+20 W');
    expect(screen.getByText('Keep the 20 W values?')).toBeVisible();
    expect(getStoredStages()[0].wattLoad).toBe(20);
  });

  it('moves the values to their own stage, and clears the form', async () => {
    await tap('+20 W');
    await tap('Keep as Exercise 20 W');
    expect(getTabNames()).toEqual(['Exercise 20 W', 'Exercise']);
    expect(screen.getByLabelText('RAP')).toHaveDisplayValue('');
    expect(getStoredStages()).toMatchObject([
      { wattLoad: 20, rap: 15 },
      { wattLoad: 40, rap: null },
    ]);
  });

  it('ends the first load when the change was asked for, not when it was answered', async () => {
    await tap('+20 W');
    await advanceTime(5000);
    await tap('Keep as Exercise 20 W');
    await tap('Exercise 20 W', 'tab');
    expect(getTimerText()).toBe('Duration 2:00');
  });

  it('clears refused text along with the values', async () => {
    await enterText('PCWP', '180');
    await tap('+20 W');
    await tap('Keep as Exercise 20 W');
    expect(screen.getByLabelText('PCWP')).toHaveDisplayValue('');
  });

  it('keeps the values in place for the new load on request', async () => {
    await enterText('Watt load', '40');
    await tap('These values are for 40 W');
    expect(getStoredStages()).toMatchObject([{ wattLoad: 40, rap: 15 }]);
  });

  it('puts a stamp taken while a load is being typed in the stage of that load', async () => {
    await enterText('Watt load', '40', { skipBlur: true });
    await tap('Stamp RAP');
    await tap('Keep as Exercise 20 W');
    expect(getStoredStages().map(({ stamps }) => stamps.rap !== null)).toEqual([false, true]);
  });

  it('cancels the change when the sheet is dismissed', async () => {
    await tap('+20 W');
    await tap('Close');
    expect(getLoadField()).toHaveDisplayValue('20');
  });

  it('cancels the change when the field is emptied', async () => {
    await enterText('Watt load', '');
    expect(getLoadField()).toHaveDisplayValue('20');
  });
});

it('disables keeping the values at the stage limit, with the cause', async () => {
  const otherStages = Array.from({ length: 29 }, () => buildStage('other'));
  const stages = [buildStage('exercise', { wattLoad: 20, rap: 15 }), ...otherStages];
  await renderApp({ route: '/calculator', patient: buildPatient({ stages }) });
  await tap('+20 W');
  expect(screen.getByRole('button', { name: 'Keep as Exercise 20 W' })).toBeDisabled();
  expect(screen.getByText('A case holds at most 30 stages.')).toBeVisible();
});
