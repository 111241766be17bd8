import { BODY_RANGES } from '@/domain/body-size';
import { validateNumberInput } from '@/domain/number-input';
import { getPatientIdError } from '@/domain/patient';
import type { BasicData } from '@/domain/types';

/** `BasicData` with weight and height as they were typed. */
export interface PatientForm extends Omit<BasicData, 'weightValue' | 'heightValue'> {
  weightText: string;
  heightText: string;
}

export function createPatientForm(data: BasicData): PatientForm {
  const { id, institution, dob, sex, weightUnit, heightUnit, onTableAt } = data;
  const weightText = String(data.weightValue ?? '');
  const heightText = String(data.heightValue ?? '');
  return { id, institution, dob, sex, weightUnit, heightUnit, onTableAt, weightText, heightText };
}

/** `errorMessages` names each refused field. A refused weight or height is null in `basicData`. */
export function parsePatientForm(form: PatientForm): {
  basicData: BasicData;
  errorMessages: string[];
} {
  const { weightText, heightText, ...otherFields } = form;
  const weight = validateNumberInput(weightText, BODY_RANGES[form.weightUnit]);
  const height = validateNumberInput(heightText, BODY_RANGES[form.heightUnit]);
  const id = form.id.trim();
  const errorMessages = [
    getPatientIdError(id),
    weight.errorMessage && `Weight: ${weight.errorMessage}`,
    height.errorMessage && `Height: ${height.errorMessage}`,
  ];
  return {
    basicData: {
      ...otherFields,
      id,
      institution: form.institution.trim(),
      weightValue: weight.value,
      heightValue: height.value,
    },
    errorMessages: errorMessages.filter((message) => message !== null),
  };
}

export function hasChanges(form: PatientForm, savedForm: PatientForm): boolean {
  return (Object.keys(form) as (keyof PatientForm)[]).some((key) => form[key] !== savedForm[key]);
}
