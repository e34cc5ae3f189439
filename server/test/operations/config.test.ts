import {expect, test} from 'vitest';

import {parseServerConfig} from '../../src/config.js';

const REQUIRED = {
  DATABASE_URL: 'postgres://db.example/duskreel',
  PUBLIC_BASE_URL: 'https://a.example',
};

test('two variables suffice', () => {
  expect(parseServerConfig(REQUIRED)).toMatchObject({
    PORT: 3000,
    RATE_LIMIT_PER_MINUTE: 600,
    TRUSTED_PROXIES: [],
  });
});

test('one message names every missing variable', () => {
  expect(() => parseServerConfig({})).toThrow(
    /DATABASE_URL is required.*PUBLIC_BASE_URL is required/s,
  );
});

test('a trailing slash of PUBLIC_BASE_URL is dropped', () => {
  expect(
    parseServerConfig({...REQUIRED, PUBLIC_BASE_URL: 'https://a.example/'}).PUBLIC_BASE_URL,
  ).toBe('https://a.example');
});

test('an empty variable counts as unset', () => {
  expect(parseServerConfig({...REQUIRED, AI_MODEL: '', PORT: ''})).toEqual(
    parseServerConfig(REQUIRED),
  );
});

test('a partial language model configuration names what is missing', () => {
  expect(() => parseServerConfig({...REQUIRED, AI_API_KEY: 'key', AI_MODEL: 'model'})).toThrow(
    /AI_BASE_URL is required/,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://db.example'],
  ['PUBLIC_BASE_URL', 'a.example'],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', 'many'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ['APPLE_TEAM_ID', 'team'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseServerConfig({...REQUIRED, [name]: value})).toThrow(`${name} must`);
});
