import type { ReactElement } from 'react';

import { type Evaluation, formatEvaluation } from '@/domain/threshold-rules';

import { InlineMessage } from './inline-message';
import { STATUS_STYLES } from './status-style';

/** The status in words with its limit. It renders nothing for a value that is not evaluated. */
export function StatusLabel({ evaluation }: { evaluation: Evaluation }): ReactElement | null {
  const message = formatEvaluation(evaluation);
  const { label, icon } = STATUS_STYLES[evaluation.status];
  return message === null ? null : <InlineMessage message={message} color={label} icon={icon} />;
}
