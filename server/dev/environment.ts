import {loadEnvironmentFile} from '../src/config.js';

/** The environment wins over .env, which wins over .env.example. */
export function loadLocalEnvironment(): void {
  loadEnvironmentFile('.env');
  if (process.env.PORT) {
    process.env.PUBLIC_BASE_URL ??= `http://localhost:${process.env.PORT}`;
  }
  loadEnvironmentFile('.env.example');
}
