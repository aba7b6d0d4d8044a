const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// gesture-handler bundles these, over 1 MB, whenever they resolve. It works without them.
const LEFT_OUT = /^react-native-(reanimated|worklets)($|\/)/;

config.resolver.resolveRequest = (context, name, platform) => {
  // On iOS, audio-api is compiled against worklets whenever they are installed, and crashes unless they have started.
  const needed = platform === 'ios' && name.startsWith('react-native-worklets');
  if (LEFT_OUT.test(name) && !needed)
    return { type: 'sourceFile', filePath: require.resolve('./tools/commands/left-out.js') };
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
