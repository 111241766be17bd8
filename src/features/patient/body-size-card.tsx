import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BODY_RANGES, type BodyUnit, formatBsa, formatInOtherUnit } from '@/domain/body-size';
import { Card } from '@/ui/card';
import { FieldRow } from '@/ui/field-row';
import { NumberField } from '@/ui/number-field';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { ValueTile } from '@/ui/value-tile';

import { parsePatientForm } from './patient-form';
import type { PatientEditor } from './use-patient-editor';

interface MeasureFieldProps<Unit extends BodyUnit> {
  label: string;
  text: string;
  value: number | null;
  unit: Unit;
  units: readonly Unit[];
  onChangeText(text: string): void;
  onChangeUnit(unit: Unit): void;
}

/** The unit toggle keeps the typed digits, because people type 180 and then tap lb. */
function MeasureField<Unit extends BodyUnit>(props: MeasureFieldProps<Unit>): ReactElement {
  const { label, text, value, unit, units, onChangeText, onChangeUnit } = props;
  return (
    <View className="gap-1">
      <FieldRow>
        <NumberField
          label={label}
          range={BODY_RANGES[unit]}
          text={text}
          onChangeText={onChangeText}
        />
        <SegmentedControl
          accessibilityLabel={`${label} unit`}
          options={units.map((option) => ({ value: option, label: option }))}
          value={unit}
          onChange={onChangeUnit}
          className="w-[120px]"
        />
      </FieldRow>
      <Text variant="caption" color="textMuted" className="-mb-1 min-h-4 pl-3">
        {value !== null && `= ${formatInOtherUnit(value, unit)}`}
      </Text>
    </View>
  );
}

export function BodySizeCard({
  editor: { form, editForm },
}: {
  editor: PatientEditor;
}): ReactElement {
  const { basicData } = parsePatientForm(form);
  return (
    <Card title="Body size">
      <MeasureField
        label="Weight"
        text={form.weightText}
        value={basicData.weightValue}
        unit={form.weightUnit}
        units={['kg', 'lb']}
        onChangeText={(weightText) => editForm({ weightText })}
        onChangeUnit={(weightUnit) => editForm({ weightUnit })}
      />
      <MeasureField
        label="Height"
        text={form.heightText}
        value={basicData.heightValue}
        unit={form.heightUnit}
        units={['cm', 'in']}
        onChangeText={(heightText) => editForm({ heightText })}
        onChangeUnit={(heightUnit) => editForm({ heightUnit })}
      />
      <View className="mt-1 flex-row gap-2">
        <ValueTile
          label="BSA · square-root"
          text={formatBsa(basicData, 'squareRoot')}
          caption="m² · thermodilution"
        />
        <ValueTile
          label="BSA · power-law"
          text={formatBsa(basicData, 'powerLaw')}
          caption="m² · Fick"
        />
      </View>
    </Card>
  );
}
