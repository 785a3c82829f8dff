interface Size {
  width: number
  height: number
}

/** Scales `size` down so that neither side exceeds `maxSide`. Never scales up. */
export function fitSize({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height))
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  }
}
