const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// gesture-handler bundles these, over 1 MB, whenever they resolve. It works without them.
const LEFT_OUT = /^react-native-(reanimated|worklets)($|\/)/;

config.resolver.resolveRequest = (context, name, platform) => {
  if (LEFT_OUT.test(name))
    return { type: 'sourceFile', filePath: require.resolve('./tools/commands/left-out.js') };
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
