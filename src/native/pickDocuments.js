import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';

/** Android lends a content: address, which cannot be moved and soon stops working. */
const copyOf = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(copy.copyError);
  return copy.localUri;
};

export const pickDocuments = async (scratch, { multiple = false } = {}) => {
  try {
    const picked = await pick({ type: [types.pdf, types.images], allowMultiSelection: multiple });
    const files = picked.map(async ({ uri, name }) =>
      scratch.adopt({ uri: await copyOf(uri), name: name ?? 'document' })
    );
    return { status: 'picked', files: await Promise.all(files) };
  } catch (error) {
    return { status: error.code === errorCodes.OPERATION_CANCELED ? 'cancelled' : 'failed' };
  }
};
