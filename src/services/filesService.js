import { assertFileFits } from '../utils/limitChecks';
import { Refusal } from '../utils/refusal';

/**
 * @typedef {object} Files
 * @property {() => Promise<{name: string, bytes: Uint8Array} | null>} open
 *   null when the pilot cancels
 * @property {(file: {name, mimeType, text}) => Promise<{name: string} | null>} save
 *   null when the pilot cancels
 */

// The libraries load on first use, so that launch does not pay for them.
async function withPicker(work) {
  const picker = await import('@react-native-documents/picker');
  const fileAccess = await import('react-native-file-access');
  try {
    return await work(picker, fileAccess);
  } catch (error) {
    if (error.code === picker.errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

const open = () =>
  withPicker(async ({ pick, keepLocalCopy }, { FileSystem }) => {
    const { fromBase64 } = await import('@exodus/bytes/base64.js');
    const [{ uri, name, size }] = await pick();
    assertFileFits(size);
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Refusal(`Couldn't open the file: ${copy.copyError}`);
    }
    try {
      // A cloud drive may not tell the size until the file is here.
      assertFileFits((await FileSystem.stat(copy.localUri)).size);
      const base64 = await FileSystem.readFile(copy.localUri, 'base64');
      return { name, bytes: fromBase64(base64) };
    } finally {
      await FileSystem.unlink(copy.localUri);
    }
  });

const save = ({ name, mimeType, text }) =>
  withPicker(async ({ saveDocuments }, { Dirs, FileSystem }) => {
    // iOS names the saved file after this one.
    const path = `${Dirs.CacheDir}/${name}`;
    await FileSystem.writeFile(path, text);
    try {
      const [saved] = await saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName: name,
        mimeType,
        copy: true,
      });
      if (saved.error) {
        throw new Refusal(`Couldn't save the file: ${saved.error}`);
      }
      return { name: saved.name ?? name };
    } finally {
      await FileSystem.unlink(path);
    }
  });

/** @type {Files} */
const filesService = { open, save };

export default filesService;
