import { File } from 'expo-file-system';

import { deviceFilePicker } from './file-picker';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));

function setPickedFile(file) {
  File.pickFileAsync.mockResolvedValue({ result: file, canceled: file === null });
}

it('resolves to null if the user cancels', async () => {
  setPickedFile(null);
  expect(await deviceFilePicker.pickFile()).toBeNull();
});

it('gives the size without reading the file', async () => {
  const text = jest.fn();
  setPickedFile({ size: 2, text });
  expect((await deviceFilePicker.pickFile()).sizeBytes).toBe(2);
  expect(text).not.toHaveBeenCalled();
});

it('reads a file whose size is unknown', async () => {
  setPickedFile({ size: null, text: async () => '{}' });
  const pickedFile = await deviceFilePicker.pickFile();
  expect([pickedFile.sizeBytes, await pickedFile.readText()]).toEqual([0, '{}']);
});
