import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsNarrow } from './use-is-narrow';

interface CollapsibleCardProps extends PropsWithChildren {
  title: string;
  isExpanded: boolean;
  onToggle(): void;
  /** Shown beside the title while the card is expanded. */
  hint?: string;
  /** The text beside the title, or below it on a narrow screen, while the card is collapsed. */
  summary: ReactNode;
  /** Shown below the title while the card is collapsed. */
  collapsedContent?: ReactNode;
}

export function CollapsibleCard({
  title,
  isExpanded,
  onToggle,
  hint,
  summary,
  collapsedContent,
  children,
}: CollapsibleCardProps): ReactElement {
  const isNarrow = useIsNarrow();
  const hintText = (
    <Text variant="meta" color="textMuted" numberOfLines={1}>
      {hint}
    </Text>
  );
  const summaryText = (
    <Text variant="meta" color="textMuted" className={isNarrow ? '' : 'text-right'}>
      {summary}
    </Text>
  );
  return (
    <Card className="px-card">
      <Touchable accessibilityLabel={title} aria-expanded={isExpanded} onPress={onToggle}>
        <View className="min-h-field flex-row items-center gap-2 py-2">
          <Text variant="heading">{title}</Text>
          <View className="flex-1 items-end">
            {isExpanded ? hintText : !isNarrow && summaryText}
          </View>
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} />
        </View>
        {!isExpanded && isNarrow && <View className="-mt-3 pb-3">{summaryText}</View>}
      </Touchable>
      {isExpanded ? <View className="-mt-1 gap-2.5 pb-card">{children}</View> : collapsedContent}
    </Card>
  );
}
