const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The default covers only the workspaces, so edits to App.js and src/ would be missed.
config.watchFolders = [path.resolve(__dirname, '..')];
// The browser's QR decoder.
config.resolver.assetExts.push('wasm');
// An export inlines EXPO_PUBLIC_MEDIA, and Metro's cache key does not include it.
config.cacheVersion = process.env.EXPO_PUBLIC_MEDIA ?? 'fake';

module.exports = config;
