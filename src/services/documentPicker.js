import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {storeImportFile} from './fileSystem';
import {createServiceError} from './serviceError';

// Every type is offered, since mail and cloud apps relabel a JSON file.
const pickDocument = async () => {
  try {
    const [document] = await pick();
    return document;
  } catch (error) {
    if (error.code !== errorCodes.OPERATION_CANCELED) {
      throw error;
    }
    return null;
  }
};

const copyToCache = async uri => {
  const [result] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (result.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${result.copyError}`);
  }
  return storeImportFile(result.localUri);
};

const assertSize = (size, maxBytes) => {
  if (size > maxBytes) {
    throw createServiceError(
      'FILE_TOO_LARGE',
      `file must have at most ${maxBytes} bytes, received ${size}`,
    );
  }
};

export const createDocumentPicker = () => ({
  pickFile: async ({maxBytes}) => {
    const document = await pickDocument();
    if (document === null) {
      return null;
    }
    assertSize(document.size ?? 0, maxBytes);
    const {path, size} = await copyToCache(document.uri);
    // Some Android document providers report no size before the copy.
    assertSize(size, maxBytes);
    return {path};
  },
});
