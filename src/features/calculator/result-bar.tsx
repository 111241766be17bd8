import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PARAMETERS, type ReadingKey } from '@/domain/parameters';
import { getReading } from '@/domain/readings';
import { formatEvaluation } from '@/domain/threshold-rules';
import { getFieldOrder } from '@/features/stage/stage-field';
import { useStage } from '@/features/stage/use-stage';
import { Button } from '@/ui/button';
import { useFieldNavigator } from '@/ui/field-navigator';
import { Icon } from '@/ui/icon';
import { STATUS_STYLES } from '@/ui/status-style';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/use-is-narrow';

const PRESSURE_RESULT_KEYS = ['mpap', 'tpg'] as const;
const FLOW_RESULT_KEYS = ['cardiacIndex', 'pvr'] as const;

function SummaryValue({ readingKey }: { readingKey: ReadingKey }): ReactElement {
  const isNarrow = useIsNarrow();
  const { text, ...evaluation } = useStage((stage, patient) => {
    const reading = getReading(patient, stage, readingKey);
    return { text: reading.text, status: reading.status, limitText: reading.limitText };
  });
  const { shortLabel } = PARAMETERS[readingKey];
  const { value: valueColor, icon } = STATUS_STYLES[evaluation.status];
  const description = [shortLabel, text, formatEvaluation(evaluation)].filter(Boolean).join(' ');
  return (
    <View accessible role="group" aria-label={`Summary: ${description}`} className="grow">
      <Text variant="label" color="textMuted">
        {shortLabel}
      </Text>
      <View className="flex-row items-center gap-0.5">
        <Text variant={isNarrow ? 'figureSmall' : 'figure'} color={valueColor}>
          {text}
        </Text>
        {icon && <Icon name={icon} color={valueColor} size={13} />}
      </View>
    </View>
  );
}

function SummaryValues({ readingKeys }: { readingKeys: readonly ReadingKey[] }): ReactElement {
  const sourceNote = useStage((stage, patient) =>
    readingKeys.map((key) => getReading(patient, stage, key).sourceNote).find(Boolean),
  );
  return (
    <View>
      <View className="flex-row flex-wrap gap-x-1.5">
        {readingKeys.map((key) => (
          <SummaryValue key={key} readingKey={key} />
        ))}
      </View>
      {sourceNote && (
        <Text variant="caption" color="textMuted">
          {sourceNote}
        </Text>
      )}
    </View>
  );
}

/** Legs Up shows no derived values. */
function useHasSummary(): boolean {
  return useStage((stage) => stage.type !== 'legsUp');
}

/** The main results of the stage, and the way to the report. */
export function ResultBar(): ReactElement {
  const hasSummary = useHasSummary();
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row items-center gap-1.5">
      {hasSummary && (
        <View className="flex-1">
          <SummaryValues readingKeys={[...PRESSURE_RESULT_KEYS, ...FLOW_RESULT_KEYS]} />
        </View>
      )}
      <Button
        label="Report"
        icon={hasSummary && isNarrow ? undefined : 'document'}
        size="medium"
        className={hasSummary ? '' : 'flex-1'}
        onPress={() => router.navigate('/report')}
      />
    </View>
  );
}

/** The two results that the focused field bears on, beside Previous, Next and Done. */
export function KeyboardResults(): ReactElement | null {
  const hasSummary = useHasSummary();
  const isFlowField = useStore(
    useFieldNavigator().store,
    ({ focusedField }) => (focusedField?.order ?? 0) >= getFieldOrder('coThermo'),
  );
  return hasSummary ? (
    <SummaryValues readingKeys={isFlowField ? FLOW_RESULT_KEYS : PRESSURE_RESULT_KEYS} />
  ) : null;
}
