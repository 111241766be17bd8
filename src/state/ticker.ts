import { createStore, type StoreApi } from 'zustand/vanilla';

const TICK_INTERVAL_MS = 250;

export interface TickerState {
  /** The synced time of the latest tick. */
  nowMs: number;
}

/** The one interval that drives every clock and timer display. */
export interface Ticker {
  store: StoreApi<TickerState>;
  /** Reads the clock now. It does nothing while the ticker is stopped. */
  refresh(): void;
  start(): void;
  stop(): void;
}

export function createTicker(getSyncedMs: () => number): Ticker {
  const store = createStore<TickerState>(() => ({ nowMs: getSyncedMs() }));
  let intervalId: ReturnType<typeof setInterval> | undefined;

  function refresh(): void {
    if (intervalId !== undefined) store.setState({ nowMs: getSyncedMs() });
  }

  return {
    store,
    refresh,
    start() {
      intervalId ??= setInterval(refresh, TICK_INTERVAL_MS);
      refresh();
    },
    stop() {
      clearInterval(intervalId);
      intervalId = undefined;
    },
  };
}
