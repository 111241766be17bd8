import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface CollapsibleCardProps extends PropsWithChildren {
  title: string;
  isExpanded: boolean;
  onToggle(): void;
  /** Shown beside the title while the card is expanded. */
  hint?: string;
  /** Shown beside the title while the card is collapsed. */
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
  return (
    <Card className="px-card">
      <Touchable
        accessibilityLabel={title}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="min-h-field flex-row items-center gap-2 py-2"
      >
        <Text variant="heading">{title}</Text>
        <View className="flex-1 items-end">
          {isExpanded ? (
            <Text variant="meta" color="textMuted" numberOfLines={1}>
              {hint}
            </Text>
          ) : (
            summary
          )}
        </View>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} />
      </Touchable>
      {isExpanded ? <View className="-mt-1 gap-2.5 pb-card">{children}</View> : collapsedContent}
    </Card>
  );
}
