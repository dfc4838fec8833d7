const { getDefaultConfig } = require('expo/metro-config');
const { resolve } = require('node:path');
const production = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = production.resolver.assetExts;
config.watchFolders = [resolve(__dirname, '../..')];

module.exports = config;
