/**
 * What an entry point hands to `createApp`. A method returns a promise unless marked "sync".
 * Cancel, denial and failure are results: only `secureStore` and `storage` reject, so that a fault
 * is never mistaken for an empty store.
 */
const INTERFACES = {
  /** Small secrets, in the keychain. */
  secureStore: [
    'get', // (key) → string | null
    'set', // (key, string)
    'remove', // (key), quiet if absent
  ],

  /** Plain strings on disk. Android cannot read back a value over 2 MB. */
  storage: [
    'getItem', // (key) → string | null
    'setItem', // (key, string)
    'removeItem', // (key), quiet if absent
  ],

  connection: [
    'subscribe', // sync (listener(isOnline)) → unsubscribe; the current state is reported soon after
    'check', // () → boolean, asked afresh
  ],

  location: [
    // ({ask}) → {status: 'found', lat, lon} | {status: 'denied' | 'unavailable'}
    // Without `ask` no prompt shows, and a permission not yet given is 'denied'.
    'current',
  ],

  device: [
    'language', // sync () → a tag such as 'hi-IN'
    'openSettings', // () → whether the app's page in the phone's settings opened
    'openLink', // (url) → whether it opened; https: or tel:
    'openDirections', // ({lat, lon, label}) → whether a maps app opened
  ],

  /**
   * Both give {status: 'picked', files: [{uri, name, sizeBytes}]} or {status: 'cancelled' | 'denied'
   * | 'failed'}. A picked uri is temporary: pass it to `files.keep`. On Android the app is in the
   * background while a picker, the share sheet or a permission prompt is open.
   */
  pickers: [
    'photos', // ({multiple})
    'documents', // ({multiple}), PDFs and images
  ],

  /**
   * A path, such as 'uploads/42.pdf', is relative to a private folder that is never backed up.
   * Persist paths, never uris: a uri lasts only until the app restarts.
   */
  files: [
    'keep', // (sourceUri, path) → uri | null; moves a picked or captured file, so sourceUri is spent
    'download', // (url, path) → uri | null; only a whole 200 reply leaves a file
    'find', // (path) → uri | null
    'remove', // (path), a file or a folder, quiet if absent
    'readStart', // (uri, count) → Uint8Array of at most `count` bytes, empty if unreadable
    'formPart', // ({uri, name, type}) → the second argument of FormData's append
  ],

  /** iOS reports the app as 'inactive', not 'background', while the prompt shows. */
  biometrics: [
    'isAvailable', // () → boolean; false with nothing enrolled
    'confirm', // ({prompt, cancelLabel}) → boolean
  ],

  sharing: [
    'sendCopy', // ({uri, name, mime}) → {status: 'sent' | 'cancelled' | 'failed'}
  ],

  calls: [
    'createConnection', // sync (RTCConfiguration) → RTCPeerConnection
    // ({video}) → {status: 'ready', stream} |
    //   {status: 'microphone_denied' | 'camera_denied' | 'unavailable'}
    // When both are refused, the microphone is the one reported.
    'openMedia',
    'releaseMedia', // sync (stream), stops every track
    'flipCamera', // (stream) → whether it flipped; the track stays the same
    'startAudio', // sync ({video}), routes sound to the speaker for video, else the earpiece
    'setSpeaker', // sync (isOn)
    'stopAudio', // sync ()
  ],

  /** Optional: reminders on the phone itself, beside the server's SMS and notices. */
  push: [
    'register', // () → whether notifications are allowed; may prompt
    'schedule', // (appointmentId, sendAt as ISO, {title, body}) → id, or null if past or refused
    'cancel', // (id), quiet if unknown
  ],

  /** Silent when not configured. Only an error's name and stack frames leave, never its message. */
  crashReports: [
    'recordError', // sync (error)
    'setUserId', // sync (id | null)
  ],

  /** Components. Every word that they show or speak arrives as a prop. */
  views: [
    // {places: [{id, lat, lon, title}], selectedId, onSelect(id), label, style}
    // Null where there is no maps key: show only the list.
    'Map',
    // {ref, onStatus('ready' | 'denied' | 'unavailable'), label, style}
    // A bare viewfinder. It asks for permission, and reports again if that changes in the settings.
    // ref.current.capture() → {uri, name, sizeBytes} | null
    'Camera',
    'Pdf', // {uri, label, onError, style}; the uri comes from `files` or a picker
    'Video', // {stream, mirror, muted, onTop, style}; mount it for an audio-only stream too
    // {mode: 'date' | 'time', value, min, max, label, doneLabel, cancelLabel, onPick(value), onDismiss}
    // A dialog, shown while mounted. Values are 'YYYY-MM-DD' or 'HH:mm', and each may be absent.
    'DatePicker',
  ],
};

const OPTIONAL_SERVICES = ['push'];
const NULLABLE_PARTS = ['views.Map'];

const missingFrom = (service, name) => {
  if (!service) return OPTIONAL_SERVICES.includes(name) ? [] : [name];

  return INTERFACES[name].flatMap(part => {
    const path = `${name}.${part}`;
    const isWaived = service[part] === null && NULLABLE_PARTS.includes(path);
    return service[part] || isWaived ? [] : [path];
  });
};

/** Fails at start, not on the one screen that needs the missing part. */
export const checkServices = services => {
  const missing = [
    ...(typeof services.apiUrl === 'string' ? [] : ['apiUrl']),
    ...Object.keys(INTERFACES).flatMap(name => missingFrom(services[name], name)),
  ];
  if (missing.length > 0) throw new Error(`The entry point must hand in: ${missing.join(', ')}.`);
};
