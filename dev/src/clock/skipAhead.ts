import { runDueJobs } from '@memory-companion/server/jobs/runDueJobs'
import type { Backend } from '../startBackend'

/** Advances the server's clock and runs the jobs that become due. The queue does not read it. */
export async function skipAhead(
  { clock, services }: Pick<Backend, 'clock' | 'services'>,
  durationMs: number,
): Promise<void> {
  clock.advance(durationMs)
  await runDueJobs(services)
}
