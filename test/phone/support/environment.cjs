const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');

/** Passes the server's helpers and Node's network APIs into the sandbox, whose own globals are React Native's. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.backend = globalThis.backend;
    this.global.nodeNetwork = { fetch, Blob, FormData, WebSocket };
  }
};
