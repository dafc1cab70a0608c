module.exports = function requireDatabaseUrl() {
  if (!process.env.DATABASE_URL) {
    console.error('Missing prerequisite: set DATABASE_URL to a PostgreSQL database.');
    process.exit(1);
  }
};
