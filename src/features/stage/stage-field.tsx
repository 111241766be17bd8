import { memo, type ReactElement, useState } from 'react';

import { validateNumberInput } from '@/domain/number-input';
import {
  getReadingKey,
  INPUT_PARAMETERS,
  type InputKey,
  type Parameter,
  VITAL_KEYS,
} from '@/domain/parameters';
import { getReading } from '@/domain/readings';
import { getStageInput, setStageInput } from '@/domain/stage';
import { TYPING_SAVE_DELAY_MS } from '@/state/session';
import { NumberField } from '@/ui/number-field';

import { useEditStage, useStage } from './use-stage';

/** The inputs in the order of the screen, for Previous and Next. */
const FIELD_ORDER: InputKey[] = [
  'wattLoad',
  ...VITAL_KEYS,
  'rap',
  'spap',
  'dpap',
  'mpapMeasured',
  'pcwp',
  'vHigh',
  'vLow',
  'coThermo',
  'hb',
  'hrFick',
  'saO2',
  'svO2',
  'paO2',
  'pvO2',
  'vo2Measured',
];

export function getFieldOrder(inputKey: InputKey): number {
  return FIELD_ORDER.indexOf(inputKey);
}

function formatLabelWithUnit({ shortLabel, unit }: Parameter): string {
  return unit === '%' ? `${shortLabel} ${unit}` : `${shortLabel} · ${unit}`;
}

/** The text as it was typed. It is shown for as long as the record agrees with it. */
interface Draft {
  text: string;
  value: number | null;
  /** The count changes when the values move to a stage of their own. */
  stageCount: number;
}

interface StageFieldProps {
  inputKey: InputKey;
  hasUnit?: boolean;
  isCompact?: boolean;
  /** Greys the field out, and is shown inside it. */
  disabledCause?: string;
}

/** A numeric input of the shown stage. Each keystroke updates the record. */
export const StageField = memo(function StageField({
  inputKey,
  hasUnit = false,
  isCompact = false,
  disabledCause,
}: StageFieldProps): ReactElement {
  const editStage = useEditStage();
  const [draft, setDraft] = useState<Draft | null>(null);
  const { value, stageCount, ...evaluation } = useStage((stage, patient) => {
    const { status, limitText } = getReading(patient, stage, getReadingKey(inputKey));
    const inputValue = getStageInput(stage, inputKey);
    return { value: inputValue, stageCount: patient.stages.length, status, limitText };
  });
  const parameter = INPUT_PARAMETERS[inputKey];
  const isDisabled = disabledCause !== undefined;
  const isDraftCurrent = draft?.value === value && draft.stageCount === stageCount;

  function handleChangeText(text: string): void {
    const typedValue = validateNumberInput(text, parameter).value;
    setDraft({ text, value: typedValue, stageCount });
    editStage((stage) => setStageInput(stage, inputKey, typedValue), TYPING_SAVE_DELAY_MS);
  }

  return (
    <NumberField
      label={hasUnit ? formatLabelWithUnit(parameter) : parameter.shortLabel}
      accessibilityLabel={parameter.label}
      range={parameter}
      text={isDraftCurrent ? draft.text : String(value ?? '')}
      onChangeText={handleChangeText}
      evaluation={isDisabled || value === null ? undefined : evaluation}
      note={disabledCause}
      isDisabled={isDisabled}
      isCompact={isCompact}
      order={getFieldOrder(inputKey)}
    />
  );
});
