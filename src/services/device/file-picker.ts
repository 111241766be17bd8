import { File } from 'expo-file-system';

import type { FilePicker } from '../types';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    const { result: file } = await File.pickFileAsync({});
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};
