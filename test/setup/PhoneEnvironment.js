const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A Jest environment without the APIs that Hermes lacks, and with a global `setTimeZone`. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    delete this.global.Intl.PluralRules;
    delete this.global.Intl.Segmenter;
    delete this.global.Array.prototype.toSorted;
    delete this.global.Object.groupBy;
    delete this.global.structuredClone;
    delete this.global.crypto;

    // Tests see a copy of process.env, so only the environment can change the time zone.
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      this.global.setTimeZone('UTC');
    }
  }
};
