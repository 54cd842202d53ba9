import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { biometrics } from './biometrics.js';
import { callAudio } from './callAudio.js';
import { callMedia } from './callMedia.js';
import { createConnection } from './connection.js';
import { createCrashReports } from './crashReports.js';
import { device } from './device.js';
import { createFiles } from './files.js';
import { location } from './location.js';
import { pickDocuments } from './pickDocuments.js';
import { pickPhotos } from './pickPhotos.js';
import { createScratch } from './scratch.js';
import { createSecureStore } from './secureStore.js';
import { createSharing } from './sharing.js';
import { Camera } from './views/Camera.js';
import { DatePicker } from './views/DatePicker.js';
import { Pdf } from './views/Pdf.js';
import { PlacesMap } from './views/PlacesMap.js';
import { Video } from './views/Video.js';

/** The phone's version of each service in `src/services/interfaces.js`. */
export const createNativeServices = ({ apiUrl, hasMapsKey }) => {
  const crashReports = createCrashReports();
  const storage = createAsyncStorage('kushal');
  const scratch = createScratch();

  return {
    apiUrl,
    secureStore: createSecureStore(storage),
    storage,
    connection: createConnection(apiUrl),
    location,
    device,
    pickers: {
      photos: options => pickPhotos(scratch, options),
      documents: options => pickDocuments(scratch, options),
    },
    files: createFiles(scratch),
    biometrics,
    sharing: createSharing(scratch),
    calls: { ...callMedia, ...callAudio },
    crashReports,
    views: {
      // Apple's maps need no key; Google's crash without one.
      Map: Platform.OS === 'ios' || hasMapsKey ? PlacesMap : null,
      Camera: props => <Camera {...props} scratch={scratch} />,
      Pdf,
      Video,
      DatePicker,
    },
  };
};
