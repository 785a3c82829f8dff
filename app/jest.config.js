const path = require('node:path')

const CHRONO_DIRECTORY = path.dirname(require.resolve('chrono-node'))
const BABEL_CONFIG_PATH = path.join(__dirname, 'test/support/babel.config.js')
const SOURCE_PATTERN = '\\.[jt]sx?$'

/** Packages that publish only ES modules to React Native, in addition to jest-expo's list. */
const ESM_PACKAGES = ['lucide-react-native', '@formatjs']

/** Files that jest-expo would transform, although they are already plain CommonJS. */
const COMMONJS_PATTERNS = [
  '/node_modules/expo-router/build/',
  '/node_modules/.+/lib/commonjs/.+\\.js$',
]

/** These files test no code that differs between iOS and Android, so one platform runs each. */
const IOS_ONLY_TESTS = [
  'device/location',
  'locales/locales',
  'screens/captureAndMemory',
  'screens/import',
]
const ANDROID_ONLY_TESTS = [
  'device/photos',
  'screens/askAndSearch',
  'screens/settings',
  'screens/signIn',
]

function createProject({ platform, excludedTests }) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN]
  const babelTransform = [transformer, { ...babelOptions, configFile: BABEL_CONFIG_PATH }]
  const presetIgnorePatterns = preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('/node_modules/', `/node_modules/(?!${ESM_PACKAGES.join('|')})`),
  )
  return {
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testPathIgnorePatterns: ['/node_modules/', ...excludedTests.map((name) => `/${name}\\.test`)],
    transform: { [SOURCE_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [...presetIgnorePatterns, ...COMMONJS_PATTERNS],
    // Jest 29 cannot match this package's `exports` patterns. These are the files that they name.
    moduleNameMapper: { '^chrono-node/(\\w+)$': `${CHRONO_DIRECTORY}/locales/$1/index.js` },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  }
}

module.exports = {
  projects: [
    createProject({ platform: 'ios', excludedTests: ANDROID_ONLY_TESTS }),
    createProject({ platform: 'android', excludedTests: IOS_ONLY_TESTS }),
  ],
  // Each further worker repeats the transform of React Native while the cache is empty.
  maxWorkers: 2,
  // The first render of a run transforms every route, which takes minutes on a loaded machine.
  testTimeout: 300_000,
}
