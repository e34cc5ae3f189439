import {destination, pino, type Logger} from 'pino';

export function createLogger(level: string): Logger {
  return pino({level}, destination({sync: false}));
}

/** Omits the message, since those of Drizzle and the AI SDK hold query parameters and prompts. */
export function describeError(error: unknown): {
  errorName: string;
  errorCode?: unknown;
  frames?: string[];
} {
  if (!(error instanceof Error)) {
    return {errorName: typeof error};
  }
  const origin: NodeJS.ErrnoException = error.cause instanceof Error ? error.cause : error;
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? [];
  return {errorName: origin.name, errorCode: origin.code, frames: frames.slice(0, 5)};
}
