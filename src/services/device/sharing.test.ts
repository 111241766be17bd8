import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { createDeviceSharing } from './sharing';
import { DIALOG_TIMEOUT_MS } from './timeout';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const URI = 'file:///cache/T1.pdf';
let sharing;

beforeEach(() => {
  jest.useFakeTimers();
  isAvailableAsync.mockReset().mockResolvedValue(true);
  shareAsync.mockReset().mockResolvedValue(undefined);
  sharing = createDeviceSharing();
});

it.each([
  ['pdf', 'application/pdf'],
  ['json', 'application/json'],
])('shares %s as %s', async (fileType, mimeType) => {
  expect(await sharing.shareFile(URI, fileType)).toBe('finished');
  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType });
});

it('reports that sharing is unavailable', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await sharing.shareFile(URI, 'pdf')).toBe('unavailable');
  expect(shareAsync).not.toHaveBeenCalled();
});

it('opens one sheet for two calls', async () => {
  const outcomes = [sharing.shareFile(URI, 'pdf'), sharing.shareFile(URI, 'pdf')];
  expect(await Promise.all(outcomes)).toEqual(['finished', 'busy']);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it.each([
  ['busy', 'ERR_SHARING_IN_PROGRESS'],
  ['failed', 'ERR_SHARING_FAILED'],
])('reports %s for %s, and then works again', async (expectedOutcome, code) => {
  shareAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  expect(await sharing.shareFile(URI, 'pdf')).toBe(expectedOutcome);
  expect(await sharing.shareFile(URI, 'pdf')).toBe('finished');
});

it('works again after a share that never settles', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => undefined));
  void sharing.shareFile(URI, 'pdf');
  await jest.advanceTimersByTimeAsync(DIALOG_TIMEOUT_MS);
  expect(await sharing.shareFile(URI, 'pdf')).toBe('finished');
});
