import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Evaluation, formatEvaluation } from '@/domain/threshold-rules';

import { usePalette } from './palette';
import { StatusLabel } from './status-label';
import { STATUS_STYLES } from './status-style';
import { Text } from './text';
import { Touchable } from './touchable';

const TILE_CLASS = 'flex-1 rounded-field px-3 py-2.5';

interface ValueTileProps {
  label: string;
  text: string;
  /** The unit, or the cause of a missing value. */
  caption: string;
  evaluation?: Evaluation;
  onPress?(): void;
}

export function ValueTile({
  label,
  text,
  caption,
  evaluation,
  onPress,
}: ValueTileProps): ReactElement {
  const palette = usePalette();
  const statusStyle = STATUS_STYLES[evaluation?.status ?? 'notEvaluated'];
  const style = { backgroundColor: palette[statusStyle.background] };
  const statusText = evaluation && formatEvaluation(evaluation);
  const accessibilityLabel = `${label}: ${text} ${caption}${statusText ? `, ${statusText}` : ''}`;
  const content = (
    <>
      <Text variant="label" color={statusStyle.label}>
        {label}
      </Text>
      <Text variant="figureLarge" color={statusStyle.value}>
        {text}
      </Text>
      <Text variant="caption" color={statusStyle.label}>
        {caption}
      </Text>
      {evaluation && <StatusLabel evaluation={evaluation} />}
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint="Shows the formula"
      onPress={onPress}
      className={TILE_CLASS}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      className={TILE_CLASS}
      style={style}
    >
      {content}
    </View>
  );
}
