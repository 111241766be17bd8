import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PARAMETERS } from '@/domain/parameters';
import { parseRuleDraft, type RuleDraft } from '@/domain/rule-draft';
import { formatRuleSentence } from '@/domain/rule-text';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { InlineMessage } from '@/ui/inline-message';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { RuleFields } from './rule-fields';
import { useRevealRef } from './use-reveal-ref';

interface RuleRowProps {
  draft: RuleDraft;
  isExpanded: boolean;
  /** Above zero, the fields show the rule's fault. Each increase scrolls to the expanded rule. */
  refusedSaveCount: number;
  onToggle(): void;
  onChange(draft: RuleDraft): void;
  onRemove(): void;
}

/** A rule as a sentence, which expands to its fields. */
export function RuleRow({
  draft,
  isExpanded,
  refusedSaveCount,
  onToggle,
  onChange,
  onRemove,
}: RuleRowProps): ReactElement {
  const rowRef = useRevealRef(isExpanded ? refusedSaveCount : null);
  const { rule, error } = parseRuleDraft(draft);
  const sentence = rule
    ? formatRuleSentence(rule)
    : `Unfinished ${PARAMETERS[draft.parameter].label} rule`;
  return (
    <View ref={rowRef} collapsable={false}>
      <Touchable
        accessibilityLabel={sentence}
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        className="min-h-field flex-row items-center gap-2 py-2.5"
      >
        <View className="flex-1 gap-0.5">
          <Text
            variant={isExpanded ? 'bodyStrong' : 'body'}
            color={isExpanded ? 'primary' : 'text'}
          >
            {sentence}
          </Text>
          {error && !isExpanded && <InlineMessage message={error.message} />}
        </View>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <View className="gap-3 pb-card">
          <RuleFields
            draft={draft}
            error={refusedSaveCount > 0 ? error : null}
            onChange={onChange}
          />
          <Button
            label="Remove rule"
            icon="trash"
            variant="destructive"
            size="medium"
            className="self-end"
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}
