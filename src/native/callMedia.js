import { PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices, permissions, RTCPeerConnection } from 'react-native-webrtc';

const ANDROID_12 = 31;

const isAllowed = name => permissions.request({ name });

/** Refusing it only keeps the call off Bluetooth headsets. */
const askForHeadsets = async () => {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
};

// Left to ask by itself, getUserMedia drops a refused track and still succeeds.
const openMedia = async ({ video }) => {
  try {
    if (!(await isAllowed('microphone'))) return { status: 'microphone_denied' };
    if (video && !(await isAllowed('camera'))) return { status: 'camera_denied' };
    await askForHeadsets();

    const wanted = { audio: true, video: video ? { facingMode: 'user' } : false };
    return { status: 'ready', stream: await mediaDevices.getUserMedia(wanted) };
  } catch {
    return { status: 'unavailable' };
  }
};

/** Stopping a track only mutes it here: the camera is freed by the release. */
const releaseMedia = stream => {
  stream.getTracks().forEach(track => track.stop());
  stream.release();
};

const flipCamera = async stream => {
  try {
    const [track] = stream.getVideoTracks();
    const facingMode = track.getSettings().facingMode === 'environment' ? 'user' : 'environment';
    await track.applyConstraints({ facingMode });
    return true;
  } catch {
    return false;
  }
};

export const callMedia = {
  createConnection: config => new RTCPeerConnection(config),
  openMedia,
  releaseMedia,
  flipCamera,
};
