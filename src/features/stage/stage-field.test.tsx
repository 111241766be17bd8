import { getTileText, renderStage } from '@test/support/calculator';
import {
  advanceTime,
  enterText,
  enterValues,
  readStoredPatient,
  tap,
} from '@test/support/render-app';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { palettes } from '@/ui/tokens';

describe('typing', () => {
  it('reads CO 4,5 as 4.5', async () => {
    await renderStage('rest');
    await enterText('Thermodilution CO', '4,5');
    expect(getTileText('CO (T)')).toBe('4.5 L/min');
  });

  it('does not rewrite 4.0 on the way to 4.05', async () => {
    const services = await renderStage('rest');
    for (const key of '4.05') await userEvent.type(screen.getByLabelText('Thermodilution CO'), key);
    await advanceTime(500);
    expect(screen.getByLabelText('Thermodilution CO')).toHaveDisplayValue('4.05');
    expect(readStoredPatient(services).stages[0].coThermo).toBe(4.05);
  });

  it('gives CI 2.1 for CO 4.1 and BSA 2.0', async () => {
    await renderStage('other');
    await enterText('Thermodilution CO', '4.1');
    expect(getTileText('CI')).toBe('2.1 L/min/m²');
  });

  it('accepts a blood pressure of 168/84', async () => {
    const services = await renderStage('rest');
    await enterValues({ 'Systolic BP': 168, 'Diastolic BP': 84 });
    await advanceTime(500);
    expect(readStoredPatient(services).stages[0].vitals).toMatchObject({ sbp: 168, dbp: 84 });
  });
});

describe('refused text', () => {
  it('blanks TPG for PCWP 180 instead of using 18', async () => {
    await renderStage('rest', { spap: 60, dpap: 30 });
    await enterText('PCWP', '180');
    expect(screen.getByLabelText('PCWP')).toHaveDisplayValue('180');
    expect(getTileText('TPG')).toBe('— Needs PCWP');
  });

  it('has its message at once when more digits cannot help', async () => {
    await renderStage('rest');
    await enterText('PCWP', '180', { skipBlur: true });
    expect(screen.getByText('PCWP: Enter 0–150 mmHg')).toBeVisible();
  });

  it('has its message on blur when more digits can help', async () => {
    await renderStage('rest');
    await enterText('Systolic BP', '13', { skipBlur: true });
    expect(screen.queryByText(/Enter 40–300 mmHg/)).toBeNull();
    fireEvent(screen.getByLabelText('Systolic BP'), 'blur');
    expect(screen.getByText('Systolic BP: Enter 40–300 mmHg')).toBeVisible();
  });
});

it.each([
  ['14', 'statusWithinBackground'],
  ['15', 'statusFlaggedBackground'],
  ['180', 'warningBackground'],
  ['', 'surfaceAlt'],
])('gives Rest RAP "%s" the colour %s', async (text, colorName) => {
  await renderStage('rest');
  await enterText('RAP', text);
  expect(screen.getByLabelText('RAP')).toHaveStyle({ backgroundColor: palettes.light[colorName] });
});

describe('the keyboard bar', () => {
  /** Returns the labels of the fields on which `focus()` is called while `buttonLabel` is tapped. */
  async function getFocusedLabels(fromLabel, buttonLabel) {
    const field = screen.getByLabelText(fromLabel);
    fireEvent(field, 'focus');
    const { focus } = TextInput.prototype;
    focus.mockClear();
    await tap(buttonLabel);
    return focus.mock.contexts.map(({ props }) => props['aria-label']);
  }

  it('goes back with Previous', async () => {
    await renderStage('rest');
    expect(await getFocusedLabels('RAP', 'Previous')).toEqual(['SpO₂']);
  });

  it('skips the greyed PCWP with Next', async () => {
    await renderStage('rest');
    await tap('Large V-Waves', 'switch');
    expect(await getFocusedLabels('dPAP', 'Next')).toEqual(['V-high']);
  });

  it('disables Next on the last field', async () => {
    await renderStage('rest');
    fireEvent(screen.getByLabelText('Thermodilution CO'), 'focus');
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });
});
