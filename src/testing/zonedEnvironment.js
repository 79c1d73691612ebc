const { TestEnvironment } = require('jest-environment-node');

/** Tests see only a copy of `process.env`, so changing the zone has to go through here. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'setup' || name === 'test_start') process.env.TZ = 'Asia/Riyadh';
  }
};
