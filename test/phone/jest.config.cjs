const { join } = require('node:path');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const resolveSupportFile = (fileName) => join(__dirname, 'support', fileName);

function createProject({ watchPlugins, ...preset }) {
  const [reactNativeSetup, expoSetup] = preset.setupFiles;
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];

  return {
    ...preset,
    rootDir: join(__dirname, '../..'),
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.phone.js'],
    testEnvironment: resolveSupportFile('environment.cjs'),
    // As on a phone, Expo's polyfills are installed over React Native's.
    setupFiles: [reactNativeSetup, resolveSupportFile('network.js'), expoSetup, resolveSupportFile('nativeModules.js')],
    setupFilesAfterEnv: [resolveSupportFile('testHooks.js')],
    // MapLibre's compiled code imports TypeScript files and an image.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) => `${pattern}(?!@maplibre/.*\\.(ts|png)$)`),
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: [
        transformer,
        { ...babelOptions, presets: ['babel-preset-expo'], plugins: [resolveSupportFile('dynamicImportPlugin.cjs')] },
      ],
      '\\.(pmtiles|pbf)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
  };
}

module.exports = {
  projects: [createProject(iosPreset), createProject(androidPreset)],
  globalSetup: resolveSupportFile('startServer.cjs'),
  globalTeardown: resolveSupportFile('stopServer.cjs'),
  // The tests share the server's process, so that they can call its test helpers.
  maxWorkers: 1,
  // On a cold cache, the first test also compiles the app.
  testTimeout: 300_000,
  // react-query's garbage collection timers would keep the process alive for five minutes.
  forceExit: true,
};
