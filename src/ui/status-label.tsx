import type { ReactElement } from 'react';

import {
  type Evaluation,
  formatEvaluation,
  formatUnevaluatedLimit,
} from '@/domain/threshold-rules';

import { InlineMessage } from './inline-message';
import { STATUS_STYLES } from './status-style';

interface StatusLabelProps {
  evaluation: Evaluation;
  /** Also states the limit of a rule that could not be applied. */
  isDetailed?: boolean;
}

/** The status in words with its limit. It renders nothing for a value that is not evaluated. */
export function StatusLabel({
  evaluation,
  isDetailed = false,
}: StatusLabelProps): ReactElement | null {
  const message =
    formatEvaluation(evaluation) ?? (isDetailed ? formatUnevaluatedLimit(evaluation) : null);
  const { label, icon } = STATUS_STYLES[evaluation.status];
  if (message === null) return null;
  // A no-break space keeps a bound beside its sign where the line wraps.
  return (
    <InlineMessage message={message.replace(/([≤≥]) /g, '$1\u00a0')} color={label} icon={icon} />
  );
}
