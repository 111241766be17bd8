import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../types';

export function createDeviceSharing(): Sharing {
  return {
    shareFile: (uri) =>
      shareAsync(uri).then(
        () => 'finished',
        () => 'failed',
      ),
  };
}
