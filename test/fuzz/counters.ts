/** How often each step, fault and mutation outcome occurred in a run. */
export type Counters = Record<string, number>

export function incrementCounter(counters: Counters, name: string) {
  counters[name] = (counters[name] ?? 0) + 1
}
