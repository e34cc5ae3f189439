import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const MAX_BYTECODE_MEGABYTES = 5.5;
const API_BASE_URL = 'https://api.duskreel.example';
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function buildBundle(platform: string, bundlePath: string): void {
  const options = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
  ];
  const outputs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  execFileSync('npx', ['react-native', 'bundle', ...options, ...outputs], {
    env: {...process.env, API_BASE_URL},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function findDevSources(bundlePath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devDirectories = ['dev', 'test', 'e2e', 'node_modules/react-native-web'].map(directory =>
    join(process.cwd(), directory, '/'),
  );
  return sources.filter(source => devDirectories.some(directory => source.startsWith(directory)));
}

/** Compiles with the flags of React Native's Gradle plugin and returns the size in megabytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size / 1e6;
}

function checkBundle(platform: string): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  buildBundle(platform, bundlePath);
  const devSources = findDevSources(bundlePath);
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev code: ${devSources.join(', ')}.`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes(API_BASE_URL)) {
    throw new Error(`The ${platform} bundle does not contain API_BASE_URL.`);
  }
  const megabytes = compileBytecode(bundlePath);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(`The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB.`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
['android', 'ios'].forEach(checkBundle);
