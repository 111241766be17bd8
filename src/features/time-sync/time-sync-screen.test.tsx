import { buildPatient, buildStage, START_MS } from '@test/support/builders';
import {
  advanceTime,
  enterText,
  readStoredPatient,
  relaunchApp,
  renderApp,
  tap,
} from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { IDLE_TIMER, startTimer } from '@/domain/timer';
import { STORAGE_KEYS } from '@/state/preferences';

function openTimeSync(options = {}) {
  return renderApp({ route: '/time-sync', ...options });
}

function readStoredOffset({ settingsStore }) {
  return JSON.parse(settingsStore.values.get(STORAGE_KEYS.settings)).clockOffsetMs;
}

async function enterReference(hour, minute, second) {
  await enterText('Reference hour', hour);
  await enterText('Reference minute', minute);
  await enterText('Reference second', second);
}

function buildTimedPatient(stageType, elapsedMs) {
  const timer = startTimer(IDLE_TIMER, START_MS - elapsedMs);
  return buildPatient({ stages: [buildStage('rest'), buildStage(stageType, {}, { timer })] });
}

async function applyMinusThirtySeconds() {
  await tap('Lab clock is behind', 'radio');
  await enterText('Offset seconds', '30');
  await tap('Apply −0 min 30 s');
}

it('runs both clocks', async () => {
  await openTimeSync({ settings: { clockOffsetMs: 120_000 } });
  await advanceTime(5000);
  expect(screen.getByText('09:52:05')).toBeVisible();
  expect(screen.getByText('Device clock 09:50:05')).toBeVisible();
});

it('keeps an offset of −0:30 across a relaunch', async () => {
  const services = await openTimeSync();
  await applyMinusThirtySeconds();
  await relaunchApp(services, { route: '/time-sync' });
  expect(readStoredOffset(services)).toBe(-30_000);
  expect(screen.getByText('−0 min 30 s')).toBeVisible();
});

it('says that refused text leaves the offset in force', async () => {
  const services = await openTimeSync({ settings: { clockOffsetMs: 120_000 } });
  await enterText('Offset seconds', '75');
  expect(screen.getByText('Not applied. The offset is still +2 min 00 s.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
  expect(readStoredOffset(services)).toBe(120_000);
});

it('asks before it is left with an offset that is not applied', async () => {
  await renderApp();
  await tap('Time Sync');
  await enterText('Offset minutes', '2');
  await tap('Back');
  await tap('Save and continue');
  expect(screen).toHavePathname('/');
  expect(screen.getByHintText('Lab clock is 2 min 00 s ahead')).toBeVisible();
});

it('resets a large offset and its warning', async () => {
  const services = await openTimeSync({ settings: { clockOffsetMs: -43_000_000 } });
  expect(screen.getByText('This is a large offset')).toBeVisible();
  await tap('Reset to zero');
  expect(readStoredOffset(services)).toBe(0);
  expect(screen.queryByText('This is a large offset')).toBeNull();
});

describe('Set from reference', () => {
  it.each([
    ['2027-01-11T23:59:30+01:00', ['00', '00', '30'], 60_000],
    ['2027-01-12T00:00:30+01:00', ['23', '59', '30'], -60_000],
  ])('crosses midnight from %s', async (deviceTimestamp, referenceTexts, expectedMs) => {
    const services = await openTimeSync();
    await enterReference(...referenceTexts);
    jest.setSystemTime(Date.parse(deviceTimestamp));
    await tap('Set');
    expect(readStoredOffset(services)).toBe(expectedMs);
    expect(screen.getByLabelText('Reference second')).toHaveDisplayValue('');
  });

  it('refuses 25:61 and keeps the text', async () => {
    const services = await openTimeSync();
    await enterReference('25', '61', '00');
    await tap('Set');
    expect(screen.getByText('Reference hour: Enter 0–23')).toBeVisible();
    expect(screen.getByText('Reference minute: Enter 0–59')).toBeVisible();
    expect(screen.getByLabelText('Reference hour')).toHaveDisplayValue('25');
    expect(readStoredOffset(services)).toBe(0);
  });
});

describe('with a timer', () => {
  it('locks the offset', async () => {
    await openTimeSync({
      patient: buildTimedPatient('exercise', 0),
      settings: { clockOffsetMs: 1000 },
    });
    expect(screen.getByRole('button', { name: 'Set' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reset to zero' })).toBeDisabled();
    expect(screen.getByLabelText('Offset minutes')).toBeDisabled();
  });

  it('leads to the stage of the timer', async () => {
    await openTimeSync({ patient: buildTimedPatient('exercise', 0) });
    await tap('Go to timer');
    expect(screen.getByRole('tab', { name: /^Exercise/ })).toBeSelected();
  });

  it('unlocks when Legs Up reaches zero', async () => {
    await openTimeSync({ patient: buildTimedPatient('legsUp', 299_000) });
    expect(screen.getByText('Locked while a timer runs')).toBeVisible();
    await advanceTime(1000);
    expect(screen.queryByText('Locked while a timer runs')).toBeNull();
  });

  it('does not restart a finished Legs Up timer with a negative offset', async () => {
    const services = await openTimeSync({ patient: buildTimedPatient('legsUp', 300_000) });
    await applyMinusThirtySeconds();
    expect(readStoredPatient(services).stages[1].timer.state).toBe('stopped');
  });

  it('sets the offset without a question while an older case is open', async () => {
    const services = await openTimeSync({ patient: buildTimedPatient('legsUp', 400_000) });
    jest.setSystemTime(START_MS + 13 * 3_600_000);
    await applyMinusThirtySeconds();
    expect(readStoredOffset(services)).toBe(-30_000);
    expect(screen.queryByText(/^Edit the case of/)).toBeNull();
  });
});
