const { debugSettings, releaseSettings } = require('./phone.config.js');

const SETTINGS = new Map([
  ['RELEASE_SETTINGS', releaseSettings],
  ['DEBUG_SETTINGS', debugSettings],
]);

/** Writes the build's settings into the phone's entries, and tells Expo's modules the platform. */
const inlineSettings = ({ caller, types }) => {
  const platform = caller(bundler => bundler?.platform);
  return {
    visitor: {
      ReferencedIdentifier: path => {
        const read = SETTINGS.get(path.node.name);
        if (read) path.replaceWith(types.valueToNode(read()));
      },
      MemberExpression: path => {
        if (path.matchesPattern('process.env.EXPO_OS'))
          path.replaceWith(types.valueToNode(platform));
      },
    },
  };
};

module.exports = { presets: ['module:@react-native/babel-preset'], plugins: [inlineSettings] };
