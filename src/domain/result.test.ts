import {
  combineResults,
  createErrorResult,
  createValueResult,
  formatMissingCause,
  requireInput,
} from './result';

const addOperands = ({ first, second }) => first + second;

it('treats zero as a value', () => {
  const operands = { first: requireInput(0, 'RAP'), second: createValueResult(2) };
  expect(combineResults(operands, addOperands)).toEqual(createValueResult(2));
});

it('names each missing input once', () => {
  const operands = { first: requireInput(null, 'Hb', 'sex'), second: requireInput(null, 'Hb') };
  expect(formatMissingCause(combineResults(operands, addOperands))).toBe('Needs Hb, sex');
});

it('reports an error in preference to a missing input', () => {
  const operands = { first: requireInput(null, 'Hb'), second: createErrorResult('conflict') };
  expect(formatMissingCause(combineResults(operands, addOperands))).toBe('conflict');
});

it('has no cause for a value', () => {
  expect(formatMissingCause(createValueResult(0))).toBeNull();
});
