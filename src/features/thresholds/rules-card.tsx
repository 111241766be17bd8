import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { createEmptyRuleDraft, parseRuleDraft, type RuleDraft } from '@/domain/rule-draft';
import { formatRuleSentence } from '@/domain/rule-text';
import { useServices } from '@/state/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { useSheets } from '@/ui/sheets';
import { Text } from '@/ui/text';

import { chooseParameter } from './choose-parameter';
import { RuleRow } from './rule-row';

interface RulesCardProps {
  rules: RuleDraft[];
  expandedUid: string | null;
  refusedSaveCount: number;
  onExpand(uid: string | null): void;
  onChange(rules: RuleDraft[]): void;
}

export function RulesCard({
  rules,
  expandedUid,
  refusedSaveCount,
  onExpand,
  onChange,
}: RulesCardProps): ReactElement {
  const { createUid } = useServices();
  const sheets = useSheets();

  async function addRule(): Promise<void> {
    const parameter = await chooseParameter(sheets);
    if (parameter === null) return;
    const draft = createEmptyRuleDraft(createUid(), parameter);
    onChange([...rules, draft]);
    onExpand(draft.uid);
  }

  async function removeRule(draft: RuleDraft): Promise<void> {
    const { rule } = parseRuleDraft(draft);
    const isConfirmed =
      rule === null ||
      (await sheets.requestConfirmation({
        title: 'Remove this rule?',
        message: `${formatRuleSentence(rule)}.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) onChange(rules.filter(({ uid }) => uid !== draft.uid));
  }

  return (
    <Card className="p-card">
      <View className="pb-3">
        <Text role="heading" variant="heading">
          Rules
        </Text>
        <Text variant="meta" color="textMuted">
          {rules.length === 0
            ? 'No rules yet. Add one for each value to check.'
            : 'A value equal to a bound is within. Results are judged as displayed, after rounding.'}
        </Text>
      </View>
      {rules.map((draft) => (
        <Fragment key={draft.uid}>
          <Divider />
          <RuleRow
            draft={draft}
            isExpanded={draft.uid === expandedUid}
            refusedSaveCount={refusedSaveCount}
            onToggle={() => onExpand(draft.uid === expandedUid ? null : draft.uid)}
            onChange={(changed) => onChange(rules.map((rule) => (rule === draft ? changed : rule)))}
            onRemove={() => removeRule(draft)}
          />
        </Fragment>
      ))}
      <Button
        label="Add rule"
        icon="plus"
        variant="secondary"
        size="medium"
        className="mt-1"
        onPress={addRule}
      />
    </Card>
  );
}
