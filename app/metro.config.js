const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// inlineRequires evaluates a module on its first use, so the till starts without the libraries of
// other screens.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

module.exports = config;
