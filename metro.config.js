const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Babel inlines API_BASE_URL into index.js, and refuses this default in a release bundle.
process.env.API_BASE_URL = (process.env.API_BASE_URL ?? 'http://localhost:3000').replace(
  /\/+$/,
  '',
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The transform cache is keyed by file content, which the address does not change.
  cacheVersion: process.env.API_BASE_URL,
  resolver: {blockList: [/[/\\]server[/\\]node_modules[/\\].*/]},
});
