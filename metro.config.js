const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// The browser preview needs another renderer and nothing else swapped:
// dev/index.js hands in the services that a browser lacks.
const resolveRequest = (context, moduleName, platform) => {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {platforms: ['android', 'ios', 'web'], resolveRequest},
});
