const IMAGES = 'image/*,.heic';

export const describeFile = file => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  sizeBytes: file.size,
});

const pick = (accept, multiple) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const finish = () => {
      const files = [...input.files].map(describeFile);
      input.remove();
      resolve(files.length > 0 ? { status: 'picked', files } : { status: 'cancelled' });
    };
    Object.assign(input, { type: 'file', hidden: true, accept, multiple });
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

export const pickers = {
  photos: ({ multiple } = {}) => pick(IMAGES, multiple),
  documents: ({ multiple } = {}) => pick(`application/pdf,${IMAGES}`, multiple),
};
