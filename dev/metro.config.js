const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { printEndpoint } = tsx.require('./server/printEndpoint.ts', __filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];
config.resolver.assetExts.push('md');
config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  printEndpoint(request, response, () => metro(request, response, next));

module.exports = config;
