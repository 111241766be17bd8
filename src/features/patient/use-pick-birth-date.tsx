import { type ComponentType, type ReactElement, useState } from 'react';

import { MIN_BIRTH_DATE } from '@/domain/patient';
import { getCalendarDate, getDeviceTimeZone } from '@/domain/time';
import type { CalendarDate } from '@/domain/types';
import type { DatePickerViewProps, DateRequest } from '@/services/types';
import { useServices } from '@/state/hooks';
import { Button } from '@/ui/button';
import { useSheets } from '@/ui/sheets';

/** Where the picker opens: within a short scroll of most patients' years. */
const INITIAL_DATE = '1955-01-01';

interface InlineDateFormProps {
  PickerView: ComponentType<DatePickerViewProps>;
  request: DateRequest;
  onConfirm(date: CalendarDate): void;
}

function InlineDateForm({ PickerView, request, onConfirm }: InlineDateFormProps): ReactElement {
  const [date, setDate] = useState(request.date);
  return (
    <>
      <PickerView {...request} date={date} onChange={setDate} />
      <Button label="Set date" onPress={() => onConfirm(date)} />
    </>
  );
}

/** Returns a function that opens the platform's date picker. It resolves to null on cancel. */
export function usePickBirthDate(): (
  currentDate: CalendarDate | null,
) => Promise<CalendarDate | null> {
  const { datePicker, clock } = useServices();
  const sheets = useSheets();
  return (currentDate) => {
    const request = {
      date: currentDate ?? INITIAL_DATE,
      minimumDate: MIN_BIRTH_DATE,
      maximumDate: getCalendarDate(clock.getEpochMs(), getDeviceTimeZone()),
    };
    if (datePicker.kind === 'dialog') return datePicker.pickDate(request);
    return sheets.showSheet<CalendarDate>('Date of birth', (close) => (
      <InlineDateForm PickerView={datePicker.View} request={request} onConfirm={close} />
    ));
  };
}
