const { existsSync } = require('node:fs');
const { join } = require('node:path');

// Crashlytics' build phase fails without a Firebase project.
const hasFirebase = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'));
const firebase = { platforms: hasFirebase ? {} : { ios: null } };

module.exports = {
  project: { ios: { automaticPodsInstallation: true } },
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    // Debug builds only. Android autolinks one list for all build types, so it is linked by hand.
    '@notifee/react-native': { platforms: { android: null, ios: { configurations: ['Debug'] } } },
    // Its pod would add every icon font; the Xcode project names the one that we use.
    'react-native-vector-icons': { platforms: { ios: null } },
  },
};
