import {loadEnvironmentFile} from '../config.js';
import {explainDatabaseError} from '../db/explainError.js';
import {OperatorError} from '../operatorError.js';

/** Runs an entry point with server/.env loaded. An expected failure prints one message and no stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    loadEnvironmentFile('.env');
    await command();
  } catch (error) {
    const message =
      error instanceof OperatorError
        ? error.message
        : explainDatabaseError(error, process.env.DATABASE_URL ?? '');
    console.error(message ?? error);
    process.exit(1);
  }
}

/** The listeners stay, because npm forwards a signal that the process group has already received. */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
