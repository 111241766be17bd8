import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Text } from '@/ui/text';

import { Equation } from './equation';
import { FICK_FORMULAS, RESTING_VO2_WARNING, VO2_ESTIMATE_LIMITS } from './fick-formulas';
import { CitationList, Footnote } from './footnote';
import { fillExpression, type Formula, getOperandKeys } from './formula';
import { type Variable, VARIABLES } from './variables';

function VariableRow({ symbol, description, unit }: Variable): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${symbol}: ${description}, in ${unit}`}
      className="flex-row gap-2 border-b border-border py-1.5"
    >
      <Text variant="metaStrong" className="w-1/4">
        {symbol}
      </Text>
      <Text variant="meta" color="textMuted" className="flex-1">
        {description}
      </Text>
      <Text variant="meta">{unit}</Text>
    </View>
  );
}

interface FormulaEntryProps {
  /** The section and the position in it, such as "2.1". */
  entryNumber: string;
  formula: Formula;
}

export function FormulaEntry({ entryNumber, formula }: FormulaEntryProps): ReactElement {
  const { title, result, expression, note, absenceNote, rounding, citations } = formula;
  const noteText = [note, absenceNote].filter(Boolean).join(' ');
  const isVo2Estimate = formula === FICK_FORMULAS.estimatedVo2;
  return (
    <Card>
      <View className="flex-row items-baseline gap-2">
        <Text variant="figureSmall" color="primary">
          {entryNumber}
        </Text>
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      {expression && (
        <Equation
          symbol={VARIABLES[result].symbol}
          lines={[{ kind: 'symbols', expression: fillExpression(expression) }]}
        />
      )}
      <View className="-mt-1.5">
        {[result, ...getOperandKeys(formula)].map((key) => (
          <VariableRow key={key} {...VARIABLES[key]} />
        ))}
      </View>
      {noteText !== '' && <Text>{noteText}</Text>}
      <Footnote label="Rounding" lines={[rounding]} />
      <CitationList citations={citations} />
      {isVo2Estimate && (
        <>
          <Divider />
          <Banner title={VO2_ESTIMATE_LIMITS.title} message={VO2_ESTIMATE_LIMITS.text} />
          <CitationList citations={VO2_ESTIMATE_LIMITS.citations} />
          <Banner title={RESTING_VO2_WARNING.title} message={RESTING_VO2_WARNING.text} />
        </>
      )}
    </Card>
  );
}
