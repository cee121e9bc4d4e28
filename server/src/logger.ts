import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

const EMAIL_ADDRESS = /[^\s<>"'(),;:/@]+@[^\s<>"'(),;:/@]+/g;

/** Database and SMTP errors quote row values and recipients, so most fields are left out. */
function serializeError(error: NodeJS.ErrnoException): object {
  return {
    type: error.name,
    code: error.code,
    stack: String(error.stack ?? error).replace(EMAIL_ADDRESS, '[address]'),
  };
}

/** Log an error as `logger.error({ err }, 'message')`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
