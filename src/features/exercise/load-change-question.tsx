import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getLoadStageLabel } from '@/domain/load-change';
import { canAddStage, STAGE_LIMIT_MESSAGE } from '@/domain/patient';
import { getReading } from '@/domain/readings';
import { MISSING_VALUE_TEXT } from '@/domain/rounding';
import { formatWatts } from '@/domain/stage';
import type { Patient, Stage } from '@/domain/types';
import { formatPressurePair, formatVitalsSummary } from '@/features/stage/summaries';
import type { Sheets } from '@/ui/sheets';
import { Text } from '@/ui/text';

function StageValues({ patient, stage }: { patient: Patient; stage: Stage }): ReactElement {
  const output = getReading(patient, stage, 'cardiacOutput');
  const textsByLabel = {
    RAP: getReading(patient, stage, 'rap').text,
    PA: formatPressurePair(stage.spap, stage.dpap) ?? MISSING_VALUE_TEXT,
    PCWP: getReading(patient, stage, 'pcwp').text,
    CO: output.text,
  };
  const captionText = [formatVitalsSummary(stage, patient), output.sourceNote]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="gap-1 rounded-field bg-surfaceAlt px-3 py-2.5">
      <View className="flex-row gap-2">
        {Object.entries(textsByLabel).map(([label, text]) => (
          <View key={label} className="grow">
            <Text variant="label" color="textMuted">
              {label}
            </Text>
            <Text variant="figure">{text}</Text>
          </View>
        ))}
      </View>
      {captionText !== '' && (
        <Text variant="meta" color="textMuted">
          {captionText}
        </Text>
      )}
    </View>
  );
}

/** Asks which load the values of `stage` belong to. Resolves to null if the sheet is dismissed. */
export function askWhichLoad(
  sheets: Sheets,
  patient: Patient,
  stage: Stage & { wattLoad: number },
  nextLoad: number,
): Promise<'previousLoad' | 'nextLoad' | null> {
  const timerText = stage.timer.state === 'running' ? ' The timer keeps running.' : '';
  return sheets.showChoices({
    title: `Keep the ${formatWatts(stage.wattLoad)} values?`,
    message: `They get their own stage, and the form clears for ${formatWatts(nextLoad)}.${timerText}`,
    details: <StageValues patient={patient} stage={stage} />,
    choices: [
      {
        value: 'previousLoad',
        label: `Keep as ${getLoadStageLabel(stage.wattLoad)}`,
        disabledCause: canAddStage(patient) ? null : STAGE_LIMIT_MESSAGE,
      },
      { value: 'nextLoad', label: `These values are for ${formatWatts(nextLoad)}` },
    ],
  });
}
