const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is in the parent directory; Metro ignores edits there unless it watches it.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
