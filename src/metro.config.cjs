const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The map's tiles and glyphs.
config.resolver.assetExts.push('pmtiles', 'pbf');
// Evaluates each module on first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// The address is written into the bundle, so what was cached for another one must not be reused.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
