const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'Europe/London';

let sqlitePromise;

// Runs outside Jest's sandbox, which can neither import sqlite-wasm nor set the process's zone.
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then((module) => module.default());
    this.global.sqlite = await sqlitePromise;
    this.global.setTimeZone = setTimeZone;
    setTimeZone(DEFAULT_TIME_ZONE);
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(DEFAULT_TIME_ZONE);
  }
};

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}
