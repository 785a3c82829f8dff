const SOURCE_PATTERN = '\\.[jt]sx?$'

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`)
  const [transformer, babelOptions] = transform[SOURCE_PATTERN]
  return {
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    // Jest runs from the repository root, where Babel would not find this project's configuration.
    transform: { [SOURCE_PATTERN]: [transformer, { ...babelOptions, root: __dirname }] },
    // The package's `react-native` export is ESM, and Node resolves its CommonJS build.
    moduleNameMapper: { '^lucide-react-native$': require.resolve('lucide-react-native') },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render of a run transforms every route.
  testTimeout: 120_000,
}
