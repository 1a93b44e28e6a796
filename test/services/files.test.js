import { Platform } from 'react-native';
import files from '../../src/services/filesService';
import { nativeModules } from '../support/nativeFakes';

const { RNDocumentPicker: picker, FileAccess: fileSystem } = nativeModules;
const CANCELLED = { code: 'OPERATION_CANCELED' };
const COPY = 'file:///cache/picked';

describe('opening a file', () => {
  beforeEach(() => {
    picker.pick.mockResolvedValue([
      { uri: 'content://1', name: 'log.csv', size: null },
    ]);
    picker.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: COPY },
    ]);
    fileSystem.stat.mockResolvedValue({ size: 3 });
    fileSystem.readFile.mockResolvedValue('R/wA');
  });

  test('gives its bytes and leaves no copy behind', async () => {
    const { name, bytes } = await files.open();
    expect([name, ...bytes]).toEqual(['log.csv', 0x47, 0xfc, 0]);
    expect(fileSystem.unlink).toHaveBeenCalledWith(COPY);
  });

  test('gives null when cancelled', async () => {
    picker.pick.mockRejectedValue(CANCELLED);
    expect(await files.open()).toBeNull();
  });

  test('fails when the copy resolves with an error inside', async () => {
    picker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space' },
    ]);
    await expect(files.open()).rejects.toThrow(
      "Couldn't open the file: No space",
    );
  });

  test('refuses one over 128 MB unread, whenever its size becomes known', async () => {
    fileSystem.stat.mockResolvedValue({ size: 128_000_001 });
    await expect(files.open()).rejects.toThrow('128 MB');
    picker.pick.mockResolvedValue([{ uri: 'content://1', size: 128_000_001 }]);
    await expect(files.open()).rejects.toThrow('128 MB');
    expect(picker.keepLocalCopy).toHaveBeenCalledTimes(1);
    expect(fileSystem.readFile).not.toHaveBeenCalled();
  });
});

describe('saving a file', () => {
  const save = () =>
    files.save({ name: 'a.json', mimeType: 'application/json', text: '{}' });

  test('hands the picker a copy under the same name, then removes it', async () => {
    picker.writeDocuments.mockResolvedValue([
      { name: 'a (1).json', error: null },
    ]);
    expect(await save()).toEqual({ name: 'a (1).json' });
    expect(fileSystem.writeFile).toHaveBeenCalledWith(
      '/app cache/a.json',
      '{}',
      'utf8',
    );
    expect(
      Platform.OS === 'ios' ? picker.writeDocuments : picker.saveDocument,
    ).toHaveBeenCalledWith({
      sourceUris: ['file:///app%20cache/a.json'],
      fileName: 'a.json',
      mimeType: 'application/json',
      copy: true,
    });
    expect(fileSystem.unlink).toHaveBeenCalledWith('/app cache/a.json');
  });

  test('gives null when cancelled', async () => {
    picker.writeDocuments.mockRejectedValue(CANCELLED);
    expect(await save()).toBeNull();
  });

  test('fails when the save resolves with an error inside', async () => {
    picker.writeDocuments.mockResolvedValue([{ error: 'Read-only' }]);
    await expect(save()).rejects.toThrow("Couldn't save the file: Read-only");
  });
});
