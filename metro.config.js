const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const serverUrl = process.env.FOYER_SERVER_URL ?? '';

function assertReleaseServerUrl() {
  if (!/^https:\/\/[^\s?#]+$/.test(serverUrl) || !URL.canParse(serverUrl)) {
    throw new Error(
      `A release build needs FOYER_SERVER_URL to be an https URL such as https://foyer.example.com, but it is "${serverUrl}". ` +
        'See docs/building-for-phones.md',
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines FOYER_SERVER_URL, so cached modules are valid for one value only.
  cacheVersion: `server-url:${serverUrl}`,
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertReleaseServerUrl();
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
