const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The demo alone resolves transport.demo.ts, the only importer of the stand-in.
if (process.env.STAND_IN === '1') config.resolver.sourceExts.unshift('demo.ts');

module.exports = config;
