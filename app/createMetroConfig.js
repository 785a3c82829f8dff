const { getDefaultConfig } = require('expo/metro-config')

/** Shared by this project and `dev/app`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  // In a browser, expo-sqlite loads SQLite as a WebAssembly asset.
  config.resolver.assetExts.push('wasm')
  return config
}
