import { buildStage } from '@test/support/builders';

import { calculateMpap, calculatePcwpUsed } from './pressures';
import { formatMissingCause } from './result';

describe('mPAP', () => {
  it.each([
    [{ spap: 40, dpap: 16 }, 24],
    [{ spap: 41, dpap: 15 }, 71 / 3],
    [{ spap: 20, dpap: 20 }, 20],
    [{ spap: 54, dpap: 19, mpapMeasured: 32 }, 32],
    [{ spap: 54, dpap: 19, mpapMeasured: 54 }, 54],
    [{ mpapMeasured: 32 }, 32],
  ])('of %j is %d', (inputs, expected) => {
    expect(calculateMpap(buildStage('rest', inputs)).value).toBe(expected);
  });

  it.each([
    [{}, 'Needs sPAP, dPAP'],
    [{ spap: 16, dpap: 40 }, 'dPAP is above sPAP'],
    [{ spap: 40, dpap: 16, mpapMeasured: 41 }, 'Measured mPAP is outside dPAP–sPAP'],
    [{ spap: 40, dpap: 16, mpapMeasured: 15 }, 'Measured mPAP is outside dPAP–sPAP'],
  ])('of %j is absent: %s', (inputs, expected) => {
    expect(formatMissingCause(calculateMpap(buildStage('rest', inputs)))).toBe(expected);
  });
});

describe('the PCWP used', () => {
  const calculateWithVWaves = (inputs) =>
    calculatePcwpUsed(buildStage('rest', inputs, { largeVWaves: true }));

  it('is the direct input while Large V-Waves is off, whatever the V-wave inputs hold', () => {
    expect(calculatePcwpUsed(buildStage('rest', { pcwp: 9, vHigh: 15, vLow: 30 })).value).toBe(9);
  });

  it('comes from the V-waves while Large V-Waves is on', () => {
    expect(calculateWithVWaves({ pcwp: 9, vHigh: 30, vLow: 15 }).value).toBe(20);
  });

  it('does not fall back to the direct input without V-low', () => {
    expect(formatMissingCause(calculateWithVWaves({ pcwp: 9, vHigh: 30 }))).toBe('Needs V-low');
  });

  it('is absent if V-low is above V-high', () => {
    const result = calculateWithVWaves({ vHigh: 15, vLow: 30 });
    expect(formatMissingCause(result)).toBe('V-low is above V-high');
  });
});
