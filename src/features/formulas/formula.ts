import { isVariableKey, type VariableKey, VARIABLES } from './variables';

/** A quotient is set as a stacked fraction: `text` above `divisor`. */
export interface Expression {
  text: string;
  divisor?: string;
}

/** The text of one formula. The calculation itself is in `src/domain`. */
export interface Formula {
  title: string;
  result: VariableKey;
  /** Names each variable as `{key}`. Null for a value that is entered. */
  expression: Expression | null;
  note?: string;
  /** When there is no result. A sheet omits it, because it states the actual cause. */
  absenceNote?: string;
  rounding: string;
  citations: string[];
}

export const ROUNDING_TEXTS = {
  wholeNumber: 'Rounded to a whole number.',
  oneDecimal: 'Rounded to one decimal.',
  bsa: 'Rounded to one decimal for display and for CI.',
  intermediate: 'Not rounded.',
  entered: 'Used as entered.',
};

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

export function getOperandKeys({ expression }: Formula): VariableKey[] {
  const placeholders = `${expression?.text} ${expression?.divisor}`.match(PLACEHOLDER_PATTERN);
  const names = placeholders?.map((placeholder) => placeholder.slice(1, -1));
  return [...new Set(names)].filter(isVariableKey);
}

/** Replaces each variable with its text in `valueTexts`, or else with its symbol. */
export function fillExpression(
  { text, divisor }: Expression,
  valueTexts: Partial<Record<VariableKey, string>> = {},
): Expression {
  const fillTemplate = (template: string): string =>
    template.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) =>
      isVariableKey(name) ? (valueTexts[name] ?? VARIABLES[name].symbol) : placeholder,
    );
  return { text: fillTemplate(text), divisor: divisor && fillTemplate(divisor) };
}

function addParentheses(text: string): string {
  return / [×+−] /.test(text) ? `(${text})` : text;
}

/** Formats on one line, as "(40 + 2 × 16) / 3". */
export function formatExpression({ text, divisor }: Expression): string {
  return divisor === undefined ? text : `${addParentheses(text)} / ${addParentheses(divisor)}`;
}
