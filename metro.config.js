const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const noIcon = { type: 'sourceFile', filePath: require.resolve('./src/components/NoIcon.ts') };

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      name.startsWith('react-native-vector-icons/')
        ? noIcon
        : context.resolveRequest(context, name, platform),
  },
});
