import { buildPatient } from '@test/support/builders';
import { queryTimerChip } from '@test/support/calculator';
import { advanceTime, relaunchApp, renderApp, suspendApp, tap } from '@test/support/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

let services;

async function startStageTimer(tabName) {
  services = await renderApp({ route: '/calculator', patient: buildPatient() });
  await tap(tabName, 'tab');
  await tap('Start');
}

describe('the chip', () => {
  beforeEach(async () => {
    await startStageTimer('Exercise');
    await tap('+20 W');
    await suspendApp(services, 2 * MINUTE_MS);
  });

  it('is absent while the card is in view', () => {
    expect(queryTimerChip()).toBeNull();
  });

  it.each([
    [
      'the card is scrolled away',
      () =>
        fireEvent.scroll(screen.getByRole('timer'), { nativeEvent: { contentOffset: { y: 400 } } }),
    ],
    ['the keyboard is open', () => fireEvent(screen.getByLabelText('RAP'), 'focus')],
    ['another stage is shown', () => tap('Rest', 'tab')],
    ['Home is shown', () => tap('Back')],
  ])('shows the load and the time when %s', async (_description, hideCard) => {
    await hideCard();
    expect(queryTimerChip()).toHaveTextContent('20 W · 2:00');
  });

  it('returns to the running stage after a relaunch', async () => {
    await relaunchApp(services);
    await tap(/^Show timer/);
    expect(screen.getByRole('tab', { name: 'Exercise' })).toBeSelected();
  });
});

describe.each([
  ['Exercise', 90_000],
  ['Legs Up', 300_000],
])('the end of the %s countdown', (tabName, countdownMs) => {
  beforeEach(() => startStageTimer(tabName));

  it('gives one haptic and one announcement on another screen', async () => {
    await tap('Back');
    await suspendApp(services, countdownMs - 2000);
    await advanceTime(5000);
    expect(services.feedback.playAlertHaptic).toHaveBeenCalledTimes(1);
    expect(services.feedback.announceMessage.mock.calls).toEqual([
      [`${tabName}: countdown finished`],
    ]);
  });

  it('is not signalled late on return from the background', async () => {
    await suspendApp(services, countdownMs - 1000);
    await suspendApp(services, 1500);
    await advanceTime(2000);
    expect(services.feedback.playAlertHaptic).not.toHaveBeenCalled();
  });
});

describe('the screen stays awake', () => {
  it('from Start to Stop of Exercise', async () => {
    await startStageTimer('Exercise');
    await suspendApp(services, 10 * MINUTE_MS);
    expect(services.keepAwake.setKeepAwake.mock.calls).toEqual([[true]]);
    await tap('Stop');
    expect(services.keepAwake.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  it('until Legs Up reaches zero', async () => {
    await startStageTimer('Legs Up');
    await suspendApp(services, 6 * MINUTE_MS);
    expect(services.keepAwake.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});
