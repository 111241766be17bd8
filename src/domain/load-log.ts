import { SECOND_MS } from './time';
import { getElapsedMs, getElapsedSeconds, getTimestampNotBefore } from './timer';
import type { LoadChange, Stage } from './types';

/** A change this soon after the previous entry amends that entry. */
const AMEND_WINDOW_MS = 10 * SECOND_MS;

/** A load change this soon before Up belongs to that Up. */
const UP_WINDOW_MS = 15 * SECOND_MS;

export interface LoadLogRow {
  /** Seconds from the start of the timer. */
  offsetSeconds: number;
  wattLoad: number;
}

/**
 * After the device clock has moved back, the age of `entry` is unknown, so it is preserved. One tap
 * that both ends typing and starts the timer gives an age just below zero.
 */
function isAmendable(entry: LoadChange, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(entry.changedAt);
  return ageMs >= -SECOND_MS && ageMs <= AMEND_WINDOW_MS;
}

export function appendLoadChange(
  log: readonly LoadChange[],
  wattLoad: number,
  nowMs: number,
): LoadChange[] {
  const lastEntry = log.at(-1);
  if (lastEntry === undefined || !isAmendable(lastEntry, nowMs)) {
    const changedAt = getTimestampNotBefore(lastEntry?.changedAt ?? null, nowMs);
    return [...log, { changedAt, wattLoad }];
  }
  const earlierEntries = log.slice(0, -1);
  const isReverted = earlierEntries.at(-1)?.wattLoad === wattLoad;
  return isReverted ? earlierEntries : [...earlierEntries, { ...lastEntry, wattLoad }];
}

export function getLoadLogRows({
  timer,
  loadChanges,
}: Pick<Stage, 'timer' | 'loadChanges'>): LoadLogRow[] {
  return loadChanges.flatMap(({ changedAt, wattLoad }) =>
    wattLoad === null
      ? []
      : [{ offsetSeconds: getElapsedSeconds(timer.startedAt, Date.parse(changedAt)), wattLoad }],
  );
}

export function getSecondsAtLoad(stage: Stage, nowMs: number): number {
  return getElapsedSeconds(stage.loadChanges.at(-1)?.changedAt ?? stage.timer.startedAt, nowMs);
}

/** Returns true if Up was tapped and the load was changed neither just before it nor since. */
export function isLoadUnconfirmed({ timer, loadChanges, wattLoad }: Stage): boolean {
  if (timer.state !== 'running' || timer.countdownStartedAt === null || wattLoad === null) {
    return false;
  }
  const lastChangedAt = loadChanges.at(-1)?.changedAt ?? timer.startedAt;
  return getElapsedMs(lastChangedAt, Date.parse(timer.countdownStartedAt)) > UP_WINDOW_MS;
}
