import type { PropsWithChildren, ReactElement } from 'react';

import {
  getAgeYears,
  getPatientIdError,
  MAX_INSTITUTION_LENGTH,
  SEX_LABELS,
} from '@/domain/patient';
import { formatCalendarDate, formatTimestamp, getDeviceTimeZone } from '@/domain/time';
import { useAppState } from '@/state/hooks';
import { Card } from '@/ui/card';
import { FieldFrame } from '@/ui/field-frame';
import { FieldRow } from '@/ui/field-row';
import { SegmentedControl } from '@/ui/segmented-control';
import { SelectField } from '@/ui/select-field';
import { TextField } from '@/ui/text-field';
import { useIsNarrow } from '@/ui/use-is-narrow';

import type { PatientEditor } from './use-patient-editor';
import { usePickBirthDate } from './use-pick-birth-date';

const SEX_OPTIONS = [
  { value: 'male', label: SEX_LABELS.male },
  { value: 'female', label: SEX_LABELS.female },
] as const;

/** Two fields side by side, or one above the other on a narrow screen. */
function FieldPair({ children }: PropsWithChildren): ReactElement {
  return useIsNarrow() ? <>{children}</> : <FieldRow>{children}</FieldRow>;
}

export function IdentityCard({ editor }: { editor: PatientEditor }): ReactElement {
  const { patient, form, wasSubmitted, editForm } = editor;
  const { getSyncedMs } = useAppState();
  const pickBirthDate = usePickBirthDate();
  const id = form.id.trim();
  const ageYears = getAgeYears({
    dob: form.dob,
    onTableAt: form.onTableAt,
    createdAt: patient?.createdAt ?? formatTimestamp(getSyncedMs()),
    timeZone: patient?.timeZone ?? getDeviceTimeZone(),
  });

  async function changeBirthDate(): Promise<void> {
    const dob = await pickBirthDate(form.dob);
    if (dob !== null) editForm({ dob });
  }

  return (
    <Card title="Patient">
      <FieldPair>
        <TextField
          label="Patient ID · required"
          accessibilityLabel="Patient ID"
          text={form.id}
          onChangeText={(text) => editForm({ id: text })}
          errorMessage={wasSubmitted || id !== '' ? getPatientIdError(id) : null}
          autoCapitalize="characters"
        />
        <TextField
          label="Institution"
          text={form.institution}
          onChangeText={(institution) => editForm({ institution })}
          maxLength={MAX_INSTITUTION_LENGTH}
          autoCapitalize="words"
        />
      </FieldPair>
      <FieldPair>
        <SelectField
          label={ageYears === null ? 'Date of birth' : `Date of birth · ${ageYears} y`}
          accessibilityLabel="Date of birth"
          text={form.dob && formatCalendarDate(form.dob)}
          placeholder="Select"
          icon="calendar"
          onPress={changeBirthDate}
        />
        <FieldFrame label="Sex">
          <SegmentedControl
            accessibilityLabel="Sex"
            options={SEX_OPTIONS}
            value={form.sex}
            onChange={(sex) => editForm({ sex })}
          />
        </FieldFrame>
      </FieldPair>
    </Card>
  );
}
