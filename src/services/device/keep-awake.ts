import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../types';

const KEEP_AWAKE_TAG = 'active-timer';

export const deviceKeepAwake: KeepAwake = {
  setKeepAwake(isEnabled) {
    const setState = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects when it has no current activity, in which case there is no screen to hold.
    setState(KEEP_AWAKE_TAG).catch(() => undefined);
  },
};
