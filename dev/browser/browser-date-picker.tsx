import type { ReactElement } from 'react';

import type { DatePickerViewProps } from '@/services/types';
import { usePalette } from '@/ui/palette';
import { radii, sizes, textStyles } from '@/ui/tokens';

export function BrowserDatePicker({
  date,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerViewProps): ReactElement {
  const palette = usePalette();
  const style = {
    fontFamily: textStyles.input.fontFamily,
    height: sizes.field,
    padding: '0 12px',
    borderRadius: radii.field,
    background: palette.surfaceAlt,
    color: palette.text,
  };
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={date}
      min={minimumDate}
      max={maximumDate}
      required
      style={style}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
