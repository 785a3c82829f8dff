const presetOptions = {
  // The profile that Metro uses for a phone. The default also transpiles for older engines.
  unstable_transformProfile: 'hermes-stable',
  // Reanimated is mocked, so nothing runs a worklet.
  worklets: false,
  reanimated: false,
}

module.exports = {
  presets: [['babel-preset-expo', presetOptions]],
  overrides: [
    {
      // Reanimated's mock imports a few constants through the index of all its 300 modules.
      test: /node_modules\/react-native-reanimated\//,
      presets: [['babel-preset-expo', { ...presetOptions, lazyImports: () => true }]],
    },
  ],
}
