/** A phone has no wheel, and a hardware keyboard reaches the Previous and Next buttons. */
export function useDesktopPaging(_onStep: (step: number) => void): void {}
