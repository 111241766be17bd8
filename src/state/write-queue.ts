/** `failed` holds until a write succeeds. */
export type SaveStatus = 'saved' | 'saving' | 'failed';

export interface WriteQueue {
  /** Marks the state as changed, and writes it after at most `delayMs`. */
  requestWrite(delayMs?: number): void;
  /** Writes any change now. Resolves to true if nothing is left unsaved. */
  flush(): Promise<boolean>;
  /** Forgets the unsaved change, also if the write in progress fails. */
  discard(): void;
}

/**
 * Runs `writeCurrentState` one call at a time. Each call reads the state when it starts, so an
 * older state is never written over a newer one.
 */
export function createWriteQueue(
  writeCurrentState: () => Promise<void>,
  onStatusChange: (status: SaveStatus) => void,
): WriteQueue {
  let isDirty = false;
  let discardCount = 0;
  let status: SaveStatus = 'saved';
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve(true);

  function setStatus(nextStatus: SaveStatus): void {
    if (nextStatus === status) return;
    status = nextStatus;
    onStatusChange(status);
  }

  function cancelTimeout(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  async function writeUntilClean(): Promise<boolean> {
    while (isDirty) {
      isDirty = false;
      const initialDiscardCount = discardCount;
      try {
        await writeCurrentState();
      } catch {
        if (discardCount !== initialDiscardCount) continue;
        isDirty = true;
        setStatus('failed');
        return false;
      }
    }
    setStatus('saved');
    return true;
  }

  function flush(): Promise<boolean> {
    cancelTimeout();
    lastFlush = lastFlush.then(writeUntilClean);
    return lastFlush;
  }

  function requestWrite(delayMs = 0): void {
    isDirty = true;
    if (status === 'saved') setStatus('saving');
    if (delayMs === 0) void flush();
    else timeoutId ??= setTimeout(flush, delayMs);
  }

  function discard(): void {
    cancelTimeout();
    isDirty = false;
    discardCount += 1;
    setStatus('saved');
  }

  return { requestWrite, flush, discard };
}
