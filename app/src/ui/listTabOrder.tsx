/** Only a browser needs its own cell: see the web module. */
export const IndexedCell = undefined

export function useListTabOrder(): void {}
