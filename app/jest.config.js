const path = require('node:path')

const CHRONO_DIRECTORY = path.dirname(require.resolve('chrono-node'))
const SOURCE_PATTERN = '\\.[jt]sx?$'

/** Packages that publish only ES modules to React Native, in addition to jest-expo's list. */
const ESM_PACKAGES = ['lucide-react-native', '@formatjs']

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN]
  // Jest runs from the repository root, where Babel would not find this project's configuration.
  const babelTransform = [transformer, { ...babelOptions, root: __dirname }]
  return {
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    transform: { [SOURCE_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('/node_modules/', `/node_modules/(?!${ESM_PACKAGES.join('|')})`),
    ),
    // Jest 29 cannot match this package's `exports` patterns. These are the files that they name.
    moduleNameMapper: { '^chrono-node/(\\w+)$': `${CHRONO_DIRECTORY}/locales/$1/index.js` },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Each further worker repeats the transform of React Native while the cache is empty.
  maxWorkers: 2,
  // The first render of a run transforms every route, which takes minutes on a loaded machine.
  testTimeout: 300_000,
}
