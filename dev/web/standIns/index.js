import { biometrics } from './biometrics.js';
import { calls } from './calls.js';
import { createConnection } from './connection.js';
import { device } from './device.js';
import { createFiles } from './files.js';
import { createLocation } from './location.js';
import { pickers } from './pickers.js';
import { sharing } from './sharing.js';
import { openTabStore } from './tabStore.js';
import { Camera } from './views/Camera.js';
import { DatePicker } from './views/DatePicker.js';
import { Pdf } from './views/Pdf.js';
import { PlacesMap } from './views/PlacesMap.js';
import { Video } from './views/Video.js';

import './dialog.css';
import './views/views.css';

/** The browser's version of each service in `src/services/interfaces.js`. */
export const createBrowserServices = ({ apiUrl, controls }) => {
  const connection = createConnection(controls);
  const { get, set, remove } = openTabStore('storage');

  return {
    apiUrl,
    secureStore: openTabStore('secrets'),
    storage: { getItem: get, setItem: set, removeItem: remove },
    connection,
    location: createLocation(controls),
    device,
    pickers,
    files: createFiles(connection),
    biometrics,
    sharing,
    calls,
    crashReports: { recordError: error => console.error(error), setUserId: () => {} },
    views: { Map: PlacesMap, Camera, Pdf, Video, DatePicker },
  };
};
