/** A browser tab is not a share target. It receives content by paste and drop. */
export function useIncomingShares(): void {}
