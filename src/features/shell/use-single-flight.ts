import { useRef, useState } from 'react';

interface SingleFlight {
  isRunning: boolean;
  /** Runs `task` unless one is running, in which case it resolves to undefined. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result | undefined>;
}

/** Makes a double tap start one task. */
export function useSingleFlight(): SingleFlight {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask<Result>(task: () => Promise<Result>): Promise<Result | undefined> {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
