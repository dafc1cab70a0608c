const { TestEnvironment } = require('jest-environment-node');

let sqlitePromise;

/** sqlite-wasm is ESM-only, so it loads here, outside Jest's module system. */
async function loadSqlite() {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  return initializeSqlite();
}

module.exports = class HoldallEnvironment extends TestEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    sqlitePromise ??= loadSqlite();
    this.global.sqlite = await sqlitePromise;
    // A test's process.env is a copy; only the real one changes the time zone.
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = this.initialTimeZone;
    }
  }
};
