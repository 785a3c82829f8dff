import { randomInt } from 'node:crypto'
import { parseArgs } from 'node:util'
import { runFuzzer } from './runFuzzer'

const PROGRESS_INTERVAL = 100

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '1000' },
    seed: { type: 'string', default: String(randomInt(2 ** 31)) },
    path: { type: 'string' },
    shrink: { type: 'boolean' },
  },
})
const numRuns = Number(values.runs)
const seed = Number(values.seed)
if (!Number.isInteger(numRuns) || numRuns < 1 || !Number.isInteger(seed)) {
  console.error('Usage: npm run fuzz -- [--runs COUNT] [--seed INTEGER] [--path PATH] [--shrink]')
  process.exit(2)
}

console.log(`Running ${numRuns} histories with seed ${seed}`)
const startUsage = process.cpuUsage()
const startTimeMs = performance.now()
const counters = await runFuzzer({
  numRuns,
  seed,
  path: values.path,
  endOnFailure: !values.shrink,
  onProgress(historyCount) {
    if (historyCount % PROGRESS_INTERVAL === 0) console.log(`${historyCount} histories passed`)
  },
})

for (const name of Object.keys(counters).sort()) {
  console.log(`${String(counters[name]).padStart(9)}  ${name}`)
}
const { user, system } = process.cpuUsage(startUsage)
const cpuMs = Math.round((user + system) / 1000 / numRuns)
const elapsedSeconds = Math.round((performance.now() - startTimeMs) / 1000)
console.log(`Passed in ${elapsedSeconds} s, with ${cpuMs} ms of Node CPU time for each history.`)
