const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's own fetch within reach, since Expo replaces the global with one that needs a phone. */
module.exports = class extends ReactNativeEnvironment {
  constructor(...input) {
    super(...input);
    this.global.nodeFetch = fetch;
  }
};
