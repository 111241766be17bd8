import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ThresholdSummaryRow } from '@/domain/threshold-summary';
import { StatusLabel } from '@/ui/status-label';
import { STATUS_STYLES } from '@/ui/status-style';
import { Text } from '@/ui/text';

/** One rule with the case's value, and its status or the cause of having none. */
export function CaseRuleRow({ stageTitle, reading }: ThresholdSummaryRow): ReactElement {
  const note = reading.missingCause ?? reading.sourceNote;
  return (
    <View accessible className="flex-row items-center gap-3 py-2">
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{`${stageTitle} ${reading.label}`}</Text>
        <StatusLabel evaluation={reading} isDetailed />
        {note !== null && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
      </View>
      <View className="items-end">
        <Text variant="figureLarge" color={STATUS_STYLES[reading.status].value}>
          {reading.text}
        </Text>
        <Text variant="caption" color="textMuted">
          {reading.unit}
        </Text>
      </View>
    </View>
  );
}
