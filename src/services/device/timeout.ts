/**
 * iOS settles a print or share call when its dialog closes, and never if the dialog failed to
 * appear. After this time the call is left to the system, so that its button works again.
 */
export const DIALOG_TIMEOUT_MS = 60_000;

/** Settles as `promise` does, or resolves to null once `timeoutMs` have passed. */
export async function waitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timeoutId = setTimeout(() => resolve(null), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timeoutId);
  }
}
