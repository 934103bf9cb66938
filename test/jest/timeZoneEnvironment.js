const { TestEnvironment } = require('jest-environment-node');

const defaultTimeZone = process.env.TZ;

/** Adds a global `setTimeZone`. A test sees only a copy of `process.env`, so it cannot set `TZ` itself. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = defaultTimeZone;
  }
};
