/** A calculated value, or the cause of its absence. */
export interface Result {
  value: number | null;
  /** The names of the inputs that must be entered, such as "date of birth". */
  missingInputs: string[];
  /** A cause other than a missing input, such as "check saturations". */
  errorMessage: string | null;
}

export function createValueResult(value: number): Result {
  return { value, missingInputs: [], errorMessage: null };
}

export function createErrorResult(errorMessage: string): Result {
  return { value: null, missingInputs: [], errorMessage };
}

export function requireInput(value: number | null, ...inputNames: string[]): Result {
  if (value !== null) return createValueResult(value);
  return { value: null, missingInputs: inputNames, errorMessage: null };
}

/**
 * Calls `calculate` with the values of `operands`. If an operand has no value, returns a result
 * that collects the causes of all operands.
 */
export function combineResults<Name extends string>(
  operands: Record<Name, Result>,
  calculate: (values: Record<Name, number>) => number | Result,
): Result {
  const entries = Object.entries<Result>(operands);
  const absentResults = entries.map(([, result]) => result).filter(({ value }) => value === null);
  if (absentResults.length > 0) {
    return {
      value: null,
      missingInputs: [...new Set(absentResults.flatMap((result) => result.missingInputs))],
      errorMessage: absentResults.find((result) => result.errorMessage)?.errorMessage ?? null,
    };
  }
  const values = Object.fromEntries(entries.map(([name, result]) => [name, result.value]));
  const output = calculate(values as Record<Name, number>);
  return typeof output === 'number' ? createValueResult(output) : output;
}

/** Returns the text that stands beside an absent value, or null if `result` has a value. */
export function formatMissingCause(result: Result): string | null {
  if (result.value !== null) return null;
  return result.errorMessage ?? `Needs ${result.missingInputs.join(', ')}`;
}
