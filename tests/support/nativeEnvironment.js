const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Keeps Node's own fetch within reach, since the preset replaces the global one with a mock. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
