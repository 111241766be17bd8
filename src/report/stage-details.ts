import { getLoadLogRows } from '@/domain/load-log';
import { formatWatts } from '@/domain/stage';
import { formatClockTime, formatSeconds } from '@/domain/time';
import { getDurationSeconds } from '@/domain/timer';
import type { Stage, Timer } from '@/domain/types';

import { type Content, joinContents } from './markup';

function formatTimer(timer: Timer, timeZone: string): string | null {
  if (timer.state === 'idle' || timer.startedAt === null) return null;
  const startText = formatClockTime(timer.startedAt, timeZone);
  const durationSeconds = getDurationSeconds(timer);
  if (timer.stoppedAt === null || durationSeconds === null) {
    return `Timer started ${startText}, ${timer.state === 'paused' ? 'paused' : 'not stopped'}`;
  }
  const stopText = formatClockTime(timer.stoppedAt, timeZone);
  return `Timer ${startText} to ${stopText}, duration ${formatSeconds(durationSeconds)}`;
}

function formatLoadLog(stage: Stage): string | null {
  const entries = getLoadLogRows(stage).map(
    ({ wattLoad, offsetSeconds }) => `${formatWatts(wattLoad)} at ${formatSeconds(offsetSeconds)}`,
  );
  return entries.length === 0 ? null : `Load log: ${entries.join(', ')}`;
}

/** Returns the load, the timer and the load log in one line, or null if `stage` has none. */
export function formatStageDetails(stage: Stage, timeZone: string): Content {
  const loadText = stage.wattLoad === null ? null : `Load ${formatWatts(stage.wattLoad)}`;
  return joinContents([loadText, formatTimer(stage.timer, timeZone), formatLoadLog(stage)], ' · ');
}
