import { createContext, type RefObject } from 'react';

/** Applies a watt load that is still being typed. It resolves once any question is answered. */
export type CommitTypedLoad = () => Promise<void>;

/** The Exercise card fills this ref, so that a stamp lands in the stage of the load on screen. */
export const CommitTypedLoadContext = createContext<RefObject<CommitTypedLoad | null>>({
  current: null,
});
