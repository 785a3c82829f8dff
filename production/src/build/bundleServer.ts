import { isBuiltin } from 'node:module'
import { relative, sep } from 'node:path'
import { fileURLToPath } from 'node:url'
import { build, type Plugin } from 'esbuild'

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url))
const WORKSPACE_SCOPE = '@memory-companion/'
const PACKAGE_IMPORT_PATTERN = /^[^./]/

/** Compiles the workspaces' TypeScript to a file for each entry point and dynamic import. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['./production/src/main.ts', './production/src/finishRestore.ts'],
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // An empty list removes the `module` condition, so packages resolve as they do in Node.
    conditions: [],
    plugins: [createExternalPackagesPlugin(outputDirectory)],
  })
}

/**
 * Leaves npm packages in node_modules, because some load native code or worker scripts. They are
 * imported by relative path: npm may install one below a workspace, where its bare name would not
 * resolve from `outputDirectory`.
 */
function createExternalPackagesPlugin(outputDirectory: string): Plugin {
  const nestedCallMarker = Symbol('nested resolve call')
  return {
    name: 'external-packages',
    setup(builder) {
      builder.onResolve({ filter: PACKAGE_IMPORT_PATTERN }, async (request) => {
        const { path, kind, resolveDir } = request
        if (request.pluginData === nestedCallMarker) return null
        if (isBuiltin(path) || path.startsWith(WORKSPACE_SCOPE)) return null

        const file = await builder.resolve(path, { kind, resolveDir, pluginData: nestedCallMarker })
        if (file.errors.length > 0) return { errors: file.errors }
        return { path: relative(outputDirectory, file.path).replaceAll(sep, '/'), external: true }
      })
    },
  }
}
