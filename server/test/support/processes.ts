import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

import {onTestFinished} from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Empty values keep a developer's server/.env from reaching a real model or feed. */
const ISOLATED_ENVIRONMENT = {
  AI_BASE_URL: '',
  AI_API_KEY: '',
  AI_MODEL: '',
  CATALOG_FEED_URL: '',
  CATALOG_FEED_KEY: '',
};

/** Runs an entry point in a process of its own, which is killed when the current test ends. */
export function spawnEntryPoint(args: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...ISOLATED_ENVIRONMENT, ...environment},
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({exitCode, output}));
  return {child, result, getOutput: () => output};
}
