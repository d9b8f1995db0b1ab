const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // The web bundle has app.config.ts written into it, and Metro would go on serving an earlier build's copy.
  cacheVersion: JSON.stringify(getConfig(__dirname, { isPublicConfig: true }).exp),
};
