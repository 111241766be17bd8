import { File } from 'expo-file-system';

import type { FilePicker } from '../types';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // No MIME type filter: mail and messaging apps often save JSON as `application/octet-stream`.
    const { result: file } = await File.pickFileAsync({});
    // Despite its type, `size` is null when the platform cannot determine it.
    return file && { sizeBytes: file.size ?? 0, readText: () => file.text() };
  },
};
