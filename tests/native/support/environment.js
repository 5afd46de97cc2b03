const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends ReactNativeEnvironment {
  timers = [];

  constructor(...input) {
    super(...input);
    // Kept within reach, since Expo replaces the global with one that needs a phone.
    this.global.nodeFetch = fetch;
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...timing) => {
        const timer = globalThis[name](...timing);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  /** The app's caches expire by timers, which would keep Jest waiting after the last test. */
  async teardown() {
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
