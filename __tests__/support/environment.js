const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test's `process.env` is a copy, so only its environment can change the engine's time zone. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setEngineZone = (zone) => (process.env.TZ = zone);
    this.global.setEngineZone('Europe/London');
    // Loaded out here, so that SQLite is compiled once for each worker.
    this.global.SQL = await require('sql.js')();
  }
};
