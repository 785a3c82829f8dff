import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

const STEP_BY_KEY: Record<string, number> = { ArrowUp: -1, PageUp: -1, ArrowDown: 1, PageDown: 1 }

/** Wheel events that are closer together than this belong to one gesture and its inertia. */
const WHEEL_GESTURE_GAP_MS = 120

/** Calls `onStep` with 1 or -1 for each arrow key, page key or wheel gesture. */
export function useDesktopPaging(onStep: (step: number) => void): void {
  const isFocused = useIsFocused()
  const emitStep = useEffectEvent(onStep)

  useEffect(() => {
    if (!isFocused) return
    let lastWheelTime = -Infinity

    function handleKeyDown({ key }: KeyboardEvent): void {
      const step = STEP_BY_KEY[key]
      if (step) emitStep(step)
    }

    function handleWheel({ deltaY, timeStamp, ctrlKey }: WheelEvent): void {
      // With `ctrlKey` the gesture is the browser's zoom.
      if (deltaY === 0 || ctrlKey) return
      if (timeStamp - lastWheelTime > WHEEL_GESTURE_GAP_MS) emitStep(Math.sign(deltaY))
      lastWheelTime = timeStamp
    }

    window.addEventListener('keydown', handleKeyDown)
    window.addEventListener('wheel', handleWheel)
    return () => {
      window.removeEventListener('keydown', handleKeyDown)
      window.removeEventListener('wheel', handleWheel)
    }
  }, [isFocused])
}
