import type { ShareOutcome } from '@/services/types';

const SHARE_ERROR_MESSAGES: Record<ShareOutcome, string | null> = {
  finished: null,
  unavailable: 'Sharing is not available on this device.',
  busy: 'Another share is still open. Close it, then try again.',
  failed: 'The file could not be shared. Try again.',
};

/** Returns null for `finished`, which may be a cancelled share and so gets no message. */
export function getShareErrorMessage(outcome: ShareOutcome): string | null {
  return SHARE_ERROR_MESSAGES[outcome];
}
