/** A browser's back button belongs to its history, which the router handles. */
export function useBackButton(_onPress: () => void): void {}
