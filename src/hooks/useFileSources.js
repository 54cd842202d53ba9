import { useState } from 'react';

import { examineFile, START_BYTES } from '../../rules/recordFiles';
import { useServices } from '../services/ServicesContext';
import { randomKey } from '../utilities/randomKey';
import { titleFromFileName } from '../utilities/recordLabels';

/**
 * The camera and the two pickers, for `<FileSources sources={…} />`. Files of the wrong size or type
 * are explained there; the rest go to `onFiles(files, refused)` as `{ id, uri, name, title, mime, sizeBytes }`.
 */
export const useFileSources = ({ multiple = false, hasCamera = true, onFiles }) => {
  const { device, files, pickers, views } = useServices();
  const [isCapturing, setIsCapturing] = useState(false);
  const [outcome, setOutcome] = useState({});

  const examined = async file => {
    const start = await files.readStart(file.uri, START_BYTES);
    return {
      ...file,
      ...examineFile({ ...file, start }),
      id: randomKey(),
      title: titleFromFileName(file.name),
    };
  };

  const receive = async ({ status, files: picked = [] }) => {
    const all = await Promise.all(picked.map(examined));
    const accepted = all.filter(({ code }) => !code);
    const refused = all.filter(({ code }) => code);
    setIsCapturing(false);
    setOutcome({ status, refused });
    if (accepted.length > 0) await onFiles(accepted, refused);
  };

  return {
    ...outcome,
    hasCamera,
    isCapturing,
    Camera: views.Camera,
    clear: () => setOutcome({}),
    refuse: refused => setOutcome({ refused }),
    onCamera: () => setIsCapturing(true),
    onCaptured: photo => receive({ files: photo ? [photo] : [] }),
    onPhotos: async () => receive(await pickers.photos({ multiple })),
    onDocuments: async () => receive(await pickers.documents({ multiple })),
    onOpenSettings: () => device.openSettings(),
  };
};
