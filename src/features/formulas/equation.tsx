import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import type { ColorName, TextVariant } from '@/ui/tokens';

import { type Expression, formatExpression } from './formula';

const TERM_BOUNDARY_PATTERN = / (?=[+−] )/;
const FACTOR_BOUNDARY_PATTERN = / (?=[×/] )/;

export interface EquationLine {
  expression: Expression;
  relation?: '=' | '≈';
  kind: 'symbols' | 'numbers' | 'result';
}

const LINE_STYLES: Record<EquationLine['kind'], { variant: TextVariant; color: ColorName }> = {
  symbols: { variant: 'bodyStrong', color: 'text' },
  numbers: { variant: 'figureSmall', color: 'text' },
  result: { variant: 'figureSmall', color: 'primary' },
};

interface FragmentProps {
  text: string;
  kind: EquationLine['kind'];
}

function Factor({ text, kind }: FragmentProps): ReactElement {
  const [base, exponent] = text.split('^');
  return (
    <View className="max-w-full flex-row items-start">
      <Text {...LINE_STYLES[kind]} className="shrink">
        {base}
      </Text>
      {exponent !== undefined && (
        <Text variant="caption" className="-mt-1 ml-px">
          {exponent}
        </Text>
      )}
    </View>
  );
}

/** Wraps between terms, and between the factors of a term only if it is wider than a line. */
function Terms({ text, kind }: FragmentProps): ReactElement {
  // The gap equals the width of a space in the line's font.
  const rowClass = `max-w-full flex-row flex-wrap ${kind === 'symbols' ? 'gap-x-1' : 'gap-x-2'}`;
  return (
    <View className={rowClass}>
      {text.split(TERM_BOUNDARY_PATTERN).map((term, termIndex) => (
        <View key={termIndex} className={rowClass}>
          {term.split(FACTOR_BOUNDARY_PATTERN).map((factor, factorIndex) => (
            <Factor key={factorIndex} text={factor} kind={kind} />
          ))}
        </View>
      ))}
    </View>
  );
}

function Line({ expression, relation = '=', kind }: EquationLine): ReactElement {
  const { text, divisor } = expression;
  return (
    <View className={`flex-row gap-2 ${divisor === undefined ? 'items-start' : 'items-center'}`}>
      <Text variant="figureSmall" color="textMuted">
        {relation}
      </Text>
      <View className="shrink items-center gap-0.5">
        <Terms text={text} kind={kind} />
        {divisor !== undefined && (
          <>
            <View className="h-px self-stretch bg-text" />
            <Terms text={divisor} kind={kind} />
          </>
        )}
      </View>
    </View>
  );
}

interface EquationProps {
  symbol: string;
  lines: [EquationLine, ...EquationLine[]];
}

/** A displayed equation. A screen reader gets it as one line of text. */
export function Equation({ symbol, lines }: EquationProps): ReactElement {
  const [firstLine, ...laterLines] = lines;
  const lineTexts = lines.map(
    ({ relation = '=', expression }) => `${relation} ${formatExpression(expression)}`,
  );
  const isFraction = firstLine.expression.divisor !== undefined;
  return (
    <View
      accessible
      role="img"
      aria-label={[symbol, ...lineTexts].join(' ')}
      className="gap-2 rounded-field bg-surfaceAlt p-3"
    >
      <View className={`flex-row gap-2 ${isFraction ? 'items-center' : 'items-start'}`}>
        <Text variant="bodyStrong" color="primary">
          {symbol}
        </Text>
        <View className="flex-1">
          <Line {...firstLine} />
        </View>
      </View>
      {laterLines.map((line, index) => (
        <View key={index} className="flex-row gap-2">
          <Text variant="bodyStrong" aria-hidden className="opacity-0">
            {symbol}
          </Text>
          <View className="flex-1">
            <Line {...line} />
          </View>
        </View>
      ))}
    </View>
  );
}
