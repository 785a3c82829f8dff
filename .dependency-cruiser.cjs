const WORKSPACES = [
  'domain',
  'recall',
  'client',
  'app',
  'server',
  'adapters',
  'production',
  'dev',
  'test',
  'bench',
]

/** The workspaces that each product workspace may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  recall: ['domain'],
  client: ['recall', 'domain'],
  app: ['client', 'recall', 'domain'],
  server: ['recall', 'domain'],
  adapters: ['server', 'recall', 'domain'],
  production: ['adapters', 'server', 'recall', 'domain'],
}

function createDirectionRule([workspace, allowed]) {
  const forbidden = WORKSPACES.filter((name) => name !== workspace && !allowed.includes(name))
  return {
    name: `${workspace}-import-direction`,
    severity: 'error',
    from: { path: `^${workspace}/`, pathNot: ['\\.test\\.tsx?$', '^app/test/'] },
    to: { path: [`^(${forbidden.join('|')})/`, '^app/test/'] },
  }
}

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    ...Object.entries(ALLOWED_IMPORTS).map(createDirectionRule),
    {
      name: 'no-runtime-cycle',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    exclude: '(^|/)(node_modules|dist|test-results|\\.expo|\\.data|\\.cache)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
}
