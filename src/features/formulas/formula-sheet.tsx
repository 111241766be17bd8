import type { ReactElement } from 'react';
import { View } from 'react-native';

import { VO2_SOURCE_LABELS } from '@/domain/fick';
import { formatReading, type Reading } from '@/domain/readings';
import { MISSING_VALUE_TEXT } from '@/domain/rounding';
import { ROUNDING_RULE } from '@/domain/statements';
import { Banner } from '@/ui/banner';
import { Divider } from '@/ui/divider';
import { InlineMessage } from '@/ui/inline-message';
import { usePalette } from '@/ui/palette';
import { StatusLabel } from '@/ui/status-label';
import { STATUS_STYLES } from '@/ui/status-style';
import { Text } from '@/ui/text';

import { Equation, type EquationLine } from './equation';
import { type Explanation, formatStepResult, type Step } from './explanation';
import { RESTING_VO2_WARNING, VO2_ESTIMATE_LIMITS } from './fick-formulas';
import { CitationList, Footnote } from './footnote';
import { fillExpression } from './formula';
import { VARIABLES } from './variables';

/** With `reading`, the last line is the displayed result. */
function getResultLines(step: Step, reading?: Reading): EquationLine[] {
  const text = formatStepResult(step);
  if (text === null || step.valueText === null) return [];
  if (reading === undefined) return [{ kind: 'result', expression: { text } }];
  const displayedLine: EquationLine = {
    kind: 'result',
    expression: { text: formatReading(reading) },
  };
  const isExact = [step.valueText, `${step.valueText}.0`].includes(reading.text);
  if (isExact) return [displayedLine];
  return [
    { kind: 'numbers', expression: { text: step.valueText } },
    { ...displayedLine, relation: '≈' },
  ];
}

function StepEquation({ step, reading }: { step: Step; reading?: Reading }): ReactElement {
  const { formula, filledExpression } = step;
  const lines: EquationLine[] = [];
  if (formula.expression) {
    lines.push({ kind: 'symbols', expression: fillExpression(formula.expression) });
  }
  if (filledExpression) lines.push({ kind: 'numbers', expression: filledExpression });
  lines.push(...getResultLines(step, reading));
  const [firstLine = { kind: 'numbers', expression: { text: MISSING_VALUE_TEXT } }, ...laterLines] =
    lines;
  return <Equation symbol={VARIABLES[formula.result].symbol} lines={[firstLine, ...laterLines]} />;
}

function ResultSummary({ stageTitle, reading, vo2Source }: Explanation): ReactElement {
  const palette = usePalette();
  const statusStyle = STATUS_STYLES[reading.status];
  const captions = [
    stageTitle,
    reading.label,
    ...(vo2Source ? [VO2_SOURCE_LABELS[vo2Source]] : []),
  ];
  return (
    <View
      className="gap-0.5 rounded-field p-3"
      style={{ backgroundColor: palette[statusStyle.background] }}
    >
      <Text variant="label" color={statusStyle.label}>
        {captions.join(' · ')}
      </Text>
      <Text variant="figureDisplay" color={statusStyle.value}>
        {reading.text}
        {reading.value !== null && (
          <Text variant="bodyStrong" color={statusStyle.label}>{` ${reading.unit}`}</Text>
        )}
      </Text>
      <StatusLabel evaluation={reading} isDetailed />
      {reading.missingCause !== null && (
        <InlineMessage message={reading.missingCause} color="text" />
      )}
    </View>
  );
}

export function FormulaSheet({ explanation }: { explanation: Explanation }): ReactElement {
  const { reading, mainStep, supportingSteps, vo2Source, citations } = explanation;
  const { note, rounding } = mainStep.formula;
  const isVo2Estimated = vo2Source === 'estimated';
  return (
    <>
      <ResultSummary {...explanation} />
      {vo2Source === 'restingEstimate' && (
        <Banner
          tone="warning"
          title={RESTING_VO2_WARNING.title}
          message={RESTING_VO2_WARNING.text}
        />
      )}
      <StepEquation step={mainStep} reading={reading} />
      {note !== undefined && (
        <Text variant="meta" color="textMuted">
          {note}
        </Text>
      )}
      {supportingSteps.length > 0 && (
        <Text role="heading" variant="heading" className="mt-1">
          Where the numbers come from
        </Text>
      )}
      {supportingSteps.map((step) => (
        <View key={step.formula.title} className="gap-1">
          <Text variant="label" color="textMuted">
            {step.formula.title}
          </Text>
          <StepEquation step={step} />
        </View>
      ))}
      {isVo2Estimated && (
        <Banner title={VO2_ESTIMATE_LIMITS.title} message={VO2_ESTIMATE_LIMITS.text} />
      )}
      <Divider />
      <Footnote
        label="Rounding"
        lines={supportingSteps.length > 0 ? [ROUNDING_RULE] : [rounding]}
      />
      <CitationList
        citations={isVo2Estimated ? [...citations, ...VO2_ESTIMATE_LIMITS.citations] : citations}
      />
    </>
  );
}
