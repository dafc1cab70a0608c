import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { parseConfig } from './config';
import { createIdTokenVerifier, createProviderKeySets } from './identity/idTokenVerifier';
import { createConsoleLogger } from './logger';
import { startBackend } from './startBackend';

async function main(): Promise<void> {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  const config = parseConfig(process.env);
  const logger = createConsoleLogger();
  const server = await startBackend(
    config,
    createIdTokenVerifier(config.clientIds, createProviderKeySets()),
    logger,
  );
  logger.info('listening', { host: config.host, port: server.port });

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('shutting down');
  await server.stopServer();
}

main().catch((error: NodeJS.ErrnoException) => {
  // A refused connection is an AggregateError with a code and an empty message.
  process.stderr.write(`The backend stopped: ${error.message || error.code}\n`);
  process.exit(1);
});
