import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { Sharing } from '../types';
import { hasErrorCode } from './error-code';
import { DIALOG_TIMEOUT_MS, waitWithTimeout } from './timeout';

/** Android needs the MIME type. iOS goes by the file extension. */
const MIME_TYPES = { pdf: 'application/pdf', json: 'application/json' } as const;

export function createDeviceSharing(): Sharing {
  let isSharing = false;

  return {
    async shareFile(uri, fileType) {
      if (isSharing) return 'busy';
      isSharing = true;
      try {
        if (!(await isAvailableAsync())) return 'unavailable';
        const share = shareAsync(uri, { mimeType: MIME_TYPES[fileType] });
        await waitWithTimeout(share, DIALOG_TIMEOUT_MS);
        return 'finished';
      } catch (error) {
        return hasErrorCode(error, 'ERR_SHARING_IN_PROGRESS') ? 'busy' : 'failed';
      } finally {
        isSharing = false;
      }
    },
  };
}
