import { createLogger, format, transports, type Logger } from 'winston';

export function createConsoleLogger(): Logger {
  return createLogger({
    format: format.combine(format.timestamp(), format.json()),
    transports: [new transports.Console()],
  });
}

/** Logs only the stack: an error's other properties can hold a request body or credentials. */
export function logError(logger: Logger, message: string, error: unknown): void {
  logger.error(message, { stack: error instanceof Error ? error.stack : String(error) });
}
