import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { CalendarDate } from '@/domain/types';

import type { DatePicker, DatePickerViewProps, DateRequest } from '../types';
import { createLocalDate, formatLocalDate } from './local-date';

interface PickerOptions {
  mode: 'date';
  display: 'spinner';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

function createPickerOptions({ date, minimumDate, maximumDate }: DateRequest): PickerOptions {
  return {
    mode: 'date',
    // The spinner has a wheel for the year.
    display: 'spinner',
    // Noon keeps the date where JavaScript and the platform disagree on a historic UTC offset.
    value: createLocalDate(date, '12:00:00'),
    // Without `minimumDate`, Android blocks dates before 1970.
    minimumDate: createLocalDate(minimumDate, '00:00:00'),
    maximumDate: createLocalDate(maximumDate, '23:59:59'),
  };
}

function pickDateInDialog(request: DateRequest): Promise<CalendarDate | null> {
  return new Promise((resolve) =>
    DateTimePickerAndroid.open({
      ...createPickerOptions(request),
      onValueChange: (_event, date) => resolve(formatLocalDate(date)),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    }),
  );
}

function InlineDatePicker({ onChange, ...request }: DatePickerViewProps): ReactElement {
  return (
    <DateTimePicker
      {...createPickerOptions(request)}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(formatLocalDate(date))}
    />
  );
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', pickDate: pickDateInDialog }
    : { kind: 'inline', View: InlineDatePicker };
