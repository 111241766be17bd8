import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findPreinstalledSet, getSetDisplayName } from '@/domain/preinstalled-sets';
import { formatRuleSummary } from '@/domain/rule-text';
import type { ThresholdSet } from '@/domain/types';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

interface SetCardProps {
  thresholdSet: ThresholdSet;
  isActive: boolean;
  onEdit(): void;
  onActivate(): void;
}

function formatSubtitle({ id, rules }: ThresholdSet): string {
  const sourceText = findPreinstalledSet(id)?.shortSource ?? 'Your set';
  return `${sourceText} · ${rules.length} ${rules.length === 1 ? 'rule' : 'rules'}`;
}

export function SetCard({
  thresholdSet,
  isActive,
  onEdit,
  onActivate,
}: SetCardProps): ReactElement {
  const name = getSetDisplayName(thresholdSet);
  const subtitle = formatSubtitle(thresholdSet);
  return (
    <Card isSelected={isActive} className="">
      <Touchable
        accessibilityLabel={`Edit ${name}`}
        accessibilityHint={isActive ? `Active. ${subtitle}` : subtitle}
        onPress={() => onEdit()}
        className="gap-2.5 p-card"
      >
        <View className="flex-row items-start gap-2">
          <View className="min-h-target flex-1 justify-center">
            <Text variant="heading">{name}</Text>
            <Text variant="meta" color="textMuted">
              {subtitle}
            </Text>
          </View>
          <View className="-mr-1 h-target flex-row items-center gap-1">
            {isActive ? (
              <Badge tone="primary" icon="check" label="Active" />
            ) : (
              <View className="w-16" />
            )}
            <Icon name="chevronRight" />
          </View>
        </View>
        {thresholdSet.rules.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {thresholdSet.rules.map((rule, index) => (
              <Badge key={index} label={formatRuleSummary(rule)} />
            ))}
          </View>
        )}
      </Touchable>
      {/* A sibling above the card's button: screen readers cannot reach a nested button. */}
      {!isActive && (
        <Button
          label="Use"
          accessibilityLabel={`Use ${name}`}
          variant="secondary"
          size="medium"
          className="absolute right-10 top-card"
          onPress={onActivate}
        />
      )}
    </Card>
  );
}
