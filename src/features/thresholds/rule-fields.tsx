import type { ReactElement } from 'react';

import { PARAMETERS } from '@/domain/parameters';
import { type RuleDraft, setRuleParameter, toggleRuleStageType } from '@/domain/rule-draft';
import { EVERY_STAGE_LABEL } from '@/domain/rule-text';
import { STAGE_TYPE_LABELS } from '@/domain/stage';
import { type BoundName, RULE_KIND_BOUNDS, type RuleError } from '@/domain/threshold-rules';
import { RULE_KINDS, type RuleKind, STAGE_TYPES } from '@/domain/types';
import { ChoicePill } from '@/ui/choice-pill';
import { FieldRow } from '@/ui/field-row';
import { InlineMessage } from '@/ui/inline-message';
import { NumberField } from '@/ui/number-field';
import { SelectField } from '@/ui/select-field';
import { useSheets } from '@/ui/sheets';
import { Text } from '@/ui/text';

import { chooseParameter } from './choose-parameter';
import { PillGroup } from './pill-group';

const KIND_LABELS: Record<RuleKind, string> = {
  lower: 'Lower bound',
  upper: 'Upper bound',
  range: 'Range',
  pcwpSpecial: 'Special PCWP',
};

const BOUND_LABELS: Record<BoundName, string> = { min: 'Minimum', max: 'Maximum' };

/** The keyboard bar visits the name (0), the bounds and then the study parameters. */
export const FIELD_ORDER = { min: 1, max: 2, studyParams: 3 };

interface RuleFieldsProps {
  draft: RuleDraft;
  error: RuleError | null;
  onChange(draft: RuleDraft): void;
}

function BoundFields({ draft, error, onChange }: RuleFieldsProps): ReactElement {
  const parameter = PARAMETERS[draft.parameter];
  const fields = RULE_KIND_BOUNDS[draft.kind].map((name) => (
    <NumberField
      key={name}
      label={`${BOUND_LABELS[name]} (${parameter.unit})`}
      accessibilityLabel={BOUND_LABELS[name]}
      range={parameter}
      text={draft.boundTexts[name]}
      errorMessage={error?.field === name ? error.message : null}
      order={FIELD_ORDER[name]}
      isCompact
      onChangeText={(text) =>
        onChange({ ...draft, boundTexts: { ...draft.boundTexts, [name]: text } })
      }
    />
  ));
  return fields.length > 1 ? <FieldRow>{fields}</FieldRow> : <>{fields}</>;
}

export function RuleFields({ draft, error, onChange }: RuleFieldsProps): ReactElement {
  const sheets = useSheets();
  const isSpecial = draft.kind === 'pcwpSpecial';
  const kinds = RULE_KINDS.filter((kind) => kind !== 'pcwpSpecial' || draft.parameter === 'pcwp');

  async function changeParameter(): Promise<void> {
    const parameter = await chooseParameter(sheets, draft.parameter);
    if (parameter !== null) onChange(setRuleParameter(draft, parameter));
  }

  return (
    <>
      <SelectField
        label="Parameter"
        text={PARAMETERS[draft.parameter].label}
        placeholder="Choose"
        onPress={changeParameter}
      />
      <PillGroup label="Rule type" role="radiogroup">
        {kinds.map((kind) => (
          <ChoicePill
            key={kind}
            role="radio"
            label={KIND_LABELS[kind]}
            isSelected={kind === draft.kind}
            onPress={() => onChange({ ...draft, kind })}
          />
        ))}
      </PillGroup>
      {isSpecial && (
        <Text variant="meta" color="textMuted">
          Takes a minimum, a maximum or both, and applies only in the stages you choose.
        </Text>
      )}
      <BoundFields draft={draft} error={error} onChange={onChange} />
      <PillGroup label="Stages" role="group">
        {!isSpecial && (
          <ChoicePill
            role="checkbox"
            label={EVERY_STAGE_LABEL}
            isSelected={draft.stageTypes.length === 0}
            onPress={() => onChange({ ...draft, stageTypes: [] })}
          />
        )}
        {STAGE_TYPES.map((type) => (
          <ChoicePill
            key={type}
            role="checkbox"
            label={STAGE_TYPE_LABELS[type]}
            isSelected={draft.stageTypes.includes(type)}
            onPress={() => onChange(toggleRuleStageType(draft, type))}
          />
        ))}
      </PillGroup>
      {error?.field === 'stageTypes' && <InlineMessage message={error.message} />}
    </>
  );
}
