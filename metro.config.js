const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { cacheKey } = require('./phone.config.js');

module.exports = mergeConfig(getDefaultConfig(__dirname), { cacheVersion: cacheKey });
