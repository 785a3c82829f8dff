import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { build, transform, type Plugin } from 'esbuild'

const EMPTY_MODULE_PATTERN = /^react-native(\/|-reanimated$|-worklets$)/

const metroCompatibilityPlugin: Plugin = {
  name: 'metro-compatibility',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: EMPTY_MODULE_PATTERN }, () => ({ path: 'empty', namespace: 'empty' }))
    onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: '' }))
    // The stubs omit exports, which is an error for an ES module but not for CommonJS.
    onLoad({ filter: /-stub\.ts$/ }, async (file) => {
      const source = await readFile(file.path, 'utf8')
      return { contents: (await transform(source, { loader: 'ts', format: 'cjs' })).code }
    })
  },
}

/** Bundles expo-widgets' runtime with the replacements of its own, much slower, Metro build. */
export async function bundleIosRuntime() {
  const { outputFiles } = await build({
    absWorkingDir: path.dirname(require.resolve('expo-widgets/package.json')),
    entryPoints: ['./bundle/index.ts'],
    alias: {
      expo: './bundle/expo-stub.ts',
      'expo-modules-core': './bundle/expo-modules-core-stub.ts',
      react: './bundle/react-stub.ts',
      'react/jsx-runtime': './bundle/jsx-runtime-stub.ts',
      'react-native': './bundle/react-native-stub.ts',
    },
    plugins: [metroCompatibilityPlugin],
    jsx: 'automatic',
    bundle: true,
    write: false,
    logLevel: 'silent',
  })
  return outputFiles.map((file) => file.text).join('')
}
