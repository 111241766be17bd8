import { type RefObject, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { RevealContext } from '@/ui/screen-scroll';

/** Scrolls to the referenced view whenever `requestId` changes to a number. */
export function useRevealRef(requestId: number | null): RefObject<View | null> {
  const revealView = useContext(RevealContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (requestId !== null) revealView(viewRef.current);
  }, [revealView, requestId]);
  return viewRef;
}
