import { launchImageLibrary } from 'react-native-image-picker';

const NO_LIMIT = 0;

export const pickPhotos = async (scratch, { multiple } = {}) => {
  try {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: multiple ? NO_LIMIT : 1,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return { status: 'cancelled' };
    if (errorCode) return { status: errorCode === 'permission' ? 'denied' : 'failed' };

    const files = assets.map(({ uri, fileName }) =>
      scratch.adopt({ uri, name: fileName ?? 'photo.jpg' })
    );
    return { status: 'picked', files: await Promise.all(files) };
  } catch {
    return { status: 'failed' };
  }
};
