const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// A module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

config.resolver.resolveRequest = (context, name, platform) =>
  name === '@babel/runtime/helpers/objectSpread2' &&
  context.originModulePath.includes('react-native-web')
    ? { type: 'sourceFile', filePath: require.resolve('./web/object-spread.js') }
    : context.resolveRequest(context, name, platform)

module.exports = config
